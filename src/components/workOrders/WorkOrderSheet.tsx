import type { ReactNode } from 'react';

import { CancelSheet } from './CancelSheet';
import { CommentSheet } from './CommentSheet';
import { CompletionSheet } from './CompletionSheet';
import { PauseSheet } from './PauseSheet';
import type { WorkOrder } from '../../types/api';
import { AddPartSheet } from '../inventory/AddPartSheet';
import { StockShortfallSheet } from '../inventory/StockShortfallSheet';

const SHEETS = {
  cancel: CancelSheet,
  comment: CommentSheet,
  completion: CompletionSheet,
  part: AddPartSheet,
  pause: PauseSheet,
};

export type SheetName = keyof typeof SHEETS | 'shortfall';

type Props = { name: SheetName; workOrder: WorkOrder; onOpenSheet(name: SheetName): void; onClose(): void };

export function WorkOrderSheet({ name, onOpenSheet, ...sheetProps }: Props): ReactNode {
  if (name === 'shortfall')
    return <StockShortfallSheet {...sheetProps} onResolved={() => onOpenSheet('completion')} />;
  const SheetComponent = SHEETS[name];
  return <SheetComponent {...sheetProps} />;
}
