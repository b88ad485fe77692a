import type { Appearance } from '../../theme/appearance';
import type { Priority, WorkOrder, WorkOrderStatus } from '../../types/api';

export const PRIORITY_APPEARANCES: Record<Priority, Appearance> = {
  urgent: { label: 'Urgent', tone: 'red', icon: 'flame' },
  high: { label: 'High', tone: 'orange', icon: 'arrow-up' },
  medium: { label: 'Medium', tone: 'grey', icon: 'remove' },
  low: { label: 'Low', tone: 'grey', icon: 'arrow-down' },
};

export const STATUS_APPEARANCES: Record<WorkOrderStatus, Appearance> = {
  open: { label: 'Open', tone: 'blue', icon: 'ellipse-outline' },
  in_progress: { label: 'In progress', tone: 'violet', icon: 'play' },
  on_hold: { label: 'On hold', tone: 'amber', icon: 'pause' },
  done: { label: 'Done', tone: 'green', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'grey', icon: 'close' },
};

export const TYPE_APPEARANCES: Record<WorkOrder['type'], Appearance> = {
  corrective: { label: 'Corrective', tone: 'orange', icon: 'construct' },
  preventive: { label: 'Preventive', tone: 'blue', icon: 'repeat' },
  other: { label: 'Other', tone: 'grey', icon: 'clipboard' },
};

export function formatWorkOrderNumber({ number }: Pick<WorkOrder, 'number'>): string {
  return number > 0 ? `#${number}` : 'New';
}
