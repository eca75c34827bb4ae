import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import GLYPHS from '@/assets/fonts/Icons.json';
import IconsFont from '@/assets/fonts/Icons.ttf';
import { useColors } from '@/providers/theme';
import type { ColorRole } from '@/theme/colors';

/** Any MaterialCommunityIcons name will do: write it, then run `npm run icons`. */
export type IconName = keyof typeof GLYPHS;

const Glyph = createIconSet(GLYPHS, 'Icons', IconsFont);

export const ICON_FONT = Glyph.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds an icon gives the name that a screen reader speaks. */
export function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  return <Glyph name={name} size={size} color={useColors()[color]} aria-hidden />;
}
