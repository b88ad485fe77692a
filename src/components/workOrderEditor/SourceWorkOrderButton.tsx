import { useMemo, useState, type ReactNode } from 'react';

import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { useRecordMap, useRecordsWithHistory } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';
import { Button } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';

/** Picks an earlier work order to copy into the form. */
export function SourceWorkOrderButton({ onPick }: { onPick(workOrder: WorkOrder): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Start from an earlier one"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SourceSheet onPick={onPick} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SourceSheet({
  onPick,
  onClose,
}: {
  onPick(workOrder: WorkOrder): void;
  onClose(): void;
}): ReactNode {
  const { records, isLoading } = useRecordsWithHistory('workOrders');
  const assets = useRecordMap('assets');
  const options = useMemo(
    () =>
      [...records]
        .sort((left, right) => right.number - left.number)
        .map((workOrder) => ({
          value: workOrder.id,
          label: workOrder.title,
          description: [formatWorkOrderNumber(workOrder), assets.get(workOrder.assetId ?? '')?.name]
            .filter(Boolean)
            .join(' · '),
        })),
    [records, assets],
  );
  return (
    <OptionSheet
      title="Start from"
      options={options}
      selectedValues={[]}
      emptyMessage={isLoading ? 'Loading…' : 'There are no earlier work orders'}
      onChange={(ids) => records.filter(({ id }) => ids.includes(id)).forEach(onPick)}
      onClose={onClose}
    />
  );
}
