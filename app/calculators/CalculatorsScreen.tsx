import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { UnitPill } from '@/components/units/UnitPill';
import { CALCULATOR_GROUPS } from '@/libs/calculators/all';
import { SPACE } from '@/theme/space';

import { CalculatorCard } from './CalculatorCard';

const GROUPS = Object.entries(CALCULATOR_GROUPS).map(([id, calculators]) => ({ id, calculators }));
const GROUPS_IN_VIEW = 2;

export function CalculatorsScreen(): ReactNode {
  return (
    <Screen
      header={
        <Header title="Calculators">
          <UnitPill />
        </Header>
      }
    >
      <List
        data={GROUPS}
        renderItem={({ item, index }) =>
          index < GROUPS_IN_VIEW ? (
            <Group {...item} />
          ) : (
            <AfterFirstPaint>
              <Group {...item} />
            </AfterFirstPaint>
          )
        }
      />
    </Screen>
  );
}

function Group({ id, calculators }: (typeof GROUPS)[number]): ReactNode {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text role="heading" aria-level={2} variant="smallStrong" color="muted">
        {id}
      </Text>
      <Columns fillLastLine={false}>
        {calculators.map((calculator) => (
          <CalculatorCard key={calculator.id} calculator={calculator} />
        ))}
      </Columns>
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
