import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../context/theme';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { radius, spacing, TOUCH_TARGET } from '../theme/tokens';

type Props = { label: string; isActive: boolean; badgeCount?: number; onPress(): void; children: ReactNode };

export function SidebarItem({ label, isActive, badgeCount = 0, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useBreakpoint();
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}
    >
      <View style={styles.icon}>{children}</View>
      {isDesktop && (
        <AppText grow variant="label" color="onFill">
          {label}
        </AppText>
      )}
      <View style={!isDesktop && styles.railBadge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.onFillOverlay },
  icon: { width: 28, alignItems: 'center' },
  railBadge: { position: 'absolute', top: 2, right: 2 },
}));
