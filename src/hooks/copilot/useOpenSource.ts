import { StackActions, useNavigation } from '@react-navigation/native';

import type { Source } from '../../types/copilot';
import type { StackRoutes } from '../../types/navigation';

type Destination = { [Name in keyof StackRoutes]: [Name, StackRoutes[Name]] }[keyof StackRoutes];

function getDestination({ type, id, assetId }: Source): Destination {
  switch (type) {
    case 'work_order':
      return ['WorkOrderDetail', { id }];
    case 'asset':
      return ['AssetDetail', { id, section: 'health' }];
    case 'instructions':
    case 'safety':
      return ['AssetDetail', { id, section: type }];
    case 'document':
      return ['AssetDetail', { id: assetId ?? id, section: 'documents' }];
    case 'inspection_run':
      return ['InspectionRunDetail', { id }];
    case 'part':
      return ['PartDetail', { id }];
    case 'meter':
      return ['MeterDetail', { id }];
    case 'schedule':
      return ['ScheduleDetail', { id }];
  }
}

/** Returns a function that opens a source on top of the current screen, so that Back returns to it. */
export function useOpenSource(): (source: Source) => void {
  const navigation = useNavigation();
  return (source) => {
    const [routeName, params] = getDestination(source);
    navigation.dispatch(StackActions.push(routeName, params));
  };
}
