import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors } from '@/providers/theme';
import type { ColorRole } from '@/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds an icon gives the name that a screen reader speaks. */
export function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
