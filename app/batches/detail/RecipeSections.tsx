import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { Chip, Chips } from '@/components/chips/Chip';
import { MetricChip } from '@/components/chips/MetricChip';
import { Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { hopLibrary } from '@/libs/catalogue/hops';
import { findEach } from '@/libs/catalogue/links';
import { formatSrm } from '@/libs/catalogue/srm-colours';
import { yeastLibrary, yeastTitle } from '@/libs/catalogue/yeasts';
import type { Batch } from '@/libs/records/batch';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

interface Props {
  batch: Batch;
}

/** The plan behind a batch. A part with nothing in it is left out. */
export function RecipeSections({ batch }: Props): ReactNode {
  return (
    <>
      <Targets batch={batch} />
      <Ingredients batch={batch} />
      <Notes title="Mash notes" text={batch.mashNotes} />
      <Notes title="Process notes" text={batch.processNotes} />
    </>
  );
}

function Targets({ batch: { targetOg, targetFg, srm } }: Props): ReactNode {
  const units = useUnits();
  if (targetOg === null && targetFg === null && srm === null) return null;
  return (
    <Section title="Recipe">
      <Columns count={3} minWidth={88}>
        {targetOg !== null && (
          <MetricChip term="og" label="Target OG" value={format('gravity', targetOg, units)} />
        )}
        {targetFg !== null && (
          <MetricChip term="fg" label="Target FG" value={format('gravity', targetFg, units)} />
        )}
        {srm !== null && <MetricChip term="srm" label="SRM" value={formatSrm(srm)} />}
      </Columns>
    </Section>
  );
}

function Ingredients({ batch }: Props): ReactNode {
  const open = useOpen();
  const hops = findEach(hopLibrary(), batch.hopIds);
  const yeast = yeastLibrary().find(batch.yeastId);
  const text = batch.ingredientText.trim();
  if (hops.length === 0 && !yeast && !text) return null;
  return (
    <Section title="Ingredients" gap="xs">
      <Chips>
        {hops.map(({ id, name }) => (
          <Chip key={id} icon="hops" label={name} onPress={() => open('Hop', { id })} />
        ))}
        {yeast && (
          <Chip
            icon="flask-outline"
            label={yeastTitle(yeast)}
            onPress={() => open('Yeast', { id: yeast.id })}
          />
        )}
      </Chips>
      {text ? <Text selectable>{text}</Text> : null}
    </Section>
  );
}

function Notes({ title, text }: { title: string; text: string }): ReactNode {
  if (!text.trim()) return null;
  return (
    <Section title={title}>
      <Text selectable>{text.trim()}</Text>
    </Section>
  );
}
