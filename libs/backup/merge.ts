import { followOriginalGravity } from '@/libs/fermentation/corrections';
import { byTime } from '@/libs/records/batch-log';
import { newPhotoPath, type Photo } from '@/libs/records/photo';

import {
  countEach,
  groupByBatch,
  KINDS,
  notAmong,
  type Counts,
  type Records,
  type Stamped,
} from '@/libs/records/records';

/** One side of a merge. */
export interface Side extends Records {
  /** The size of each picture that this side really has, by photo id. */
  pictureSizes: ReadonlyMap<string, number>;
}

export interface MergePlan {
  /** The records to store. Nothing is ever deleted. */
  save: Records;
  /** The photos whose pictures must first be copied out of the backup, each to a new path. */
  copy: readonly Photo[];
  added: Counts;
  updated: Counts;
  /** Records that were edited here after the backup was made, and stay as they are. */
  newerHere: number;
  /** Photos whose file is missing or cut short here, and whole in the backup. */
  mendedPictures: number;
  /** Photos of the backup whose picture neither side has. */
  lostPictures: number;
  /** Records of the backup whose batch neither side has. They can't be stored. */
  strays: number;
}

interface Merged<Item> {
  all: Item[];
  added: number;
  updated: number;
  newerHere: number;
}

/** Works out how a backup joins the journal: by id, keeping the newer side, and ours on a tie. */
export function planMerge(ours: Side, theirs: Side): MergePlan {
  const batches = newest(ours.batches, theirs.batches);
  const batchIds = new Set(batches.all.map(({ id }) => id));
  const housed = ({ batchId }: { batchId: string }): boolean => batchIds.has(batchId);
  const merged = {
    batches,
    readings: newest(ours.readings, theirs.readings.filter(housed)),
    photos: newest(ours.photos, theirs.photos.filter(housed)),
    tastings: newest(ours.tastings, theirs.tastings.filter(housed)),
  };

  // The OG can come from one side and an alcohol-corrected reading from the other.
  const readingsOf = groupByBatch(merged.readings.all);
  const readings = batches.all.flatMap((batch) =>
    followOriginalGravity(batch, byTime(readingsOf.get(batch.id) ?? [])),
  );
  const { photos, ...pictures } = placePictures(merged.photos.all, ours, theirs);
  const children = [...theirs.readings, ...theirs.photos, ...theirs.tastings];

  return {
    ...pictures,
    save: {
      batches: notAmong(ours.batches, batches.all),
      readings: notAmong(ours.readings, readings),
      photos: notAmong(ours.photos, photos),
      tastings: notAmong(ours.tastings, merged.tastings.all),
    },
    added: countEach((kind) => merged[kind].added),
    updated: countEach((kind) => merged[kind].updated),
    newerHere: Object.values(merged).reduce((sum, { newerHere }) => sum + newerHere, 0),
    strays: children.filter((child) => !housed(child)).length,
  };
}

export function changesJournal({ save }: MergePlan): boolean {
  return KINDS.some((kind) => save[kind].length > 0);
}

function newest<Item extends Stamped>(
  ours: readonly Item[],
  theirs: readonly Item[],
): Merged<Item> {
  const byId = new Map(ours.map((record) => [record.id, record]));
  const tally = { added: 0, updated: 0, newerHere: 0 };
  for (const record of theirs) {
    const own = byId.get(record.id);
    if (!own || record.updatedAt > own.updatedAt) {
      byId.set(record.id, record);
      tally[own ? 'updated' : 'added']++;
    } else if (own.updatedAt > record.updatedAt) tally.newerHere++;
  }
  return { all: [...byId.values()], ...tally };
}

/** Gives each photo its path: the one it has here, or a new one. A backup's own is never used. */
function placePictures(
  merged: readonly Photo[],
  ours: Side,
  theirs: Side,
): Pick<MergePlan, 'copy' | 'mendedPictures' | 'lostPictures'> & { photos: Photo[] } {
  const ownPaths = new Map(ours.photos.map(({ id, fileUri }) => [id, fileUri]));
  const sizeOn = (side: Side, { id }: Photo): number => side.pictureSizes.get(id) ?? 0;
  // A picture never changes, so of two copies the shorter one is the damaged one.
  const needsCopy = (photo: Photo): boolean => sizeOn(theirs, photo) > sizeOn(ours, photo);

  const photos = merged.map((photo) => {
    const fileUri = (!needsCopy(photo) && ownPaths.get(photo.id)) || newPhotoPath();
    return fileUri === photo.fileUri ? photo : { ...photo, fileUri };
  });
  const copy = photos.filter(needsCopy);
  const lost = theirs.photos.filter((photo) => sizeOn(theirs, photo) + sizeOn(ours, photo) === 0);
  return {
    photos,
    copy,
    mendedPictures: copy.filter(({ id }) => ownPaths.has(id)).length,
    lostPictures: lost.length,
  };
}
