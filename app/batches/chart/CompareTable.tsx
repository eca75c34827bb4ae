import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { summarise, type BatchSummary } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { DASH, format } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

/** Any larger, and three columns would split a figure such as 15.8 °Bx. */
const MAX_SCALE = 1.5;

const ROWS: Record<string, (summary: BatchSummary, units: Units) => string> = {
  OG: ({ figures }, units) => format('gravity', figures.og?.sg ?? null, units),
  'FG or latest': ({ figures }, units) => format('gravity', figures.latest, units),
  ABV: ({ figures }, units) => format('abv', figures.abv?.value ?? null, units),
  'Best score': ({ bestScore }) => String(bestScore ?? DASH),
};

export function CompareTable({ log, compared }: { log: BatchLog; compared: BatchLog }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.cell} />
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={MAX_SCALE}
          color="primary"
          style={styles.figure}
        >
          This batch
        </Text>
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={MAX_SCALE}
          color="compared"
          numberOfLines={2}
          style={styles.figure}
        >
          {compared.batch.name}
        </Text>
      </View>
      {Object.entries(ROWS).map(([label, figureOf]) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="small" maxFontSizeMultiplier={MAX_SCALE} color="muted" style={styles.cell}>
            {label}
          </Text>
          {[log, compared].map((side) => (
            <Text
              key={side.batch.id}
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_SCALE}
              style={styles.figure}
            >
              {figureOf(summarise(side), units)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  cell: { flex: 1 },
  figure: { flex: 1.2, textAlign: 'right' },
}));
