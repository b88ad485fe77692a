import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SafetyNotice } from './SafetyNotice';
import { isClosed } from '../../domain/workOrders/transitions';
import { useRecord } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';

/** The safety text of a work order's asset, in full until work starts. */
export function WorkOrderSafetyNotice({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', workOrder.assetId);
  if (!asset || isClosed(workOrder)) return null;
  return (
    <SafetyNotice
      asset={asset}
      numberOfLines={workOrder.status === 'in_progress' ? 2 : undefined}
      onPress={() => navigation.navigate('AssetDetail', { id: asset.id, section: 'safety' })}
    />
  );
}
