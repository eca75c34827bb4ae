import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

import { TAB_ROLE } from './tab-role';

interface Props<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; count: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs with counters over a list. They scroll sideways when they don't fit. */
export function UnderlineTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map((tab) => {
            const selected = tab.value === value;
            const ink = selected ? 'primary' : 'muted';
            return (
              <Touchable
                key={tab.value}
                role={TAB_ROLE}
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text variant="bodyStrong" color={ink}>
                  {tab.label} <Text color={ink}>{tab.count}</Text>
                </Text>
                {selected && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: { justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  underline: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
