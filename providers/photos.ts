import { useEffect, useState } from 'react';

import { useServices } from './services';

export type { PhotoSource } from '@/services/photos/photo-picker';

/** Where a stored photo can be shown from. Null if its file is missing; undefined until known. */
export function usePhotoUri(path: string): string | null | undefined {
  const { photoFiles } = useServices();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    const report = (uri: string | null): void => {
      if (current) setFound({ path, uri });
    };
    photoFiles.locate(path).then(report, () => report(null));
    return () => {
      current = false;
    };
  }, [path, photoFiles]);
  return found?.path === path ? found.uri : undefined;
}
