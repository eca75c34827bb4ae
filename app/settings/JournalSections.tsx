import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { formatMoment } from '@/libs/dates/format';
import { useJournal, useJournalState } from '@/providers/journal';
import { useSlice } from '@/providers/services';
import { useSetting } from '@/providers/settings';
import { useToday } from '@/providers/today';
import { useCsvExport } from '@/providers/transfers';

import { BackupSheet } from './backup/BackupSheet';
import { RestoreSheet } from './backup/RestoreSheet';
import { DeleteAllSheet } from './DeleteAllSheet';
import { SettingRow } from './parts/SettingRow';
import { SheetRow } from './parts/SheetRow';
import { StorageRow } from './StorageRow';

/** All that acts on the journal as a whole. */
export function JournalSections(): ReactNode {
  const today = useToday();
  const failure = useJournalState('failure');
  const lastBackupAt = useSetting('lastBackupAt');
  const empty = useSlice(
    useJournal().state,
    ({ batches, drafts, unreadable }) => batches.length + drafts.length + unreadable === 0,
  );
  const closed = failure !== null;
  const lastBackup = lastBackupAt
    ? `Last backup ${formatMoment(lastBackupAt, today)}`
    : 'No backup made on this device yet';

  return (
    <>
      <Section title="Backup and export" gap="xs">
        {closed && (
          <Banner
            tone="warning"
            title="Your journal won’t open"
            lines={['The Batches tab says why, and what you can do.']}
          />
        )}
        <Stack>
          <SheetRow
            icon="tray-arrow-down"
            label="Back up to a file"
            caption={lastBackup}
            disabled={closed}
            sheet={(close) => <BackupSheet onClose={close} />}
          />
          <SheetRow
            icon="backup-restore"
            label="Restore a backup"
            caption="Adds to your journal, never deletes"
            disabled={closed}
            sheet={(close) => <RestoreSheet onClose={close} />}
          />
          <CsvRow disabled={closed || empty} />
        </Stack>
      </Section>
      <Section title="Storage" gap="xs">
        <Stack>
          <StorageRow />
          <SheetRow
            icon="trash-can-outline"
            label="Delete all batches"
            caption="With their photos and drafts"
            danger
            disabled={closed || empty}
            sheet={(close) => <DeleteAllSheet lastBackup={lastBackup} onClose={close} />}
          />
        </Stack>
      </Section>
    </>
  );
}

function CsvRow({ disabled }: { disabled: boolean }): ReactNode {
  return (
    <SettingRow
      icon="table-arrow-right"
      label="Export readings as CSV"
      caption="Every batch, for a spreadsheet"
      disabled={disabled}
      onPress={useCsvExport()}
    />
  );
}
