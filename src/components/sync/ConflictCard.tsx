import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConflictActions } from './ConflictActions';
import { KeptText } from './KeptText';
import { KeptTime } from './KeptTime';
import { useSyncClient } from '../../context/services';
import { describeConflict, listTypedTexts } from '../../domain/conflictDescriptions';
import { getMutationTarget } from '../../domain/mutations';
import { isClosed } from '../../domain/workOrders/transitions';
import { useStockShortfalls } from '../../hooks/inventory/useStockShortfalls';
import { useRecordLookup } from '../../hooks/records/useRecords';
import { useAction } from '../../hooks/useAction';
import { listMutationIds, type ConflictGroup } from '../../store/conflictGroups';
import type { CollectionName, WorkOrder } from '../../types/api';
import { StockShortfallSheet } from '../inventory/StockShortfallSheet';
import { RejectedAttachment } from '../media/RejectedAttachment';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

const DETAIL_ROUTES: Partial<Record<CollectionName, 'WorkOrderDetail' | 'AssetDetail' | 'PartDetail'>> = {
  workOrders: 'WorkOrderDetail',
  assets: 'AssetDetail',
  parts: 'PartDetail',
};

export function ConflictCard({ group }: { group: ConflictGroup }): ReactNode {
  const navigation = useNavigation();
  const { replica } = useSyncClient();
  const [{ error, mutation: firstMutation }] = group;
  const { title, advice, icon } = describeConflict(error);
  const { collection, id } = getMutationTarget(firstMutation);
  const { record } = useRecordLookup(collection, id);
  const workOrder = useRecordLookup('workOrders', collection === 'workOrders' ? id : null).record;
  const detailRoute = record && DETAIL_ROUTES[collection];
  const typedText = [...new Set(group.flatMap(({ mutation }) => listTypedTexts(mutation.payload)))].join(
    '\n\n',
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="red" size={40} />
        <AppText grow variant="bodyStrong">
          {title}
        </AppText>
        {detailRoute && (
          <IconButton
            icon="chevron-forward"
            label="Open the record"
            onPress={() => navigation.navigate(detailRoute, { id })}
          />
        )}
      </Row>
      <Column gap="xs">
        {group.map(({ mutation, description }) => (
          <AppText key={mutation.id} variant="label">
            {description}
          </AppText>
        ))}
        <AppText variant="small" color="textSecondary">
          {advice}
        </AppText>
      </Column>
      {typedText !== '' && <KeptText text={typedText} workOrder={workOrder} />}
      {workOrder && isClosed(workOrder) && (
        <KeptTime workOrder={workOrder} mutations={group.map(({ mutation }) => mutation)} />
      )}
      {group.map(
        ({ mutation }) =>
          mutation.type === 'attachment.add' && (
            <RejectedAttachment
              key={mutation.id}
              attachment={mutation.payload}
              onAttached={() => replica.discardConflicts([mutation.id])}
            />
          ),
      )}
      {workOrder && error.code === 'insufficient_stock' && (
        <StockResolution workOrder={workOrder} group={group} />
      )}
      <ConflictActions conflicts={group} />
    </Card>
  );
}

function StockResolution({ workOrder, group }: { workOrder: WorkOrder; group: ConflictGroup }): ReactNode {
  const client = useSyncClient();
  const shortfalls = useStockShortfalls(workOrder);
  const [isOpen, setIsOpen] = useState(false);
  const retry = useAction(async () => {
    setIsOpen(false);
    await client.retryConflicts(listMutationIds(group));
  });
  return (
    <>
      {shortfalls.map(({ description }) => (
        <AppText key={description} variant="small" tone="red">
          {description}
        </AppText>
      ))}
      {shortfalls.length > 0 && <Button label="Adjust stock" onPress={() => setIsOpen(true)} />}
      {isOpen && (
        <StockShortfallSheet
          workOrder={workOrder}
          onClose={() => setIsOpen(false)}
          onResolved={retry.runAction}
        />
      )}
    </>
  );
}
