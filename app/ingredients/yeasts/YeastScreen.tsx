import type { ReactNode } from 'react';

import { Descriptors } from '@/app/ingredients/shared/Descriptors';
import { Emblem } from '@/app/ingredients/shared/Emblem';
import { RecommendedStyles } from '@/app/ingredients/shared/RecommendedStyles';
import { ItemPage } from '@/app/library/page/ItemPage';
import { LinkSection } from '@/app/library/page/LinkSection';
import { PageTitle } from '@/app/library/page/PageTitle';
import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/feedback/Banner';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { findEach } from '@/libs/catalogue/links';
import { YEASTS } from '@/libs/catalogue/shelves';
import { labAndCode, yeastLibrary, type Yeast } from '@/libs/catalogue/yeasts';

import { YeastCard } from './YeastCard';
import { YeastFigures } from './YeastFigures';

const KINDS: Record<Yeast['type'], string> = {
  ale: 'Ale yeast',
  lager: 'Lager yeast',
  wheat: 'Wheat beer yeast',
  wine: 'Wine, cider or mead yeast',
  other: 'Other culture',
};

const DIASTATIC = [
  'It ferments sugars that other yeasts leave, so gravity can creep down for weeks. Wait for steady readings before you package, and clean well so that it can’t reach your next beer.',
];

export function YeastScreen({ route }: ScreenProps<'Yeast'>): ReactNode {
  return (
    <ItemPage shelf={YEASTS} id={route.params.id}>
      {(yeast) => <YeastPage yeast={yeast} />}
    </ItemPage>
  );
}

function YeastPage({ yeast }: { yeast: Yeast }): ReactNode {
  return (
    <>
      <Stack gap="gutter">
        <PageTitle
          picture={<Emblem icon="flask-outline" />}
          badge={KINDS[yeast.type]}
          name={yeast.name}
          caption={labAndCode(yeast)}
        />
        <YeastFigures yeast={yeast} />
        {yeast.diastatic && <Banner tone="warning" title="Diastatic" lines={DIASTATIC} />}
      </Stack>
      <Section title="Notes">
        <Descriptors words={yeast.descriptors} />
        <Text selectable>{yeast.notes}</Text>
      </Section>
      <AfterFirstPaint>
        <RecommendedStyles ids={yeast.styleIds} />
        <LinkSection
          title="Equivalents"
          note="Strains that brewers swap for this one. They are close, not identical."
          as="cards"
          items={findEach(yeastLibrary(), yeast.equivalentIds)}
        >
          {(equivalent) => <YeastCard item={equivalent} />}
        </LinkSection>
      </AfterFirstPaint>
    </>
  );
}
