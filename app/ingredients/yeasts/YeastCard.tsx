import type { ReactNode } from 'react';

import { IngredientCard } from '@/app/ingredients/shared/IngredientCard';
import { Meter } from '@/app/ingredients/shared/Meter';
import { useOpen } from '@/app/navigation/use-open';
import { Text } from '@/components/text/Text';
import { ATTENUATION, TEMPERATURE } from '@/libs/catalogue/shelves';
import { labAndCode, yeastLibrary, type Yeast } from '@/libs/catalogue/yeasts';
import { capitalised, dotted } from '@/libs/text/words';

export function YeastCard({ item: yeast }: { item: Yeast }): ReactNode {
  const open = useOpen();
  const { items } = yeastLibrary();
  return (
    <IngredientCard
      name={yeast.name}
      caption={labAndCode(yeast)}
      descriptors={yeast.descriptors}
      warning={yeast.diastatic ? 'Diastatic' : undefined}
      onPress={() => open('Yeast', { id: yeast.id })}
    >
      <Text variant="small">
        {dotted(capitalised(yeast.type), yeast.form, `${yeast.flocculation} flocculation`)}
      </Text>
      <Meter facet={ATTENUATION} item={yeast} among={items} />
      <Meter facet={TEMPERATURE} item={yeast} among={items} />
    </IngredientCard>
  );
}
