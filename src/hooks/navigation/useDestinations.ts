import { CommonActions, useNavigation } from '@react-navigation/native';

import { hasAccessLevel, type AccessLevel } from '../../domain/permissions';
import type { IconName } from '../../theme/appearance';
import { isTabName, type RouteName } from '../../types/navigation';
import { useCurrentMember } from '../organisation/useOrganisation';

export type Destination = { routeName: RouteName; label: string; icon: IconName; access?: AccessLevel };

export function getOutlineIcon({ icon }: Destination): IconName {
  return `${icon}-outline` as IconName;
}

export function usePermittedDestinations<Item extends Destination>(destinations: Item[]): Item[] {
  const member = useCurrentMember();
  return destinations.filter(({ access = 'member' }) => hasAccessLevel(member, access));
}

/** Returns a function that opens a destination, returning to it if it is already in the stack. */
export function useOpenDestination(): (routeName: RouteName) => void {
  const navigation = useNavigation();
  return (routeName) => {
    const [name, params] = isTabName(routeName) ? ['Tabs', { screen: routeName }] : [routeName];
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  };
}
