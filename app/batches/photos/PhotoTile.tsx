import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Touchable } from '@/components/buttons/Touchable';
import { useContentWidth } from '@/components/layout/Columns';
import { Text } from '@/components/text/Text';
import { dateOf } from '@/libs/dates/calendar';
import { formatDate } from '@/libs/dates/format';
import type { Photo } from '@/libs/records/photo';
import { themedStyles } from '@/providers/theme';
import { useToday } from '@/providers/today';
import { RADIUS, SPACE } from '@/theme/space';

import { StoredPhoto } from './StoredPhoto';

export const TILES_ACROSS = 3;

export function PhotoTile({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const open = useOpen();
  const today = useToday();
  const width = Math.floor((useContentWidth() + SPACE.sm) / TILES_ACROSS - SPACE.sm);
  const caption = photo.caption.trim() || formatDate(dateOf(photo.takenAt), today);
  return (
    <Touchable
      aria-label={`Photo: ${caption}`}
      onPress={() => open('Photo', { batchId: photo.batchId, id: photo.id })}
      style={[styles.tile, { width }]}
    >
      <View style={styles.frame}>
        <StoredPhoto photo={photo} />
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { gap: SPACE.xs },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
