import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';

import { List } from '@/components/layout/List';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { SIZE, SPACE } from '@/theme/space';

const CARD_HEIGHT = 120;

/** How a list draws its items. */
export interface Look<Item> {
  Entry: ComponentType<{ item: Item }>;
  /** Cards stand apart inside the gutters; rows run from edge to edge. */
  shape: 'row' | 'card';
}

interface Props<Item> extends Look<Item> {
  items: readonly Item[];
  /** Stands for the search and filters that gave the items. */
  showing: string;
  groupOf?: (item: Item) => string;
  empty: ReactElement | null;
}

/** The results of a search, under their groups where they have any. */
export function Results<Item extends { id: string }>({
  items,
  showing,
  groupOf,
  empty,
  Entry,
  shape,
}: Props<Item>): ReactNode {
  const styles = useStyles();

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const above = items[index - 1];
    const opensGroup = groupOf && (!above || groupOf(above) !== groupOf(item));
    return (
      <>
        {opensGroup && (
          <Text
            role="heading"
            aria-level={2}
            variant="smallStrong"
            color="muted"
            style={styles.group}
          >
            {groupOf(item)}
          </Text>
        )}
        {shape === 'card' ? (
          <View style={styles.card}>
            <Entry item={item} />
          </View>
        ) : (
          <Entry item={item} />
        )}
      </>
    );
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      rowHeight={shape === 'row' ? SIZE.row : CARD_HEIGHT}
      showing={showing}
      ListEmptyComponent={empty}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  group: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    backgroundColor: colors.surface,
  },
  card: { paddingHorizontal: SPACE.gutter, paddingTop: 2, paddingBottom: SPACE.sm },
}));
