import type { Finding, InspectionItem, Outcome } from './types';
import type { Appearance } from '../../theme/appearance';
import { formatCount } from '../../utils/text';
import { formatLimits, formatMeasurement } from '../measurements';

export const OUTCOME_APPEARANCES: Record<Outcome, Appearance> = {
  pass: { label: 'Passed', tone: 'green', icon: 'checkmark-circle' },
  fail: { label: 'Failed', tone: 'red', icon: 'close-circle' },
  missed: { label: 'Missed', tone: 'amber', icon: 'alert-circle' },
  voided: { label: 'Voided', tone: 'grey', icon: 'ban' },
};

export const ITEM_TYPE_APPEARANCES: Record<InspectionItem['type'], Appearance> = {
  pass_fail: { label: 'Pass or fail', tone: 'green', icon: 'checkmark-circle' },
  number: { label: 'Number', tone: 'blue', icon: 'speedometer' },
  text: { label: 'Text', tone: 'blue', icon: 'document-text' },
  photo: { label: 'Photo', tone: 'blue', icon: 'camera' },
};

export function formatInterval(intervalDays: number | null): string {
  if (intervalDays === null) return 'When needed';
  if (intervalDays === 1) return 'Every day';
  return intervalDays === 7 ? 'Every week' : `Every ${intervalDays} days`;
}

export function formatAnswer({ item, result: { value, photoIds } }: Finding): string {
  if (typeof value === 'boolean') return value ? 'Pass' : 'Fail';
  if (typeof value === 'string') return value;
  if (value === null) return formatCount(photoIds.length, 'photo');
  const limits = formatLimits(item);
  return formatMeasurement(value, item.unit) + (limits ? ` (allowed: ${limits})` : '');
}

export function getFindingAppearance({ item, result }: Finding): Appearance {
  if (item.type === 'text' || item.type === 'photo') return ITEM_TYPE_APPEARANCES[item.type];
  return OUTCOME_APPEARANCES[result.isFailed ? 'fail' : 'pass'];
}

export function formatFailureCount(failureCount: number, itemCount: number): string {
  const itemText = formatCount(itemCount, 'item');
  return failureCount > 0 ? `${failureCount} of ${itemText} failed` : `${itemText} checked, none failed`;
}
