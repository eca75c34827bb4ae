import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web presses only buttons with the space bar, not switches, radios or tabs. */
export function spaceKeyProps(role: Role, press: () => void): object | null {
  if (role === 'button' || role === 'link') return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
