import type { ReactNode } from 'react';

import { MetricChip } from '@/components/chips/MetricChip';
import { Columns } from '@/components/layout/Columns';
import { describeSpan, NOT_PUBLISHED } from '@/libs/catalogue/filter-text';
import { ATTENUATION } from '@/libs/catalogue/shelves';
import type { Yeast } from '@/libs/catalogue/yeasts';
import { capitalised } from '@/libs/text/words';
import { format, formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

export function YeastFigures({ yeast }: { yeast: Yeast }): ReactNode {
  const units = useUnits();
  const { alcoholTolerance: tolerance, phenolic } = yeast;
  return (
    <Columns>
      <MetricChip
        term="yeastAttenuation"
        label="Attenuation"
        value={describeSpan('attenuation', ATTENUATION.spanOf(yeast), units)}
      />
      <MetricChip
        term="yeastTemperature"
        label="Temperature"
        value={formatRange('temperature', yeast.tempMinC, yeast.tempMaxC, units)}
      />
      <MetricChip
        term="flocculation"
        label="Flocculation"
        value={capitalised(yeast.flocculation)}
      />
      <MetricChip
        term="alcoholTolerance"
        label="Alcohol tolerance"
        value={tolerance === null ? NOT_PUBLISHED : format('percent', tolerance, units)}
      />
      <MetricChip term="yeastForm" label="Form" value={capitalised(yeast.form)} />
      <MetricChip
        term="phenolic"
        label="Phenolic"
        value={phenolic === null ? 'Not known' : phenolic ? 'Yes' : 'No'}
      />
    </Columns>
  );
}
