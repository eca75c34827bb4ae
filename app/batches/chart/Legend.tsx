import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { ChartData } from '@/libs/chart/chart-data';
import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { format, formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { useColors } from '@/providers/theme';
import { SPACE } from '@/theme/space';

import { pensOf, type PenName } from './layers';

const LINE = 'M0 5h16';
const BAND = 'M-1 1h18v8h-18z';

interface Props {
  log: BatchLog;
  data: ChartData;
  compared: BatchLog | null;
}

export function Legend({ log, data, compared }: Props): ReactNode {
  const units = useUnits();
  const { style, yeast } = summarise(log);
  const { targetFg } = log.batch;
  return (
    <Row wrap style={styles.legend}>
      {targetFg !== null && (
        <Key pen="targetFg" label={`Target FG ${format('gravity', targetFg, units)}`} />
      )}
      {style && (
        <Key
          band
          pen="styleFg"
          label={`Style FG ${formatRange('gravity', style.fgMin, style.fgMax, units)}`}
        />
      )}
      {data.forecastLine.xs.length > 0 && <Key pen="forecastLine" label="Forecast" />}
      {data.temperature.xs.length > 0 && <Key pen="temperature" label="Sample temperature" />}
      {yeast && data.yeastTemperature && (
        <Key
          band
          pen="yeastTemperature"
          label={`Yeast ${formatRange('temperature', yeast.tempMinC, yeast.tempMaxC, units)}`}
        />
      )}
      {compared && <Key pen="compared" label={compared.batch.name} />}
    </Row>
  );
}

function Key({ pen, band, label }: { pen: PenName; band?: boolean; label: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.key}>
      <Svg width={16} height={10} aria-hidden>
        <Path d={band ? BAND : LINE} {...pensOf(useColors())[pen]} />
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md, rowGap: SPACE.xs },
  key: { maxWidth: '100%' },
});
