import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DraftKey } from '@/libs/records/draft';
import { useJournal } from '@/providers/journal';

const PAUSE_MS = 200;
const LONGEST_WAIT_MS = 1000;

/**
 * Keeps a form's unsaved fields in storage while it is open. Null means that there are none.
 * Returns a function that drops a write still waiting, for when the form is about to end.
 */
export function useFormDraft(
  key: DraftKey,
  fields: object | null,
  onFailure: (error: unknown) => void,
): () => void {
  const journal = useJournal();
  const [store] = useState(() =>
    debounce(
      (json: string | null) =>
        (json ? journal.saveDraft(key, JSON.parse(json)) : journal.deleteDraft(key.id)).catch(
          onFailure,
        ),
      PAUSE_MS,
      { maxWait: LONGEST_WAIT_MS },
    ),
  );

  // Compared as text, so that only a real change causes a write.
  const json = fields && JSON.stringify(fields);
  useEffect(() => void store(json), [json, store]);

  useEffect(() => {
    const flush = (): void => void store.flush();
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [store]);

  return store.cancel;
}
