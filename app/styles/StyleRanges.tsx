import type { ReactNode } from 'react';

import { SrmBar } from '@/components/beer/SrmBar';
import { MetricChip } from '@/components/chips/MetricChip';
import { Columns } from '@/components/layout/Columns';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { formatSrmRange } from '@/libs/catalogue/srm-colours';
import type { Style } from '@/libs/catalogue/styles';
import { formatDigits, formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

/** A style's five ranges, and its band on the colour bar. */
export function StyleRanges({ style }: { style: Style }): ReactNode {
  const units = useUnits();
  const { srmMin, srmMax, srmOpenEnded } = style;
  const ibu = new Set([style.ibuMin, style.ibuMax].map((end) => formatDigits('ibu', end, units)));
  return (
    <Stack gap="md">
      <Stack gap="sm">
        <Columns>
          <MetricChip
            term="og"
            label="OG"
            value={formatRange('gravity', style.ogMin, style.ogMax, units)}
          />
          <MetricChip
            term="fg"
            label="FG"
            value={formatRange('gravity', style.fgMin, style.fgMax, units)}
          />
        </Columns>
        <Row wrap stretch>
          <MetricChip
            term="abv"
            label="ABV"
            value={formatRange('abv', style.abvMin, style.abvMax, units)}
          />
          <MetricChip term="ibu" label="IBU" value={[...ibu].join('–')} />
          <MetricChip term="srm" label="SRM" value={formatSrmRange(srmMin, srmMax, srmOpenEnded)} />
        </Row>
      </Stack>
      <SrmBar min={srmMin} max={srmMax} openEnded={srmOpenEnded} />
      {style.rangesNote ? (
        <Text variant="small" color="muted">
          {style.rangesNote}
        </Text>
      ) : null}
    </Stack>
  );
}
