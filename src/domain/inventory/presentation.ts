import type { StockMovement } from './types';
import type { Appearance } from '../../theme/appearance';
import { formatNumber } from '../../utils/numbers';

export const MOVEMENT_APPEARANCES: Record<StockMovement['reason'], Appearance> = {
  received: { label: 'Received', tone: 'green', icon: 'download' },
  counted: { label: 'Counted', tone: 'blue', icon: 'calculator' },
  damaged: { label: 'Damaged', tone: 'red', icon: 'warning' },
  other: { label: 'Other', tone: 'grey', icon: 'create' },
  found: { label: 'Found', tone: 'amber', icon: 'search' },
  transfer: { label: 'Transfer', tone: 'violet', icon: 'swap-horizontal' },
  used: { label: 'Used', tone: 'orange', icon: 'construct' },
  returned: { label: 'Returned', tone: 'green', icon: 'arrow-undo' },
};

export function formatQuantity(qty: number, unit: string): string {
  return `${formatNumber(qty)} ${unit}`;
}

export function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;
}

export function describeMovement(movement: StockMovement, getName: (id: string) => string): string {
  const { reason, delta, transferSiteId, workOrderNumber } = movement;
  const { label } = MOVEMENT_APPEARANCES[reason];
  if (transferSiteId) return `${label} ${delta < 0 ? 'to' : 'from'} ${getName(transferSiteId)}`;
  if (workOrderNumber) return `${label} ${reason === 'returned' ? 'from' : 'for'} #${workOrderNumber}`;
  return reason === 'other' ? 'Adjusted' : label;
}
