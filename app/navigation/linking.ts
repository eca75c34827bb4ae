import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import { TABS, type Tab } from '@/libs/records/settings';

import { ADDRESSES, FIRST_SCREENS, type RouteName } from './routes';
import { COVERING_SCREENS } from './screens';

const FLAT = {
  screens: Object.fromEntries(Object.entries(ADDRESSES).map(([name, { path }]) => [name, path])),
};

/** An address names only the screen in front, whichever tab's stack that is on. */
export function linkingFor(startTab: Tab): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['gylebook://'],

    getStateFromPath(path) {
      if (/^\/?(\?|$)/.test(path)) return undefined;
      const route = getStateFromPath(path, FLAT)?.routes[0] ?? { name: 'NotFound' };
      const { tab } = ADDRESSES[route.name as RouteName];
      const covering = route.name in COVERING_SCREENS;
      const { batchId }: { batchId?: string } = route.params ?? {};

      // Puts beneath the screen those that the user would have come through.
      const stack = [
        ...[
          { name: FIRST_SCREENS[tab] },
          ...(batchId ? [{ name: 'Batch', params: { batchId } }] : []),
        ].filter(({ name }) => name !== route.name),
        ...(covering ? [] : [route]),
      ];
      const tabs = { name: 'Tabs', state: { routes: [{ name: tab, state: { routes: stack } }] } };
      return { routes: covering ? [tabs, route] : [tabs] };
    },

    getPathFromState(state) {
      const route = findFocusedRoute(state) ?? { name: 'Tabs' };
      // A navigator that has not mounted yet has no state, and will show its first screen.
      const tab = route.name === 'Tabs' ? startTab : TABS.find((name) => name === route.name);
      return getPathFromState({ routes: [tab ? { name: FIRST_SCREENS[tab] } : route] }, FLAT);
    },
  };
}
