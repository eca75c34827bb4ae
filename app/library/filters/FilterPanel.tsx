import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Stack';
import { applyFilters, NO_FILTERS, spanIn, withSpan, type Filters } from '@/libs/catalogue/filters';
import type { Shelf } from '@/libs/catalogue/shelves';
import { counted } from '@/libs/text/words';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

import { ChoiceFilter } from './ChoiceFilter';
import { RangeFilter } from './RangeFilter';

interface Props<Item> {
  shelf: Shelf<Item>;
  /** What the search has left to filter. */
  found: readonly Item[];
  filters: Filters;
  anyOn: boolean;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

/**
 * Every filter of a list, above that list. It is no sheet, so pickers, help and the unit switches
 * can open over it. During a drag only its own figures follow; the list waits for the finger to lift.
 */
export function FilterPanel<Item>({
  shelf,
  found,
  filters,
  anyOn,
  onChange,
  onClose,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const [dragged, setDragged] = useState<Filters | null>(null);
  const { items } = shelf.library();
  const preview = dragged ?? filters;
  const count = applyFilters(found, shelf.facets, preview).length;

  function change(next: Filters): void {
    setDragged(null);
    onChange(next);
  }

  return (
    <View role="group" aria-label="Filter by" onAccessibilityEscape={onClose} style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.facets}
      >
        {shelf.facets.map((facet) =>
          facet.control === 'slider' ? (
            <RangeFilter
              key={facet.label}
              items={items}
              facet={facet}
              span={spanIn(filters, facet)}
              preview={spanIn(preview, facet)}
              onPreview={(span) => setDragged(withSpan(filters, facet, span))}
              onChange={(span) => change(withSpan(filters, facet, span))}
            />
          ) : (
            <ChoiceFilter
              key={facet.label}
              items={items}
              facet={facet}
              filters={filters}
              onChange={change}
            />
          ),
        )}
      </ScrollView>
      <Row stretch style={styles.dock}>
        <Button
          compact
          kind="plain"
          label="Reset"
          disabled={!anyOn}
          onPress={() => change(NO_FILTERS)}
          style={styles.reset}
        />
        <Button
          compact
          label={count > 0 ? `Show ${counted(count, shelf.noun)}` : 'No matches'}
          kind={count > 0 ? 'main' : 'tonal'}
          onPress={onClose}
          style={styles.show}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    zIndex: 1,
    flexShrink: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: `0 12px 14px -10px ${colors.shadow}`,
  },
  facets: { gap: SPACE.gutter, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  dock: { padding: SPACE.gutter, paddingTop: SPACE.md },
  reset: { paddingHorizontal: SPACE.lg },
  show: { flex: 1 },
}));
