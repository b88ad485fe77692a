import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useTheme } from '../../context/theme';

export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  const backgroundColor = useTheme().colors.backdrop;
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={{ flex: 1, backgroundColor }} />;
}
