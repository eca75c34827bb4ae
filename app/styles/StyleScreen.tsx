import type { ReactNode } from 'react';

import { ExplainedSection } from '@/app/library/page/ExplainedSection';
import { ItemPage } from '@/app/library/page/ItemPage';
import { PageTitle } from '@/app/library/page/PageTitle';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { Button } from '@/components/buttons/Button';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Row, Stack } from '@/components/layout/Stack';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { STYLES } from '@/libs/catalogue/shelves';
import { guideName, type Style } from '@/libs/catalogue/styles';
import { dotted } from '@/libs/text/words';

import { StyleLinks } from './StyleLinks';
import { StyleRanges } from './StyleRanges';

export function StyleScreen({ route }: ScreenProps<'Style'>): ReactNode {
  const open = useOpen();
  const styleId = route.params.id;
  const start = (
    <Button label="Start batch in this style" onPress={() => open('NewBatch', { styleId })} />
  );
  return (
    <ItemPage shelf={STYLES} id={styleId} dock={start}>
      {(style) => <StylePage style={style} />}
    </ItemPage>
  );
}

function StylePage({ style }: { style: Style }): ReactNode {
  return (
    <>
      <Stack gap="gutter">
        <PageTitle
          picture={<Glass srm={[style.srmMin, style.srmMax]} height={90} />}
          badge={dotted(style.code, style.category)}
          name={style.name}
          caption={guideName(style)}
        />
        <StyleRanges style={style} />
        <Section title="Flavour" gap="xs">
          <Text selectable>{style.flavorNotes}</Text>
        </Section>
      </Stack>
      <ExplainedSection title="Water" term="water" gap="xs">
        <Text selectable>{style.waterTips}</Text>
      </ExplainedSection>
      <AfterFirstPaint>
        <Examples style={style} />
        <StyleLinks styleId={style.id} />
      </AfterFirstPaint>
    </>
  );
}

function Examples({ style: { examples, examplesNote } }: { style: Style }): ReactNode {
  return (
    <Section title="Commercial examples">
      <Card>
        {examples.map((beer) => (
          <Row key={beer}>
            <Icon name="bottle-wine-outline" size={20} color="muted" />
            <Text selectable>{beer}</Text>
          </Row>
        ))}
        {examplesNote ? <Text color="muted">{examplesNote}</Text> : null}
      </Card>
    </Section>
  );
}
