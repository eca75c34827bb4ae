import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { explain } from '@/libs/errors/problem';
import type { DraftKey } from '@/libs/records/draft';
import type { PhotoSource } from '@/providers/photos';
import { useServices } from '@/providers/services';

interface PhotoPicking {
  pick: (source: PhotoSource) => Promise<void>;
  busy: boolean;
  denied: boolean;
  problem: string | null;
}

export function usePhotoPicking(
  draft: DraftKey,
  values: { uri: string; caption: string },
  onPicked: (uri: string) => void,
): PhotoPicking {
  const { journal, photoPicker } = useServices();
  const [busy, setBusy] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  // Checked again on coming back from the phone's settings.
  useEffect(() => {
    const check = (): void => void photoPicker.cameraDenied().then(setDenied);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [photoPicker]);

  async function fetchPhoto(source: PhotoSource): Promise<void> {
    // Android may kill the app behind the camera. The draft tells the next start whose photo it is.
    await journal.saveDraft(draft, values);
    const outcome = await photoPicker
      .pick(source)
      .finally(() => (values.uri ? undefined : journal.deleteDraft(draft.id)));
    if (source === 'camera') setDenied(outcome.kind === 'denied');
    if (outcome.kind === 'picked') onPicked(outcome.uri);
  }

  async function pick(source: PhotoSource): Promise<void> {
    setBusy(true);
    setProblem(null);
    await fetchPhoto(source).catch((error: unknown) =>
      setProblem(explain(error, 'Couldn’t get that photo. Choose a picture file, or try again.')),
    );
    setBusy(false);
  }

  return { pick, busy, denied, problem };
}
