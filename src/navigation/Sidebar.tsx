import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findScreen } from './screenRegistry';
import { SidebarItem } from './SidebarItem';
import { AppText } from '../components/ui/AppText';
import { Avatar } from '../components/ui/Avatar';
import { BrandGradient } from '../components/ui/BrandGradient';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Layout';
import { Logo } from '../components/ui/Logo';
import {
  getOutlineIcon,
  useOpenDestination,
  usePermittedDestinations,
  type Destination,
} from '../hooks/navigation/useDestinations';
import { useUnreadAlertCount } from '../hooks/notifications/useUnreadAlertCount';
import { useCurrentMember } from '../hooks/organisation/useOrganisation';
import { useSyncSummary } from '../hooks/sync/useSyncSummary';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { usePendingRequestCount } from '../hooks/workRequests/usePendingRequestCount';
import { spacing } from '../theme/tokens';

const DESTINATIONS: Destination[] = [
  { routeName: 'WorkOrderList', label: 'Work orders', icon: 'construct' },
  { routeName: 'AssetList', label: 'Assets', icon: 'cube' },
  { routeName: 'InspectionList', label: 'Inspections', icon: 'shield-checkmark' },
  { routeName: 'Planner', label: 'Planner', icon: 'calendar', access: 'manager' },
  { routeName: 'ScheduleList', label: 'Schedules', icon: 'repeat', access: 'manager' },
  { routeName: 'WorkRequestList', label: 'Requests', icon: 'file-tray', access: 'manager' },
  { routeName: 'Inventory', label: 'Inventory', icon: 'cog' },
  { routeName: 'Reports', label: 'Reports', icon: 'bar-chart', access: 'manager' },
  { routeName: 'Team', label: 'Team', icon: 'people', access: 'manager' },
  { routeName: 'Alerts', label: 'Alerts', icon: 'notifications' },
  { routeName: 'Scanner', label: 'Scan', icon: 'scan' },
];
const ITEM_ROUTE_NAMES = [...DESTINATIONS.map(({ routeName }) => routeName), 'PendingChanges', 'Settings'];
/** Path roots that have no item of their own and are opened from Settings. */
const SETTINGS_PATH_ROOTS = ['organisation', 'import'];

function getSectionName(routeName: string): string | undefined {
  const pathRoot = findScreen(routeName)?.path.split('/')[0];
  return pathRoot && SETTINGS_PATH_ROOTS.includes(pathRoot) ? 'settings' : pathRoot;
}

/** A screen belongs to the item whose path starts like its own, or else to the item of the screen beneath it. */
function findActiveRouteName(openRouteNames: string[]): string | undefined {
  const matches = openRouteNames.flatMap((openName) =>
    ITEM_ROUTE_NAMES.filter((name) => getSectionName(name) === getSectionName(openName)),
  );
  return matches.at(-1);
}

/** The sidebar on desktop, and the icon rail on tablets. */
export function Sidebar({ openRouteNames }: { openRouteNames: string[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const { isDesktop } = useBreakpoint();
  const member = useCurrentMember();
  const syncSummary = useSyncSummary();
  const destinations = usePermittedDestinations(DESTINATIONS);
  const openDestination = useOpenDestination();
  const badgeCounts: Record<string, number> = {
    Alerts: useUnreadAlertCount(),
    WorkRequestList: usePendingRequestCount(),
  };
  const activeRouteName = findActiveRouteName(openRouteNames);

  function renderItem(destination: Destination, leading?: ReactNode): ReactNode {
    const { routeName, label, icon } = destination;
    const isActive = routeName === activeRouteName;
    return (
      <SidebarItem
        key={routeName}
        label={label}
        isActive={isActive}
        badgeCount={badgeCounts[routeName]}
        onPress={() => openDestination(routeName)}
      >
        {leading ?? <Icon name={isActive ? icon : getOutlineIcon(destination)} size={22} color="onFill" />}
      </SidebarItem>
    );
  }

  return (
    <BrandGradient
      variant="sidebar"
      role="navigation"
      style={[
        styles.rail,
        isDesktop && styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={28} />
        {isDesktop && (
          <AppText variant="title" color="onFill">
            Tappet
          </AppText>
        )}
      </Row>
      <ScrollView showsVerticalScrollIndicator={false}>
        {destinations.map((destination) => renderItem(destination))}
      </ScrollView>
      {renderItem({ routeName: 'PendingChanges', label: syncSummary.label, icon: syncSummary.icon })}
      {renderItem(
        { routeName: 'Settings', label: member.displayName, icon: 'person' },
        <Avatar name={member.displayName} size={28} />,
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  rail: { width: 72, paddingHorizontal: spacing.md },
  sidebar: { width: 224 },
  brand: { height: 80, paddingHorizontal: 10 },
});
