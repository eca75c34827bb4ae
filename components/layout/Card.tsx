import type { ComponentProps, ReactNode } from 'react';

import { themedStyles } from '@/providers/theme';
import { RADIUS } from '@/theme/space';

import { Stack } from './Stack';

export const CARD_PADDING = 14;

export function Card({ gap = 'sm', style, ...props }: ComponentProps<typeof Stack>): ReactNode {
  return <Stack {...props} gap={gap} style={[useCardStyles().card, style]} />;
}

/** For a card that is itself a button. */
export const useCardStyles = themedStyles((colors) => ({
  card: { padding: CARD_PADDING, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
