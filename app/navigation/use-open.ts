import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
} from '@react-navigation/native';

import type { RouteName, Routes } from './routes';

type Open = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
) => void;

export const navigationRef = createNavigationContainerRef();

/** Opens a screen over this one. A double tap opens it once. */
export function useOpen(): Open {
  const navigation = useNavigation();
  return (name, ...[params]) => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}

/**
 * Opens a screen over whichever is in front, for a form that has just closed itself. It waits a
 * tick, or a browser would take the two moves for one and lose an entry of its history.
 */
export const openInFront: Open = (name, ...[params]) =>
  void setTimeout(() => navigationRef.dispatch(StackActions.push(name, params)));
