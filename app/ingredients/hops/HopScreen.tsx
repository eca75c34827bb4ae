import type { ReactNode } from 'react';

import { Descriptors } from '@/app/ingredients/shared/Descriptors';
import { Emblem } from '@/app/ingredients/shared/Emblem';
import { RecommendedStyles } from '@/app/ingredients/shared/RecommendedStyles';
import { ExplainedSection } from '@/app/library/page/ExplainedSection';
import { ItemPage } from '@/app/library/page/ItemPage';
import { LinkSection } from '@/app/library/page/LinkSection';
import { PageTitle } from '@/app/library/page/PageTitle';
import type { ScreenProps } from '@/app/navigation/routes';
import { MetricChip } from '@/components/chips/MetricChip';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { HOP_USES, hopLibrary, type Hop } from '@/libs/catalogue/hops';
import { findEach } from '@/libs/catalogue/links';
import { HOPS } from '@/libs/catalogue/shelves';
import { capitalised } from '@/libs/text/words';
import { formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

import { HopCard } from './HopCard';
import { OilProfile } from './OilProfile';

export function HopScreen({ route }: ScreenProps<'Hop'>): ReactNode {
  return (
    <ItemPage shelf={HOPS} id={route.params.id}>
      {(hop) => <HopPage hop={hop} />}
    </ItemPage>
  );
}

function HopPage({ hop }: { hop: Hop }): ReactNode {
  const units = useUnits();
  return (
    <>
      <Stack gap="gutter">
        <PageTitle
          picture={<Emblem icon="hops" />}
          badge={capitalised(HOP_USES[hop.usage])}
          name={hop.name}
          caption={hop.origin}
        />
        <Columns>
          <MetricChip
            term="alphaAcids"
            label="Alpha acids"
            value={formatRange('percent', hop.alphaMin, hop.alphaMax, units)}
          />
          <MetricChip
            term="betaAcids"
            label="Beta acids"
            value={formatRange('percent', hop.betaMin, hop.betaMax, units)}
          />
        </Columns>
      </Stack>
      <Section title="Flavour and aroma">
        <Descriptors words={hop.descriptors} />
      </Section>
      <ExplainedSection title="Oil profile" term="hopOils">
        <OilProfile hop={hop} />
      </ExplainedSection>
      <AfterFirstPaint>
        <RecommendedStyles ids={hop.styleIds} />
        <LinkSection
          title="Substitutes"
          note="For bittering, adjust the amount to the alpha acids."
          as="cards"
          items={findEach(hopLibrary(), hop.substituteIds)}
        >
          {(substitute) => <HopCard item={substitute} />}
        </LinkSection>
      </AfterFirstPaint>
    </>
  );
}
