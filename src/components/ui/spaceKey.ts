import type { Role } from 'react-native';

/** iOS and Android activate every focused control with Space by themselves. */
export function getSpaceKeyProps(_role: Role, _onPress: (() => void) | undefined): object {
  return {};
}
