import type { ComponentProps, ReactNode } from 'react';

import { MetricChip } from '@/components/chips/MetricChip';
import { Columns } from '@/components/layout/Columns';
import { styleFit, type Verdict } from '@/libs/fermentation/style-fit';
import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

type Look = Pick<ComponentProps<typeof MetricChip>, 'tone' | 'icon' | 'note'>;

const VERDICTS: Record<Verdict, Look> = {
  inside: { tone: 'good', icon: 'check', note: 'in style' },
  above: { tone: 'warning', icon: 'arrow-up', note: 'above' },
  below: { tone: 'warning', icon: 'arrow-down', note: 'below' },
  unfinished: { tone: 'warning', icon: 'timer-sand', note: 'still fermenting' },
};

const SOURCES: Record<string, string | undefined> = { target: 'target', hand: 'set by hand' };

/** A verdict's colour, icon and word, and where the figure came from if it wasn't measured. */
function look(verdict: Verdict | null, source = ''): Look {
  const { note, ...rest } = verdict ? VERDICTS[verdict] : { note: undefined };
  return { ...rest, note: [note, SOURCES[source]].filter(Boolean).join('\n') };
}

export function BatchChips({ log }: { log: BatchLog }): ReactNode {
  const units = useUnits();
  const summary = summarise(log);
  const { og, latest, attenuation, abv } = summary.figures;
  const fit = styleFit(log.batch, summary);
  return (
    <Columns count={4} minWidth={79}>
      <MetricChip
        term="og"
        label="OG"
        value={format('gravity', og?.sg ?? null, units)}
        {...look(fit.og, og?.source)}
      />
      <MetricChip
        term="fg"
        label={log.batch.measuredFg === null ? 'Latest' : 'FG'}
        value={format('gravity', latest, units)}
        {...look(fit.latest)}
      />
      <MetricChip
        term="attenuation"
        label="Attenuation"
        value={format('attenuation', attenuation, units)}
        {...look(fit.attenuation)}
      />
      <MetricChip
        term="abv"
        label="ABV"
        value={format('abv', abv?.value ?? null, units)}
        {...look(fit.abv, abv?.source)}
      />
    </Columns>
  );
}
