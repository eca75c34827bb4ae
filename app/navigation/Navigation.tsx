import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useState, type ComponentType, type ReactNode } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { TABS, type Tab } from '@/libs/records/settings';
import { DisplayProvider, useChosenScheme } from '@/providers/display';
import { useServices } from '@/providers/services';
import { PALETTES, type Scheme } from '@/theme/colors';

import { linkingFor } from './linking';
import { FIRST_SCREENS } from './routes';
import { COVERING_SCREENS, TAB_SCREENS, type ScreenTable } from './screens';
import { ScreenScope } from './ScreenScope';
import { TabBar } from './TabBar';
import { navigationRef } from './use-open';

// On by default on phones. In a browser it takes hidden tabs out of the layout and the tab order.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator<Record<Tab, undefined>>();

const NO_HEADER = { headerShown: false };
// From iOS 26 a swipe anywhere goes back, which would take the chart's drag and the sliders'.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { enabled: false };

function themeFor(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: PALETTES[scheme].background } };
}

function screensOf(table: ScreenTable): ReactNode {
  return Object.entries(table).map(([name, load]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={load as () => ComponentType}
      layout={({ children }) => <ScreenScope>{children}</ScreenScope>}
    />
  ));
}

/** The tab that the app was started on. Changing the setting doesn't move the user. */
function useStartTab(): Tab {
  return useState(useServices().settings.get().startTab)[0];
}

function TabStack({ route }: { route: { name: Tab } }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={FIRST_SCREENS[route.name]} screenOptions={STACK_OPTIONS}>
      {screensOf(TAB_SCREENS)}
    </Stack.Navigator>
  );
}

function Tabs(): ReactNode {
  return (
    <BottomTabs.Navigator
      initialRouteName={useStartTab()}
      backBehavior="history"
      screenOptions={NO_HEADER}
      tabBar={(props) => (
        <DisplayProvider>
          <TabBar {...props} />
        </DisplayProvider>
      )}
    >
      {TABS.map((tab) => (
        <BottomTabs.Screen key={tab} name={tab} component={TabStack} />
      ))}
    </BottomTabs.Navigator>
  );
}

export function Navigation({ onReady }: { onReady: () => void }): ReactNode {
  // This only colours the ground behind a transition, so the screen in front needn't wait for it.
  const scheme = useDeferredValue(useChosenScheme());
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={themeFor(scheme)}
      linking={linkingFor(useStartTab())}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(COVERING_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
