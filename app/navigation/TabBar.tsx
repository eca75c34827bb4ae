import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { TAB_ROLE } from '@/components/controls/tab-role';
import { useTightBars } from '@/components/layout/use-room';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { TABS, type Tab } from '@/libs/records/settings';
import { rest } from '@/libs/state/rest';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE } from '@/theme/space';

import { FIRST_SCREENS } from './routes';

const ICONS: Record<Tab, IconName> = {
  styles: 'glass-mug-variant',
  ingredients: 'hops',
  calculators: 'calculator-variant-outline',
  batches: 'notebook-outline',
  settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  useEffect(() => void mountInTurn(navigation), [navigation]);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabItem
            key={key}
            routeKey={key}
            tab={name as Tab}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

/** Mounts the tabs behind the first, so that even the first switch to each is quick. */
async function mountInTurn(navigation: BottomTabBarProps['navigation']): Promise<void> {
  for (const tab of TABS) {
    await rest();
    const { routes, index } = navigation.getState();
    if (routes[index]?.name !== tab) navigation.preload(tab);
  }
}

interface ItemProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  tab: Tab;
  selected: boolean;
}

function TabItem({ routeKey, tab, selected, navigation }: ItemProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'muted';

  function press(): void {
    // On the tab in front, its stack answers this by going back to the top.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(tab);
  }

  return (
    <Touchable role={TAB_ROLE} aria-selected={selected} onPress={press} style={styles.tab}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={ICONS[tab]} size={22} color={ink} />
      </View>
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, useTightBars() && styles.smallLabel]}
      >
        {FIRST_SCREENS[tab]}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.column },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primaryTint },
  label: { fontSize: 11, letterSpacing: -0.1 },
  smallLabel: { fontSize: 10 },
}));
