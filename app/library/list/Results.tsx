import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ListRenderItemInfo } from 'react-native';

import { List } from '@/components/layout/List';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { SIZE, SPACE } from '@/theme/space';

/** A pause this long means that typing has stopped. */
const PAUSE_MS = 250;
/** The least height of a card, and of the bars above and below the list. */
const CARD_HEIGHT = 120;
const BARS_HEIGHT = 160;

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

/**
 * The results of a search. A keystroke draws one screenful, however many items match; the rows
 * further down follow at the first pause.
 */
export function Results<Item extends { id: string }>({
  items,
  showing,
  groupOf,
  empty,
  Entry,
  shape,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const room = useWindowDimensions().height - BARS_HEIGHT;
  const screenful = Math.max(1, Math.ceil(room / (shape === 'row' ? SIZE.row : CARD_HEIGHT)));
  const [paused, setPaused] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(showing), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [showing]);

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
      data={paused === showing ? items : items.slice(0, screenful)}
      renderItem={renderItem}
      showing={showing}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={11}
      scrollEventThrottle={16}
      style={styles.list}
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
