import type { ReactNode } from 'react';

import { BatchRow } from '@/app/batches/list/BatchRow';
import { LinkSection } from '@/app/library/page/LinkSection';
import { useOpen } from '@/app/navigation/use-open';
import { Chip } from '@/components/chips/Chip';
import { hopLibrary } from '@/libs/catalogue/hops';
import { suitedTo } from '@/libs/catalogue/links';
import { yeastLibrary, yeastTitle } from '@/libs/catalogue/yeasts';
import { useBatches } from '@/providers/journal';

/** What to brew a style with, and the user's own attempts at it. */
export function StyleLinks({ styleId }: { styleId: string }): ReactNode {
  const open = useOpen();
  const batches = useBatches().filter((batch) => batch.styleId === styleId);
  return (
    <>
      <LinkSection title="Hops that suit it" as="chips" items={suitedTo(hopLibrary(), styleId)}>
        {({ id, name }) => <Chip icon="hops" label={name} onPress={() => open('Hop', { id })} />}
      </LinkSection>
      <LinkSection title="Yeasts that suit it" as="chips" items={suitedTo(yeastLibrary(), styleId)}>
        {(yeast) => (
          <Chip
            icon="flask-outline"
            label={yeastTitle(yeast)}
            onPress={() => open('Yeast', { id: yeast.id })}
          />
        )}
      </LinkSection>
      <LinkSection title="Your batches" as="rows" items={batches}>
        {(batch) => <BatchRow batch={batch} />}
      </LinkSection>
    </>
  );
}
