import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/chips/Badge';
import { Toggle } from '@/components/controls/Toggle';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useRoomFor } from '@/components/layout/use-room';
import { Text } from '@/components/text/Text';
import { describeCount, describeSettings, mergeNotes } from '@/libs/backup/backup-text';
import { formatBytes } from '@/libs/backup/file-text';
import { changesJournal } from '@/libs/backup/merge';
import { KINDS } from '@/libs/records/records';
import { formatMoment } from '@/libs/dates/format';
import { formatCount } from '@/libs/text/words';
import { themedStyles } from '@/providers/theme';
import { useToday } from '@/providers/today';
import type { OpenBackup } from '@/providers/transfers';
import { SPACE } from '@/theme/space';

/** Below this width, at the user's text size, every count has its changes under it. */
const SIDE_BY_SIDE_WIDTH = 260;

interface Props {
  backup: OpenBackup;
  withSettings: boolean;
  onWithSettings: (withSettings: boolean) => void;
}

/** What a backup holds, and what restoring it would change. */
export function RestorePreview({ backup, withSettings, onWithSettings }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const roomy = useRoomFor(SIDE_BY_SIDE_WIDTH);
  const { createdAt, bytes, counts, plan, settings, gaps } = backup;
  const notes = mergeNotes(plan).join(' ');
  return (
    <>
      <Card>
        <Row spread wrap>
          <Text variant="heading">Backup of {formatMoment(createdAt, today)}</Text>
          <Text variant="small" color="muted">
            {formatBytes(bytes)}
          </Text>
        </Row>
        {KINDS.map((kind) => (
          <Row key={kind} accessible wrap gap="xs" style={styles.line}>
            <View style={roomy ? styles.count : styles.countAbove}>
              <Text>{describeCount(counts[kind], kind)}</Text>
            </View>
            <Changes added={plan.added[kind]} updated={plan.updated[kind]} />
          </Row>
        ))}
      </Card>
      {gaps.length > 0 && <Banner tone="warning" title="This backup has gaps" lines={gaps} />}
      {!changesJournal(plan) ? (
        <Banner tone="good" title="Nothing here is new to your journal" />
      ) : notes ? (
        <Text color="muted">{notes}</Text>
      ) : null}
      {settings && (
        <Toggle
          label="Restore settings too"
          caption={`Changes your ${describeSettings(settings.change)}`}
          value={withSettings}
          onChange={onWithSettings}
        />
      )}
    </>
  );
}

function Changes({ added, updated }: { added: number; updated: number }): ReactNode {
  return (
    <>
      {added > 0 && <Badge tone="info" label={`${formatCount(added)} to add`} />}
      {updated > 0 && <Badge tone="info" label={`${formatCount(updated)} to update`} />}
      {added + updated === 0 && <Badge tone="raised" label="No change" />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.divider },
  count: { flexGrow: 1 },
  countAbove: { width: '100%' },
}));
