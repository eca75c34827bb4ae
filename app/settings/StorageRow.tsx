import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { formatBytes } from '@/libs/backup/file-text';
import { dotted } from '@/libs/text/words';
import { useJournal, useJournalState } from '@/providers/journal';

import { SettingRow } from './parts/SettingRow';

export function StorageRow(): ReactNode {
  const journal = useJournal();
  const focused = useIsFocused();
  // A restore and a delete both replace this list, and so measure again.
  const batches = useJournalState('batches');
  const [used, setUsed] = useState<{ records: number; photos: number } | null>(null);
  useEffect(() => {
    if (focused) journal.bytesUsed().then(setUsed, () => setUsed(null));
  }, [journal, focused, batches]);

  return (
    <SettingRow
      icon="database-outline"
      label="Storage used"
      caption={
        used
          ? dotted(`Photos ${formatBytes(used.photos)}`, `records ${formatBytes(used.records)}`)
          : 'Photos and records'
      }
      value={used ? formatBytes(used.photos + used.records) : undefined}
    />
  );
}
