import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { axisTicks, type Axes } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import type { Frame } from '@/libs/chart/frame';
import { bandPath, rulesPath } from '@/libs/chart/paths';
import { useUnits } from '@/providers/display';
import { useColors } from '@/providers/theme';

import { pensOf } from './layers';

interface Props {
  data: ChartData;
  axes: Axes;
  frame: Frame;
}

/** What runs right across the plot and so never moves: the grid, the bands and the target. */
export function Backdrop({ data, axes, frame }: Props): ReactNode {
  const colors = useColors();
  const pens = pensOf(colors);
  return (
    <>
      <Grid frame={frame} />
      <Path
        d={`M0.5 0V${frame.height - 0.5}H${frame.width}`}
        fill="none"
        stroke={colors.fieldEdge}
      />
      {axes.temperature && data.yeastTemperature && (
        <Path
          d={bandPath(data.yeastTemperature, { ...frame, y: axes.temperature })}
          {...pens.yeastTemperature}
        />
      )}
      {data.styleFg && <Path d={bandPath(data.styleFg, frame)} {...pens.styleFg} />}
      {data.targetFg !== null && <Path d={rulesPath([data.targetFg], frame)} {...pens.targetFg} />}
    </>
  );
}

function Grid({ frame }: { frame: Frame }): ReactNode {
  const { divider } = useColors();
  const values = axisTicks('gravity', frame.y, useUnits()).map(({ value }) => value);
  return <Path d={rulesPath(values, frame)} stroke={divider} />;
}
