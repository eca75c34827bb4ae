import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Chips } from '@/components/chips/Chip';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

const AT_FIRST = 8;
const AT_A_TIME = 50;

interface Props<Item> {
  title: string;
  /** A line under the title. */
  note?: string;
  items: readonly Item[];
  as: 'chips' | 'rows' | 'cards';
  children: (item: Item) => ReactNode;
}

/** Links to other pages. A long list starts folded, and an empty one leaves no heading behind. */
export function LinkSection<Item extends { id: string }>({
  title,
  note,
  items,
  as,
  children,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(AT_FIRST);
  if (items.length === 0) return null;

  const links = items
    .slice(0, limit)
    .map((item) => <Fragment key={item.id}>{children(item)}</Fragment>);
  const more = Math.min(items.length - limit, AT_A_TIME);
  return (
    <Section title={title} aside={String(items.length)}>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
      <View>
        {as === 'chips' ? <Chips>{links}</Chips> : <View style={styles[as]}>{links}</View>}
        {more > 0 && (
          <TextButton label={`Show ${more} more`} onPress={() => setLimit(limit + more)} />
        )}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { marginHorizontal: -SPACE.gutter, borderTopWidth: 1, borderColor: colors.divider },
  cards: { gap: SPACE.sm },
}));
