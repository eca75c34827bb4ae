import { LIMITS } from '@/libs/records/common';
import type { Services } from '@/services/services';

/**
 * Adds the photo that was on its way into a batch when the app was killed, whether behind the
 * camera or at the caption. Resolves to the batch's id, or to null if there was no photo to save.
 * A failure leaves the draft for the next start.
 */
export async function recoverPhoto({
  journal,
  photoPicker,
  photoFiles,
}: Services): Promise<string | null> {
  const draft = journal.state.get().drafts.find(({ form }) => form === 'photo');
  if (!draft?.batchId) return null;

  const pending = await photoPicker.recover();
  const uri = pending.kind === 'picked' ? pending.uri : String(draft.fields.uri ?? '');
  if (!photoFiles.outlivedRestart(uri)) {
    await journal.deleteDraft(draft.id);
    return null;
  }

  const caption = [...String(draft.fields.caption ?? '')].slice(0, LIMITS.caption).join('');
  await journal.saveDraft(draft, { uri, caption });
  await journal.addPhoto(draft.batchId, uri, caption, draft.id);
  photoFiles.discard(uri);
  return draft.batchId;
}
