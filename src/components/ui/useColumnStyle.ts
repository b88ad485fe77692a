import type { ViewStyle } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';

const NARROW_STYLE: ViewStyle = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** Returns the side padding of a screen's content. `isNarrow` also centres it in a column of reading width. */
export function useColumnStyle({ isNarrow = false } = {}): ViewStyle {
  const { isPhone } = useBreakpoint();
  if (isPhone) return { paddingHorizontal: spacing.lg };
  return { paddingHorizontal: spacing.xl, ...(isNarrow && NARROW_STYLE) };
}
