import { getErrorMessage } from './errorMessages';
import type { IconName } from '../theme/appearance';
import type { ErrorBody } from '../types/api';

export type ConflictDescription = { title: string; advice: string; icon: IconName };

const STATUS_DESCRIPTIONS: Record<string, { title: string; advice?: string }> = {
  done: { title: 'Someone else completed this work order' },
  cancelled: { title: 'This work order was cancelled' },
  on_hold: { title: 'Someone paused this work order', advice: 'Resume it, then try again.' },
  open: { title: 'This work order is not started', advice: 'Start it, then try again.' },
};

/** Payload fields, at any depth, that hold text which the user typed. */
const TYPED_TEXT_FIELDS = new Set([
  'title',
  'description',
  'text',
  'completionNotes',
  'comment',
  'note',
  'instructions',
  'safety',
]);

export function describeConflict(error: ErrorBody): ConflictDescription {
  const title = getErrorMessage(error);
  switch (error.code) {
    case 'edit_limit_reached':
      return {
        title,
        icon: 'hand-left',
        advice: 'Your manager has been told. Try again after midnight, or once the limit is raised.',
      };
    case 'insufficient_stock':
      return {
        title: 'Not enough stock',
        icon: 'cog',
        advice: 'Adjust stock first. What you entered is kept.',
      };
    case 'invalid_transition':
      return {
        title,
        icon: 'git-compare',
        advice: 'That happened before your change arrived. What you entered is kept here.',
        ...STATUS_DESCRIPTIONS[error.fields?.status ?? ''],
      };
    case 'mandatory_item_incomplete':
      return {
        title,
        icon: 'checkbox',
        advice: `Tick “${Object.values(error.fields ?? {}).join('”, “')}”, then try again.`,
      };
    case 'not_found':
      return { title, icon: 'trash', advice: 'What you entered is kept here until you discard it.' };
    default:
      return { title, icon: 'alert-circle', advice: 'What you entered is kept here until you discard it.' };
  }
}

export function listTypedTexts(payload: unknown): string[] {
  if (typeof payload !== 'object' || payload === null) return [];
  return Object.entries(payload).flatMap(([field, value]) => {
    if (typeof value !== 'string') return listTypedTexts(value);
    return value !== '' && TYPED_TEXT_FIELDS.has(field) ? value : [];
  });
}
