import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { srmColour } from '@/libs/catalogue/srm-colours';
import { useColors } from '@/providers/theme';

const OUTLINE =
  'M3 1.5h26a1.6 1.6 0 0 1 1.6 1.8l-4 42.5a3 3 0 0 1-3 2.7H8.4a3 3 0 0 1-3-2.7l-4-42.5A1.6 1.6 0 0 1 3 1.5z';
const HEAD = 'M3 2h26a1.1 1.1 0 0 1 1.1 1.2l-.7 7.3H2.6l-.7-7.3A1.1 1.1 0 0 1 3 2z';
const SHINE = 'M7.4 15l2.2 26';
/** From this colour on, a beer's head is tan. */
const DARK_SRM = 20;

interface Props {
  /** The beer's palest and darkest SRM. Without it the glass is empty. */
  srm: readonly [number, number] | undefined;
  height?: number;
}

/** The app's motif: a glass of beer, dark under the head and pale where the light comes through. */
export function Glass({ srm, height = 42 }: Props): ReactNode {
  const colors = useColors();
  const gradient = useId();
  return (
    <Svg width={height * 0.64} height={height} viewBox="0 0 32 50" aria-hidden>
      {srm && (
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={srmColour(srm[1])} />
            <Stop offset="1" stopColor={srmColour(srm[0])} />
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={OUTLINE}
        fill={srm ? `url(#${gradient})` : colors.raised}
        stroke={colors.fieldEdge}
        strokeWidth={0.9}
      />
      {srm && <Path d={HEAD} fill={srm[0] < DARK_SRM ? '#FFF9EC' : '#E8D0B0'} />}
      <Path
        d={SHINE}
        stroke={srm ? '#FFFFFF' : colors.fieldEdge}
        strokeOpacity={0.4}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
