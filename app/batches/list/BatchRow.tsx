import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/app/batches/photos/StoredPhoto';
import { StatusBadge } from '@/app/batches/shared/StatusBadge';
import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { IconButton } from '@/components/buttons/IconButton';
import { Badge } from '@/components/chips/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Stack';
import { useRoomFor } from '@/components/layout/use-room';
import { Text } from '@/components/text/Text';
import { styleLibrary } from '@/libs/catalogue/styles';
import { formatDate } from '@/libs/dates/format';
import { FLAG_LABELS } from '@/libs/fermentation/flag-text';
import { colourOf, summarise } from '@/libs/journal/summary';
import { isActive, type Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { MAX_SCORE } from '@/libs/records/tasting';
import { dotted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { useBatchLog } from '@/providers/journal';
import { useToday } from '@/providers/today';
import { SPACE } from '@/theme/space';

import { Sparkline } from './Sparkline';

/** Below this width, at the user's text size, the figures move under the name. */
const SIDE_BY_SIDE_WIDTH = 356;

export function BatchRow({ batch }: { batch: Batch }): ReactNode {
  const open = useOpen();
  const today = useToday();
  const log = useBatchLog(batch.id);
  const warning = log && summarise(log).warning;
  const photo = log?.photos.at(-1);
  const roomy = useRoomFor(SIDE_BY_SIDE_WIDTH);
  const figures = log && <RowFigures log={log} roomy={roomy} />;

  return (
    <ListRow
      thumbnail={photo ? <StoredPhoto photo={photo} /> : <Glass srm={colourOf(batch)} />}
      trailing={roomy && figures}
      flagged={Boolean(warning)}
      onPress={() => open('Batch', { batchId: batch.id })}
      action={
        isActive(batch) && (
          <IconButton
            kind="tonal"
            icon="plus"
            label={`Add reading to ${batch.name}`}
            onPress={() => open('ReadingForm', { batchId: batch.id })}
          />
        )
      }
    >
      <Text variant="heading" numberOfLines={2}>
        {batch.name}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {dotted(styleLibrary().find(batch.styleId)?.name, formatDate(batch.brewDate, today))}
      </Text>
      {!roomy && figures}
      <Row gap="xs" wrap style={styles.badges}>
        <StatusBadge batch={batch} />
        {warning && <Badge tone="warning" icon="alert" label={FLAG_LABELS[warning.kind]} />}
      </Row>
    </ListRow>
  );
}

/** ABV, then how the ferment is going or, once it is over, how the beer scored. */
function RowFigures({ log, roomy }: { log: BatchLog; roomy: boolean }): ReactNode {
  const units = useUnits();
  const { figures, warning, bestScore } = summarise(log);
  const active = isActive(log.batch);
  const abv = format('abv', figures.abv?.value ?? null, units);
  const gravity = active && figures.latest !== null && format('gravity', figures.latest, units);
  const detail =
    figures.abv?.source === 'target' && !gravity
      ? 'target'
      : gravity || (bestScore && `${bestScore} / ${MAX_SCORE}`);
  return (
    <View style={roomy ? styles.column : styles.line}>
      <Text variant="bodyStrong">{figures.abv?.source === 'target' ? `≈\u00a0${abv}` : abv}</Text>
      {active && log.readings.length > 1 && (
        <Sparkline log={log} color={warning ? 'warning' : 'primary'} />
      )}
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: 2 },
  column: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
