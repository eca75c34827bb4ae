import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { BatchLog } from '@/libs/records/batch-log';
import { SPACE } from '@/theme/space';

import { Trend } from './Trend';

export function ChartCard({ log }: { log: BatchLog }): ReactNode {
  if (log.readings.length >= 2) return <Trend log={log} />;
  return (
    <Card style={styles.empty}>
      <Icon name="chart-bell-curve-cumulative" size={40} color="fieldEdge" />
      <Text color="muted" centred>
        Add at least two readings to see a trend
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', paddingVertical: SPACE.xl } });
