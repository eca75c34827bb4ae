import type { ReactNode } from 'react';

import { Damaged } from '@/app/library/Damaged';
import { NotFound } from '@/components/feedback/NotFound';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { UnitPill } from '@/components/units/UnitPill';
import type { Shelf } from '@/libs/catalogue/shelves';
import { capitalised } from '@/libs/text/words';

interface Props<Item> {
  shelf: Shelf<Item>;
  id: string;
  dock?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The frame of a style, hop or yeast page, or the reason that there is no such page. */
export function ItemPage<Item>({ shelf, id, dock, children }: Props<Item>): ReactNode {
  const { find, damage } = shelf.library();
  const item = find(id);
  if (damage) {
    return (
      <Screen header={<Header exit="back" />}>
        <Damaged noun={shelf.noun} />
      </Screen>
    );
  }
  if (!item) return <NotFound what={capitalised(shelf.noun)} />;

  const header = (
    <Header exit="back">
      <UnitPill />
    </Header>
  );
  return (
    <Screen header={header} dock={dock}>
      <ScrollBody gap="lg">{children(item)}</ScrollBody>
    </Screen>
  );
}
