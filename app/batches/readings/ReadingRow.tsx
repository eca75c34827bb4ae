import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Touchable } from '@/components/buttons/Touchable';
import { Badge } from '@/components/chips/Badge';
import { useHelp } from '@/components/help/use-help';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { ReadingLine } from '@/libs/journal/reading-lines';
import { describeSample, describeTime } from '@/libs/journal/reading-text';
import { dotted } from '@/libs/text/words';
import { format, formatChange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { themedStyles } from '@/providers/theme';
import { useToday } from '@/providers/today';
import { SPACE } from '@/theme/space';

export function ReadingRow({ line }: { line: ReadingLine }): ReactNode {
  const styles = useStyles();
  const open = useOpen();
  const { batchId, id } = line.reading;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => open('ReadingForm', { batchId, id })} style={styles.main}>
        <ReadingFacts line={line} />
      </Touchable>
      {line.check && <CheckSample />}
    </View>
  );
}

function ReadingFacts({ line }: { line: ReadingLine }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const today = useToday();
  const { reading, previousSg, brewDate } = line;
  const detail = dotted(describeSample(reading, units), reading.note.trim());
  return (
    <>
      <Text variant="figure" maxFontSizeMultiplier={1.4} style={styles.gravity}>
        {format('gravity', reading.sg, units)}
      </Text>
      <View style={styles.words}>
        <Text variant="small">{describeTime(reading, brewDate, today)}</Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {line.isOg && <Badge tone="info" label="OG" />}
      {!line.isOg && previousSg !== null && (
        <Text
          variant="caption"
          color={line.check ? 'warning' : 'muted'}
          maxFontSizeMultiplier={1.2}
        >
          {formatChange('gravity', previousSg, reading.sg, units)}
        </Text>
      )}
    </>
  );
}

function CheckSample(): ReactNode {
  const help = useHelp('checkSample');
  return (
    <>
      <Touchable aria-label="Check sample" onPress={help.open} style={useStyles().check}>
        <Icon name="alert-circle-outline" color="warning" />
      </Touchable>
      {help.sheet}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingVertical: 6,
  },
  gravity: { flexShrink: 0, minWidth: 72 },
  words: { flex: 1 },
  check: { alignItems: 'flex-end', justifyContent: 'center' },
}));
