import { preferencesIn, type Settings } from '@/libs/records/settings';

export interface SettingsOffer {
  /** The backup's settings that differ from the device's. */
  change: Partial<Settings>;
  /** Whether the backup's were chosen later than the device's. */
  newer: boolean;
}

/** What taking a backup's settings would change, or null if nothing. */
export function offerSettings(ours: Settings, theirs: Settings): SettingsOffer | null {
  const differing = preferencesIn(theirs).filter((key) => theirs[key] !== ours[key]);
  if (differing.length === 0) return null;

  const { updatedAt } = theirs;
  const newer = (updatedAt ?? '') > (ours.updatedAt ?? '');
  const change = Object.fromEntries(differing.map((key) => [key, theirs[key]]));
  return { newer, change: newer ? { ...change, updatedAt } : change };
}
