import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import type { CalendarDate } from '@/libs/dates/calendar';
import { describeTime } from '@/libs/journal/reading-text';
import type { Reading } from '@/libs/records/reading';
import { dotted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { themedStyles } from '@/providers/theme';
import { useToday } from '@/providers/today';
import { RADIUS } from '@/theme/space';

const WIDTH = 176;
const MARK = 16;

interface Props {
  reading: Reading;
  brewDate: CalendarDate;
  /** The point, within a plot of this size. */
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Marks a touched point and says what it is, on whichever side of it there is room. */
export function Tooltip({ reading, brewDate, x, y, width, height }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const { sg, sampleTempC, note } = reading;
  const left = Math.min(Math.max(x - WIDTH / 2, 0), width - WIDTH);
  const side =
    y > height / 2
      ? ({ top: y - MARK - height, justifyContent: 'flex-end' } as const)
      : { top: y + MARK };
  return (
    <>
      <View style={[styles.mark, { left: x - MARK / 2, top: y - MARK / 2 }]} />
      <View style={[styles.place, { left, height }, side]}>
        <View aria-live="polite" style={styles.box}>
          <Text variant="smallStrong" color="onInverse" maxFontSizeMultiplier={1.3}>
            {dotted(
              format('gravity', sg, units),
              sampleTempC !== null && format('temperature', sampleTempC, units),
            )}
          </Text>
          <Text variant="caption" color="onInverse" numberOfLines={4} maxFontSizeMultiplier={1.3}>
            {`${describeTime(reading, brewDate, useToday())}\n${note}`.trim()}
          </Text>
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  place: { position: 'absolute', width: WIDTH, pointerEvents: 'none' },
  box: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.inverse,
  },
}));
