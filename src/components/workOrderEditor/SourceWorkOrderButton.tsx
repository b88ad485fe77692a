import { useMemo, useState, type ReactNode } from 'react';

import { useConfirmation, type Confirmation } from '../../context/confirmation';
import { createWorkOrderMatcher, NO_FILTERS } from '../../domain/workOrderList/listFilters';
import { formatWorkOrderNumber } from '../../domain/workOrders/presentation';
import { isClosed } from '../../domain/workOrders/transitions';
import { useRecordMap, useRecords } from '../../hooks/records/useRecords';
import { useClosedWorkOrders } from '../../hooks/workOrderList/useClosedWorkOrders';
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
  const [filters, setFilters] = useState(NO_FILTERS);
  const assets = useRecordMap('assets');
  const activeRecords = useRecords('workOrders');
  const { records: closedWork, isLoading, loadMore } = useClosedWorkOrders(filters);
  const openWork = useMemo(
    () =>
      activeRecords
        .filter((workOrder) => !isClosed(workOrder))
        .sort((left, right) => right.number - left.number),
    [activeRecords],
  );
  const records = useMemo(
    () => [...openWork.filter(createWorkOrderMatcher(filters, assets)), ...closedWork],
    [openWork, filters, assets, closedWork],
  );
  const options = useMemo(
    () =>
      records.map((workOrder) => ({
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
      emptyMessage="There are no earlier work orders"
      paging={{
        query: filters.query,
        onChangeQuery: (query) => setFilters({ ...NO_FILTERS, query }),
        isLoading,
        loadMore,
      }}
      onChange={(ids) => records.filter(({ id }) => ids.includes(id)).forEach(onPick)}
      onClose={onClose}
    />
  );
}
