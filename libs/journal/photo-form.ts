import { z } from 'zod/v3';

import { photoSchema } from '@/libs/records/photo';

export const captionFormSchema = photoSchema.pick({ caption: true });

export const photoFormSchema = captionFormSchema.extend({
  /** The temporary image, already shrunk. Empty until one is picked. */
  uri: z.string().min(1),
});
