import type { Settings } from '@/libs/records/settings';

import { useMessages } from './messages';
import { useServices, useSlice } from './services';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSlice(useServices().settings, (settings) => settings[key]);
}

/** Changes settings at once, and tells the user if the change could not be stored. */
export function useUpdateSettings(): (change: Partial<Settings>) => void {
  const { settings } = useServices();
  const { attempt } = useMessages();
  return (change) =>
    void attempt(
      settings.update(change),
      'Couldn’t save that setting. It holds until you close the app.',
    );
}
