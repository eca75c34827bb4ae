import { useState, type ReactNode } from 'react';

import { CountTiles } from '@/app/settings/parts/CountTiles';
import { useTask } from '@/app/settings/parts/use-task';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { formatBytes } from '@/libs/backup/file-text';
import { dotted } from '@/libs/text/words';
import { useServices } from '@/providers/services';
import { useBackups, type SavedBackup } from '@/providers/transfers';

import { ProgressBar } from './ProgressBar';

export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const backups = useBackups();
  const { whereFilesGo } = useServices().userFiles;
  const { progress, failure, run } = useTask();
  const [saved, setSaved] = useState<SavedBackup | null>(null);

  const save = (): void =>
    run((onProgress) => backups.save(onProgress).then(setSaved), 'Couldn’t save the backup');

  const dock = progress ? (
    <ProgressBar label="Backing up" {...progress} />
  ) : saved ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button icon="tray-arrow-down" label="Save backup" onPress={save} />
  );
  return (
    <Sheet title="Back up" dock={dock} onClose={() => !progress && onClose()}>
      {failure ? (
        <Banner
          tone="error"
          title={failure}
          lines={[
            'No backup was made. If part of a file was left behind, delete it and try again.',
          ]}
        />
      ) : null}
      {saved && <Outcome {...saved} />}
      <CountTiles />
      <Text color="muted">
        {saved
          ? 'Keep a copy away from this device. Anyone who has the file can read it.'
          : `One file holds all of this, and your settings. ${whereFilesGo}`}
      </Text>
    </Sheet>
  );
}

function Outcome({ name, bytes, gaps }: SavedBackup): ReactNode {
  const file = dotted(name, formatBytes(bytes));
  if (gaps.length === 0) return <Banner tone="good" title="Backup saved" lines={[file]} />;
  return (
    <Banner
      tone="warning"
      title="Backup saved, with gaps"
      lines={[...gaps, 'Keep your earlier backups: restoring one may mend this.', file]}
    />
  );
}
