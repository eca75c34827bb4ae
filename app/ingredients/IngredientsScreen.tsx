import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShelfScreen } from '@/app/library/list/ShelfScreen';
import { useBrowsing } from '@/app/library/list/use-browsing';
import { Segmented, type Choice } from '@/components/controls/Segmented';
import { HOPS, YEASTS } from '@/libs/catalogue/shelves';
import { SPACE } from '@/theme/space';

import { HopCard } from './hops/HopCard';
import { YeastCard } from './yeasts/YeastCard';

type Kind = 'hops' | 'yeast';

const KINDS: Choice<Kind>[] = [
  { value: 'hops', label: 'Hops' },
  { value: 'yeast', label: 'Yeast' },
];

/** Hops and yeast. Each keeps its own search and filters while the other is shown. */
export function IngredientsScreen(): ReactNode {
  const [kind, setKind] = useState<Kind>('hops');
  const hops = useBrowsing();
  const yeasts = useBrowsing();
  const shared = {
    title: 'Ingredients',
    shape: 'card',
    children: (
      <View style={styles.kinds}>
        <Segmented label="Ingredient" choices={KINDS} value={kind} onChange={setKind} />
      </View>
    ),
  } as const;

  return kind === 'hops' ? (
    <ShelfScreen {...shared} shelf={HOPS} browsing={hops} Entry={HopCard} />
  ) : (
    <ShelfScreen {...shared} shelf={YEASTS} browsing={yeasts} Entry={YeastCard} />
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
});
