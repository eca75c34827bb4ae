import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { seriesOf } from '@/libs/chart/chart-data';
import { extentOf } from '@/libs/chart/frame';
import { pathOf } from '@/libs/chart/paths';
import type { BatchLog } from '@/libs/records/batch-log';
import { useColors } from '@/providers/theme';
import type { ColorRole } from '@/theme/colors';

const SIZE = { width: 48, height: 22 };

/** The shape of a ferment at a glance. */
export function Sparkline({ log, color }: { log: BatchLog; color: ColorRole }): ReactNode {
  const series = seriesOf(log, ({ sg }) => sg);
  const frame = { ...SIZE, x: extentOf(series.xs, 0.1, 0.03), y: extentOf(series.ys, 0.01, 0.12) };
  return (
    <Svg {...SIZE} aria-hidden>
      <Path
        d={pathOf('line', series, frame)}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
