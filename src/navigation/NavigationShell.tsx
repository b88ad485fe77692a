import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findScreen } from './screenRegistry';
import { Sidebar } from './Sidebar';
import { NotificationBanner } from '../components/notifications/NotificationBanner';
import { Column, Row } from '../components/ui/Layout';
import { SelectedRecordContext } from '../context/selectedRecord';
import { createStylesHook } from '../context/theme';
import { hasAccessLevel } from '../domain/permissions';
import { useCurrentMember } from '../hooks/organisation/useOrganisation';
import { useBreakpoint } from '../hooks/useBreakpoint';

type Props = { state: NavigationState; children: ReactNode };

/** On wide screens, puts the sidebar and the current section's list beside the navigator. */
export function NavigationShell({ state, children }: Props): ReactNode {
  const styles = useStyles();
  const member = useCurrentMember();
  const insets = useSafeAreaInsets();
  const { isPhone, isDesktop } = useBreakpoint();
  const routeNames = state.routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'WorkOrderList') : route.name,
  );
  const screen = findScreen(routeNames[state.index] ?? '');
  const { access = 'member' } = screen ?? {};
  const isPermitted = access !== 'signedOut' && hasAccessLevel(member, access);
  const params: { id?: string } | undefined = state.routes[state.index]?.params;

  return (
    <Row grow align="stretch" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {!isPhone && <Sidebar openRouteNames={routeNames} />}
      <Row grow align="stretch" role="main" tabIndex={-1} style={styles.main}>
        {!isPhone && isPermitted && screen?.listPane && (
          <View style={[styles.listPane, isDesktop && styles.desktopListPane]}>
            <SelectedRecordContext value={params?.id}>
              <screen.listPane.component />
            </SelectedRecordContext>
          </View>
        )}
        <Column grow>{children}</Column>
        <NotificationBanner isAlertListOpen={routeNames[state.index] === 'Alerts'} />
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  main: { outlineWidth: 0, outlineStyle: 'solid' },
  listPane: {
    width: 330,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  desktopListPane: { width: 410 },
}));
