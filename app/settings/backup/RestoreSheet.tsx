import { useEffect, useState, type ReactNode } from 'react';

import { SettingRow } from '@/app/settings/parts/SettingRow';
import { useTask } from '@/app/settings/parts/use-task';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { formatBytes } from '@/libs/backup/file-text';
import { changesJournal } from '@/libs/backup/merge';
import { useServices } from '@/providers/services';
import { useBackups, type OpenBackup, type Restored } from '@/providers/transfers';

import { ProgressBar } from './ProgressBar';
import { RestorePreview } from './RestorePreview';

/** Choose a file, see what it would change, confirm. */
export function RestoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const backups = useBackups();
  const { progress, failure, run } = useTask();
  const [backup, setBackup] = useState<OpenBackup | null>(null);
  const [settingsChoice, setSettingsChoice] = useState<boolean>();
  const [restored, setRestored] = useState<Restored | null>(null);
  useEffect(() => () => void backup?.close(), [backup]);

  const withSettings = settingsChoice ?? backup?.settings?.newer ?? false;

  function dock(): ReactNode {
    if (progress) return <ProgressBar label={backup ? 'Restoring' : 'Opening'} {...progress} />;
    if (!backup) {
      const choose = (): void =>
        run(() => backups.open().then(setBackup), 'The file could not be read. Try again.');
      return <Button icon="folder-open-outline" label="Choose a file" onPress={choose} />;
    }
    if (restored || !(changesJournal(backup.plan) || withSettings)) {
      return <Button label="Done" onPress={onClose} />;
    }
    const restore = (): void =>
      run(
        (onProgress) => backup.restore(withSettings, onProgress).then(setRestored),
        'The backup could not be restored. Try again.',
      );
    return <Button icon="backup-restore" label="Restore" onPress={restore} />;
  }

  return (
    <Sheet title="Restore a backup" dock={dock()} onClose={() => !progress && onClose()}>
      {failure ? <Banner tone="error" title="Nothing was changed" lines={[failure]} /> : null}
      {restored ? (
        <Outcome {...restored} />
      ) : backup ? (
        <RestorePreview
          backup={backup}
          withSettings={withSettings}
          onWithSettings={(choice) => !progress && setSettingsChoice(choice)}
        />
      ) : (
        <HowItWorks />
      )}
    </Sheet>
  );
}

function HowItWorks(): ReactNode {
  const { largestBackup } = useServices().userFiles;
  return (
    <Stack>
      <SettingRow
        icon="file-outline"
        label="Choose a .gylebook file"
        caption={`From any device, up to ${formatBytes(largestBackup)}`}
      />
      <SettingRow
        icon="eye-outline"
        label="See what it holds"
        caption="Nothing changes until you confirm"
      />
      <SettingRow
        icon="call-merge"
        label="Merge it with your journal"
        caption="Newer edits win. Nothing is deleted"
      />
    </Stack>
  );
}

function Outcome({ changes, gaps }: Restored): ReactNode {
  return (
    <>
      <Banner tone="good" title="Backup restored" lines={changes} />
      {gaps.length > 0 && <Banner tone="warning" title="Not everything came back" lines={gaps} />}
    </>
  );
}
