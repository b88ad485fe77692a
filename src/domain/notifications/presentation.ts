import type { Appearance } from '../../theme/appearance';
import type { NotificationType } from '../../types/team';
import type { AccessLevel } from '../permissions';

/** `access` is the lowest level of member that receives the type. */
export const NOTIFICATION_APPEARANCES: Record<NotificationType, Appearance & { access: AccessLevel }> = {
  assigned: { label: 'Work assigned to me', tone: 'blue', icon: 'construct', access: 'member' },
  due_soon: { label: 'Work due soon', tone: 'amber', icon: 'time', access: 'member' },
  mention: { label: 'Mentions', tone: 'violet', icon: 'at', access: 'member' },
  inspection_due: { label: 'Inspections due', tone: 'green', icon: 'shield-checkmark', access: 'member' },
  inspection_failed: { label: 'Failed inspections', tone: 'red', icon: 'shield', access: 'manager' },
  problem_reported: { label: 'Reported problems', tone: 'orange', icon: 'warning', access: 'manager' },
  work_request: { label: 'Work requests', tone: 'blue', icon: 'file-tray', access: 'manager' },
  edit_limit: { label: 'Daily edit limit reached', tone: 'red', icon: 'hand-left', access: 'manager' },
  low_stock: { label: 'Low stock', tone: 'orange', icon: 'cog', access: 'manager' },
  found_stock: { label: 'Stock to count again', tone: 'green', icon: 'cog', access: 'manager' },
  erp_failure: { label: 'ERP link problems', tone: 'red', icon: 'unlink', access: 'admin' },
};
