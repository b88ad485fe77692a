import type { ReactNode } from 'react';

import { useTheme } from '../../context/theme';

/** A Pressable is always focusable, so the modal's focus trap would focus it. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return <div onClick={onPress} style={{ flex: 1, backgroundColor: useTheme().colors.backdrop }} />;
}
