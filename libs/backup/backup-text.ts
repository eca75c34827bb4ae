import { preferencesIn, type Preference, type Settings } from '@/libs/records/settings';
import { counted, listed } from '@/libs/text/words';

import type { MergePlan } from './merge';
import { KINDS, total, type Counts, type Kind } from '@/libs/records/records';

const SINGULAR: Record<Kind, string> = {
  batches: 'batch',
  readings: 'reading',
  photos: 'photo',
  tastings: 'tasting',
};

const PREFERENCE_NAMES: Record<Preference, string> = {
  gravityUnit: 'units',
  tempUnit: 'units',
  volumeUnit: 'units',
  massUnit: 'units',
  theme: 'theme',
  startTab: 'start screen',
  brixWCF: 'Brix factor',
  calibTempC: 'calibration temperature',
};

/** A sentence about so many things, or none if there are none. */
function about(count: number, thing: string, rest: string): string[] {
  return count > 0 ? [`${counted(count, thing)} ${rest}`] : [];
}

export function describeCount(count: number, kind: Kind): string {
  return counted(count, SINGULAR[kind], kind);
}

/** "2 batches, 30 readings and 1 photo". */
function describeCounts(counts: Counts): string {
  const present = KINDS.filter((kind) => counts[kind] > 0);
  return listed(present.map((kind) => describeCount(counts[kind], kind)));
}

/** "units, theme and Brix factor". */
export function describeSettings(change: Partial<Settings>): string {
  return listed([...new Set(preferencesIn(change).map((key) => PREFERENCE_NAMES[key]))]);
}

/** What a backup that was just made lacks. */
export function backupGaps(unreadable: number, missingPictures: number): string[] {
  return [
    ...about(unreadable, 'damaged record', 'had to be left out.'),
    ...about(missingPictures, 'photo file', 'could not be found or read.'),
  ];
}

/** What restoring a backup can't bring back. */
export function restoreGaps(unreadable: number, { strays, lostPictures }: MergePlan): string[] {
  return [
    ...about(unreadable, 'damaged record', 'can’t be restored.'),
    ...about(strays, 'record', 'of a damaged batch can’t be restored without it.'),
    ...about(lostPictures, 'photo', 'had no picture to back up.'),
  ];
}

/** What a restore has done to the journal. */
export function describeMerge({ added, updated, mendedPictures }: MergePlan): string[] {
  return [
    ...(total(added) > 0 ? [`Added ${describeCounts(added)}.`] : []),
    ...(total(updated) > 0 ? [`Updated ${describeCounts(updated)}.`] : []),
    ...about(mendedPictures, 'missing picture', 'came back.'),
  ];
}

/** What a restore will do that its counts don't show. */
export function mergeNotes({ added, newerHere, mendedPictures }: MergePlan): string[] {
  return [
    ...(total(added) > 0
      ? ['Nothing is deleted, and anything you have deleted since this backup comes back.']
      : []),
    ...about(newerHere, 'record', 'that you have edited since will keep your edits.'),
    ...about(mendedPictures, 'missing picture', 'will come back.'),
  ];
}
