import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/text/Text';
import { explain, OpenElsewhereError } from '@/libs/errors/problem';
import { useJournal } from '@/providers/journal';
import { useJournalFileExport } from '@/providers/transfers';

export function JournalFault({ cause }: { cause: unknown }): ReactNode {
  const journal = useJournal();
  const exportFile = useJournalFileExport();
  return (
    <Screen header={<Header exit={useNavigation().canGoBack() ? 'back' : undefined} />}>
      <ScrollBody>
        <EmptyState
          title="Your journal won’t open"
          message={`${explain(cause, 'Its file could not be read.')} Nothing has been changed or deleted.`}
        >
          <Button label="Try again" onPress={() => void journal.open().then(journal.loadAllLogs)} />
          {!(cause instanceof OpenElsewhereError) && (
            <>
              <Button kind="tonal" label="Export the file" onPress={exportFile} />
              <Text variant="small" color="muted" centred>
                Export before you reinstall the app: uninstalling erases the journal.
              </Text>
            </>
          )}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
