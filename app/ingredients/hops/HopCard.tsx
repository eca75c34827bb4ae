import type { ReactNode } from 'react';

import { IngredientCard } from '@/app/ingredients/shared/IngredientCard';
import { Meter } from '@/app/ingredients/shared/Meter';
import { useOpen } from '@/app/navigation/use-open';
import { hopLibrary, type Hop } from '@/libs/catalogue/hops';
import { ALPHA_ACIDS } from '@/libs/catalogue/shelves';
import { dotted } from '@/libs/text/words';

export function HopCard({ item: hop }: { item: Hop }): ReactNode {
  const open = useOpen();
  return (
    <IngredientCard
      name={hop.name}
      caption={dotted(hop.origin, hop.usage)}
      descriptors={hop.descriptors}
      onPress={() => open('Hop', { id: hop.id })}
    >
      <Meter facet={ALPHA_ACIDS} item={hop} among={hopLibrary().items} />
    </IngredientCard>
  );
}
