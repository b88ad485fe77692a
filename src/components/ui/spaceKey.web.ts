import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web activates only buttons with Space, but checkboxes, switches and tabs need it too. */
export function getSpaceKeyProps(role: Role, onPress: (() => void) | undefined): object {
  if (!onPress || role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
