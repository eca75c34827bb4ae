import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { SearchField } from '@/components/controls/SearchField';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { UnitPill } from '@/components/units/UnitPill';
import { inView, VIEWS, type BatchView } from '@/libs/journal/batch-views';
import type { Batch } from '@/libs/records/batch';
import { capitalised } from '@/libs/text/words';
import { useBatchSearch } from '@/providers/journal';
import { themedStyles } from '@/providers/theme';
import { SIZE, SPACE } from '@/theme/space';

import { BatchRow } from './BatchRow';
import { JournalNotices } from './JournalNotices';

const renderBatch = ({ item }: { item: Batch }): ReactElement => <BatchRow batch={item} />;

export function BatchList(): ReactNode {
  const styles = useStyles();
  const open = useOpen();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<BatchView>('all');
  const found = useBatchSearch(query);

  const tabs = VIEWS.map((value) => ({
    value,
    label: capitalised(value),
    count: inView(found, value).length,
  }));
  const elsewhere = tabs.find(({ count }) => count > 0);
  const header = (
    <Header middle={<SearchField label="Search batches" onSearch={setQuery} />}>
      <UnitPill />
    </Header>
  );

  return (
    <Screen header={header}>
      <UnderlineTabs label="Status" tabs={tabs} value={view} onChange={setView} />
      <List
        data={inView(found, view)}
        renderItem={renderBatch}
        rowHeight={86}
        showing={`${view} ${query}`}
        ListHeaderComponent={JournalNotices}
        ListFooterComponent={<View style={styles.underButton} />}
        ListEmptyComponent={
          elsewhere ? (
            <EmptyState
              title="Nothing here"
              message={`No ${query ? 'matching ' : ''}batch has this status.`}
            >
              <Button
                kind="tonal"
                label={`Show ${elsewhere.value}`}
                onPress={() => setView(elsewhere.value)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              title="No batches match"
              message="Search looks in names, styles, ingredients and notes. Try fewer words."
            />
          )
        }
      />
      <Button icon="plus" label="New batch" onPress={() => open('NewBatch')} style={styles.add} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    paddingLeft: SPACE.gutter,
    paddingRight: 20,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  underButton: { height: SIZE.button + 2 * SPACE.gutter },
}));
