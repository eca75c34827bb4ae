import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chips/Chip';
import { Picker } from '@/components/controls/picker/Picker';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Text } from '@/components/text/Text';
import type { ActiveFilter } from '@/libs/catalogue/filter-text';
import {
  applyFilters,
  chosenIn,
  nameAlone,
  valuesAmong,
  withToggled,
  type Filters,
} from '@/libs/catalogue/filters';
import type { Shelf } from '@/libs/catalogue/shelves';
import { counted } from '@/libs/text/words';
import { themedStyles } from '@/providers/theme';
import { SIZE, SPACE } from '@/theme/space';

import { pickerFor, type ChoiceProps } from './ChoiceFilter';

interface Props<Item> {
  shelf: Shelf<Item>;
  filters: Filters;
  active: readonly ActiveFilter[];
  count: number;
  onChange: (filters: Filters) => void;
}

/** One line over a list: the filters that are on, ways to narrow it further, and the result count. */
export function FilterBar<Item>({
  shelf,
  filters,
  active,
  count,
  onChange,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const left = applyFilters(shelf.library().items, shelf.facets, filters);

  function narrow(next: Filters): void {
    onChange(next);
    strip.current?.scrollTo({ x: 0, animated: false });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {active.map(({ label, without }) => (
          <Chip key={label} removable label={label} onPress={() => onChange(without)} />
        ))}
        <Suggestions items={left} facet={shelf.facets[0]} filters={filters} onChange={narrow} />
      </ScrollView>
      <View style={styles.count}>
        <Text aria-live="polite" variant="small" color="muted" maxFontSizeMultiplier={1.3}>
          {counted(count, shelf.noun)}
        </Text>
      </View>
    </View>
  );
}

/** Only values that the filtered items have, so that none leads to an empty list. */
function Suggestions<Item>(props: ChoiceProps<Item>): ReactNode {
  const { items, facet, filters, onChange } = props;
  const chosen = chosenIn(filters, facet);
  const values = valuesAmong(items, facet).filter((value) => !chosen.includes(value));
  if (facet.control === 'picker' && values.length > 0) {
    // The first picker loads the dropdown library, which the list shouldn't wait for.
    return (
      <AfterFirstPaint>
        <Picker {...pickerFor(props)}>
          {(open) => <Chip icon="format-list-bulleted" label={facet.label} onPress={open} />}
        </Picker>
      </AfterFirstPaint>
    );
  }
  return values.map((value) => (
    <Chip
      key={value}
      label={nameAlone(facet, value)}
      onPress={() => onChange(withToggled(filters, facet, value))}
    />
  ));
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', minHeight: SIZE.touch, marginBottom: SPACE.xs, overflow: 'hidden' },
  chips: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  count: {
    justifyContent: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.gutter,
    backgroundColor: colors.background,
    // Fades the chips out as they scroll under the count.
    boxShadow: `0 0 10px 12px ${colors.background}`,
  },
}));
