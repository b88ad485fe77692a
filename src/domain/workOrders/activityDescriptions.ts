import { PRIORITY_APPEARANCES, TYPE_APPEARANCES } from './presentation';
import type { Appearance } from '../../theme/appearance';
import type { ActivityEntry, Priority, Schemas, WorkOrder } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';

type FieldChange = Schemas['FieldChange'];

/** `getName` resolves the id of a member, a site or an asset. */
export type ActivityLookups = { timezone: string; getName(id: string): string };

export const ACTIVITY_APPEARANCES: Record<ActivityEntry['kind'], Appearance> = {
  created: { label: 'Created', tone: 'blue', icon: 'add' },
  updated: { label: 'Edited', tone: 'grey', icon: 'create' },
  started: { label: 'Started work', tone: 'violet', icon: 'play' },
  joined: { label: 'Joined the work', tone: 'violet', icon: 'person-add' },
  paused: { label: 'Paused', tone: 'amber', icon: 'pause' },
  resumed: { label: 'Resumed work', tone: 'violet', icon: 'play' },
  completed: { label: 'Completed and signed', tone: 'green', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled the work', tone: 'grey', icon: 'close' },
  reopened: { label: 'Reopened', tone: 'blue', icon: 'refresh' },
  item_added: { label: 'Added a step', tone: 'grey', icon: 'add' },
  item_updated: { label: 'Edited a step', tone: 'grey', icon: 'create' },
  item_removed: { label: 'Removed a step', tone: 'grey', icon: 'remove' },
  item_checked: { label: 'Ticked a step', tone: 'grey', icon: 'checkmark' },
  item_unchecked: { label: 'Unticked a step', tone: 'grey', icon: 'square-outline' },
  commented: { label: 'Commented', tone: 'blue', icon: 'chatbubble' },
  photo_added: { label: 'Added a photo', tone: 'blue', icon: 'camera' },
  photo_removed: { label: 'Deleted a photo', tone: 'grey', icon: 'trash' },
  voice_added: { label: 'Added a voice note', tone: 'blue', icon: 'mic' },
  voice_removed: { label: 'Deleted a voice note', tone: 'grey', icon: 'trash' },
  time_added: { label: 'Added time', tone: 'grey', icon: 'time' },
  time_corrected: { label: 'Corrected time', tone: 'grey', icon: 'time' },
  part_added: { label: 'Added a part', tone: 'grey', icon: 'cog' },
  part_updated: { label: 'Changed a part', tone: 'grey', icon: 'cog' },
  part_removed: { label: 'Removed a part', tone: 'grey', icon: 'cog' },
};

const FIELD_LABELS: Record<string, string> = {
  title: 'Title',
  description: 'Description',
  type: 'Type',
  priority: 'Priority',
  siteId: 'Site',
  assetId: 'Asset',
  assigneeIds: 'Assigned to',
  dueAt: 'Due',
  estimatedMinutes: 'Estimated time',
  text: 'Text',
  mandatory: 'Required',
  order: 'Position',
};

function formatFieldValue(
  field: string,
  value: FieldChange['value'],
  { timezone, getName }: ActivityLookups,
): string {
  if (value === null || value === '') return 'none';
  if (Array.isArray(value)) return value.map(getName).join(', ') || 'nobody';
  switch (field) {
    case 'priority':
      return PRIORITY_APPEARANCES[value as Priority].label;
    case 'type':
      return TYPE_APPEARANCES[value as WorkOrder['type']].label;
    case 'siteId':
    case 'assetId':
      return getName(String(value));
    case 'dueAt':
      return formatInstant(String(value), 'dateTime', timezone);
    case 'estimatedMinutes':
      return formatMinutes(Number(value));
    case 'mandatory':
      return value ? 'yes' : 'no';
    case 'order':
      return String(Number(value) + 1);
    default:
      return String(value);
  }
}

function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? field;
}

function describeFieldChange(
  { field, previousValue, value, isSuperseded }: FieldChange,
  lookups: ActivityLookups,
): string {
  const valueText = formatFieldValue(field, value, lookups);
  if (isSuperseded) return `${getFieldLabel(field)}: ${valueText} (a later edit was kept instead)`;
  return `${getFieldLabel(field)}: ${formatFieldValue(field, previousValue, lookups)} → ${valueText}`;
}

function describeTimeChange(
  { memberId, minutes, previousMinutes }: ActivityEntry['details'],
  { getName }: ActivityLookups,
): string | null {
  const durations = [previousMinutes, minutes].filter((value) => typeof value === 'number');
  return memberId ? `${getName(memberId)}: ${durations.map(formatMinutes).join(' → ')}` : null;
}

/** Lists the lines under an activity entry's label. */
export function listActivityDetails({ details }: ActivityEntry, lookups: ActivityLookups): string[] {
  const lines = [
    details.text,
    ...(details.changes ?? []).map((change) => describeFieldChange(change, lookups)),
    details.isSuperseded ? 'A later change to this step was kept instead' : null,
    describeTimeChange(details, lookups),
    details.downtimeMinutes ? `Downtime: ${formatMinutes(details.downtimeMinutes)}` : null,
    details.signature ? `Signed by ${details.signature.signerName}` : null,
  ];
  return lines.flatMap((line) => line || []);
}
