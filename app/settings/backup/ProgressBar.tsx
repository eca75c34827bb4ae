import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Progress } from '@/app/settings/parts/use-task';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { counted, formatCount } from '@/libs/text/words';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';

/** The bar's ends stand for the work before the first photo and after the last. */
const END_PERCENT = 5;

/** Takes the place, and the height, of the button that started the work. */
export function ProgressBar({ label, done, of }: Progress & { label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(END_PERCENT + (100 - 2 * END_PERCENT) * (of && done / of));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.frame}
    >
      <Row spread wrap>
        <Text variant="bodyStrong">{label}</Text>
        {of > 0 && (
          <Text variant="small" color="muted" style={styles.count}>
            {formatCount(done)} of {counted(of, 'photo')}
          </Text>
        )}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { justifyContent: 'center', gap: SPACE.sm, minHeight: SIZE.button },
  count: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.primaryTint },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
