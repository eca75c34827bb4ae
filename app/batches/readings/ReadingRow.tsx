import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Touchable } from '@/components/buttons/Touchable';
import { Badge } from '@/components/chips/Badge';
import { useHelp } from '@/components/help/use-help';
import { useRoomFor } from '@/components/layout/use-room';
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

/** Below this width, at the user's text size, the time and note move under the figures. */
const SIDE_BY_SIDE_WIDTH = 320;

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
  const roomy = useRoomFor(SIDE_BY_SIDE_WIDTH);
  const { reading, previousSg, brewDate } = line;
  const detail = dotted(describeSample(reading, units), reading.note.trim());
  const words = (
    <View style={roomy ? styles.beside : styles.under}>
      <Text variant="small">{describeTime(reading, brewDate, today)}</Text>
      {detail ? (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
  return (
    <>
      <Text variant="figure" style={styles.gravity}>
        {format('gravity', reading.sg, units)}
      </Text>
      {roomy && words}
      {line.isOg && <Badge tone="info" label="OG" />}
      {!line.isOg && previousSg !== null && (
        <Text variant="caption" color={line.check ? 'warning' : 'muted'}>
          {formatChange('gravity', previousSg, reading.sg, units)}
        </Text>
      )}
      {!roomy && words}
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
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: 52,
    paddingVertical: 6,
  },
  gravity: { flexShrink: 0, minWidth: 76 },
  beside: { flex: 1 },
  under: { width: '100%' },
  check: { alignItems: 'flex-end', justifyContent: 'center' },
}));
