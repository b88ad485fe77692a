import { useMemo, useState, type ReactNode } from 'react';

import { useConfirmation, type Confirmation } from '../../context/confirmation';
import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { useRecordMap, useRecordsWithHistory } from '../../hooks/records/useRecords';
import type { WorkOrder } from '../../types/api';
import { Button } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace what you typed?',
  message: 'The work order you choose replaces the title, description, estimate and checklist.',
  confirmLabel: 'Choose one',
  cancelLabel: 'Keep editing',
};

type Props = { hasUnsavedInput: boolean; onPick(workOrder: WorkOrder): void };

/** Picks an earlier work order to copy into the form. */
export function SourceWorkOrderButton({ hasUnsavedInput, onPick }: Props): ReactNode {
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);

  async function openSheet(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(REPLACE_CONFIRMATION))) setIsOpen(true);
  }

  return (
    <>
      <Button variant="secondary" icon="copy-outline" label="Start from an earlier one" onPress={openSheet} />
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
