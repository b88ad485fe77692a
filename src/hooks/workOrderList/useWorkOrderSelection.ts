import { useCallback, useState } from 'react';

import { isSection, type ListRow } from '../../domain/workOrderList/listRows';
import type { WorkOrder } from '../../types/api';
import { toggleItem } from '../../utils/arrays';

type WorkOrderSelection = {
  /** Null unless the list is in selection mode. */
  checkedIds: ReadonlySet<string> | null;
  /** Only those that are in `rows`, so a bulk action never changes work that a filter hides. */
  checkedWorkOrders: WorkOrder[];
  startSelecting(): void;
  stopSelecting(): void;
  selectAll(): void;
  toggleId(id: string): void;
};

export function useWorkOrderSelection(rows: ListRow[]): WorkOrderSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const startSelecting = useCallback(() => setCheckedIds(new Set()), []);
  const listWorkOrders = (): WorkOrder[] => rows.filter(isSection).flatMap((section) => section.workOrders);
  return {
    checkedIds,
    checkedWorkOrders: checkedIds ? listWorkOrders().filter(({ id }) => checkedIds.has(id)) : [],
    startSelecting,
    stopSelecting: () => setCheckedIds(null),
    selectAll: () => setCheckedIds(new Set(listWorkOrders().map(({ id }) => id))),
    toggleId: (id) => setCheckedIds(new Set(toggleItem([...(checkedIds ?? [])], id))),
  };
}
