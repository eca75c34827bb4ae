import { z } from 'zod/v3';

import { id, instant, LIMITS, newId, text } from './common';

export const PHOTO_FOLDER = 'photos';

export const photoSchema = z.object({
  id,
  batchId: id,
  /** Relative to the app's folder, which iOS moves on update. It can never point outside it. */
  fileUri: z.string().regex(new RegExp(`^${PHOTO_FOLDER}/[\\w-]+\\.jpg$`)),
  caption: text(LIMITS.caption),
  takenAt: instant,
  updatedAt: instant,
});

export type Photo = z.infer<typeof photoSchema>;

export function newPhotoPath(): string {
  return `${PHOTO_FOLDER}/${newId()}.jpg`;
}
