import { StorageFullError } from '@/libs/errors/problem';
import { photoFormSchema } from '@/libs/journal/photo-form';
import type { Services } from '@/services/services';

/**
 * Adds the photo that was on its way into a batch when the app was killed, whether behind the
 * camera or at the caption. Resolves to the batch's id, or to null if there was no photo to save.
 */
export async function recoverPhoto({
  journal,
  photoPicker,
  photoFiles,
}: Services): Promise<string | null> {
  const draft = journal.state.get().drafts.find(({ form }) => form === 'photo');
  if (!draft?.batchId) return null;

  let fields = draft.fields;
  try {
    const pending = await photoPicker.recover();
    if (pending.kind === 'picked') fields = { ...fields, uri: pending.uri };
    const { uri, caption } = photoFormSchema.parse({ caption: '', ...fields });
    await journal.addPhoto(draft.batchId, uri, caption, draft.id);
    photoFiles.discard(uri);
    return draft.batchId;
  } catch (error) {
    // With no room now, the next start tries again. Any other failure means the image is gone.
    await (error instanceof StorageFullError
      ? journal.saveDraft(draft, fields)
      : journal.deleteDraft(draft.id));
    return null;
  }
}
