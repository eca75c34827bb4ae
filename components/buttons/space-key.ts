import type { Role } from 'react-native';

/** A phone presses any focused control with the space bar by itself. */
export function spaceKeyProps(_role: Role, _press: () => void): object | null {
  return null;
}
