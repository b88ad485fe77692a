import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/ui/AppText';
import { BrandGradient } from '../components/ui/BrandGradient';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Layout';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../context/theme';
import { getOutlineIcon, useOpenDestination, type Destination } from '../hooks/navigation/useDestinations';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { radius, spacing } from '../theme/tokens';

const DESTINATIONS: Destination[] = [
  { routeName: 'WorkOrderList', label: 'Work', icon: 'construct' },
  { routeName: 'AssetList', label: 'Assets', icon: 'cube' },
  { routeName: 'Scanner', label: 'Scan', icon: 'scan' },
  { routeName: 'InspectionList', label: 'Inspect', icon: 'shield-checkmark' },
  { routeName: 'More', label: 'More', icon: 'grid' },
];

export function BottomTabBar({ activeRouteName }: { activeRouteName: string | undefined }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openDestination = useOpenDestination();
  const { isPhone } = useBreakpoint();
  if (!isPhone) return null;

  function renderTab(destination: Destination): ReactNode {
    const { routeName, label, icon } = destination;
    const isActive = routeName === activeRouteName;
    const color = isActive ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        label={label}
        aria-selected={isActive}
        onPress={() => openDestination(routeName)}
        style={styles.tab}
      >
        {routeName === 'Scanner' ? (
          <BrandGradient style={styles.scanButton}>
            <Icon name={icon} size={28} color="onFill" />
          </BrandGradient>
        ) : (
          <Icon name={isActive ? icon : getOutlineIcon(destination)} size={24} color={color} />
        )}
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {DESTINATIONS.map(renderTab)}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: spacing.sm,
    overflow: 'visible',
  },
  label: { flexShrink: 0 },
  scanButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
