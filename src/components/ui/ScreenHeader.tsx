import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';

const MAX_LARGE_TITLE_LENGTH = 50;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  headerActions?: ReactNode;
  /** Hides the back button on wide screens, where the sidebar or a list pane leads to this screen. */
  isTopLevel?: boolean;
};

export function ScreenHeader({ title, subtitle, headerActions, isTopLevel }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isPhone, isDesktop } = useBreakpoint();
  const hasBackButton = isPhone || !isTopLevel;
  const verticalPadding = isPhone ? spacing.sm : spacing.lg;
  return (
    <Row
      gap="xs"
      style={[
        styles.header,
        !hasBackButton && styles.indented,
        !isPhone && styles.wide,
        { paddingTop: insets.top + verticalPadding, paddingBottom: verticalPadding },
      ]}
    >
      {hasBackButton && (
        <IconButton icon="chevron-back" label="Back" color="primary" onPress={navigation.goBack} />
      )}
      <Column grow gap={isDesktop ? 'xs' : undefined}>
        <AppText
          variant={isDesktop && title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={isDesktop ? undefined : 2}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      <Row gap={isPhone ? undefined : 'sm'}>{headerActions}</Row>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  indented: { paddingLeft: spacing.xl },
  wide: { minHeight: 83, paddingRight: spacing.xl },
}));
