import { editTime } from '@/libs/records/edit-time';
import { preferencesIn, type Settings } from '@/libs/records/settings';
import { observable, type Observable } from '@/libs/state/observable';
import { createQueue } from '@/libs/state/queue';
import type { SettingsRecord } from '@/services/repository';

export interface SettingsStore extends Observable<Settings> {
  /** Takes effect at once. Rejects if it can't be stored, and is then stored with the next change. */
  update: (change: Partial<Settings>) => Promise<void>;
}

export async function openSettings(
  record: SettingsRecord,
  defaults: Settings,
): Promise<SettingsStore> {
  const { get, set, subscribe } = observable(await record.get(defaults).catch(() => defaults));
  const inTurn = createQueue();
  let changes: Partial<Settings> = {};

  return {
    get,
    subscribe,
    update(change) {
      if (preferencesIn(change).length > 0) changes.updatedAt = editTime(get().updatedAt);
      changes = { ...changes, ...change };
      set({ ...get(), ...changes });
      // Reads before writing, so that a failed read at start-up never overwrites stored settings.
      return inTurn(async () => record.save({ ...(await record.get(defaults)), ...changes }));
    },
  };
}
