import type { Appearance } from '../../theme/appearance';
import type { Schemas } from '../../types/api';
import { MAX_NAME_LENGTH } from '../validation';

export type WorkRequest = Schemas['WorkRequestRecord'];

export const REQUEST_STATUS_APPEARANCES: Record<WorkRequest['status'], Appearance> = {
  pending: { label: 'Waiting', tone: 'amber', icon: 'time' },
  approved: { label: 'Approved', tone: 'green', icon: 'checkmark-circle' },
  declined: { label: 'Declined', tone: 'grey', icon: 'close-circle' },
};

/** Returns the first sentence of the description, short enough for a work order's title. */
export function suggestTitle({ description }: WorkRequest): string {
  const [firstSentence] = description.split(/\n|[.!?](?:\s|$)/);
  return [...(firstSentence || description)].slice(0, MAX_NAME_LENGTH).join('').trim();
}
