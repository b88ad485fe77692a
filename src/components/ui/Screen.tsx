import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Layout';
import { RevealScrollView } from './RevealScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useColumnStyle } from './useColumnStyle';
import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';

export type ScreenProps = ScreenHeaderProps & {
  /** Fixed under the header, for tabs or filters. */
  toolbar?: ReactNode;
  /** Fixed above the keyboard and the home indicator, for the main actions. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Centres the content in a column of reading width. */
  isNarrow?: boolean;
  children: ReactNode;
};

/** The frame of every screen that is not a tab. */
export function Screen({
  toolbar,
  footer,
  isScrollable = true,
  isNarrow,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useBreakpoint().isPhone ? spacing.lg : spacing.xl;
  const columnStyle = useColumnStyle({ isNarrow });
  const paddingBottom = gutter + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {toolbar}
      {isScrollable ? (
        <RevealScrollView contentContainerStyle={[styles.content, columnStyle, { paddingBottom }]}>
          {children}
        </RevealScrollView>
      ) : (
        <Column grow>{children}</Column>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <Column gap="sm" style={columnStyle}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingTop: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
