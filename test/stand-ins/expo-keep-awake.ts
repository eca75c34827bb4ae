import { useEffect, useId } from 'react';

import { device } from './device';

export function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    device.awakeTags.add(tag);
    return () => void device.awakeTags.delete(tag);
  }, [tag]);
}
