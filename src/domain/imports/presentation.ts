import type { ImportKind, ImportStatus } from './types';
import type { Appearance } from '../../theme/appearance';

export const IMPORT_KIND_APPEARANCES: Record<ImportKind, Appearance & { description: string }> = {
  assets: { label: 'Assets', description: 'Machines, with codes and parents', icon: 'cube', tone: 'blue' },
  parts: { label: 'Parts', description: 'With stock on hand and costs', icon: 'cog', tone: 'orange' },
  work_orders: {
    label: 'Work orders',
    description: 'Open jobs or past history',
    icon: 'clipboard',
    tone: 'green',
  },
  schedules: {
    label: 'Schedules',
    description: 'Repeating work for your assets',
    icon: 'repeat',
    tone: 'violet',
  },
};

export const IMPORT_STATUS_APPEARANCES: Record<ImportStatus, Appearance> = {
  validating: { label: 'Checking', icon: 'sync', tone: 'grey' },
  needs_input: { label: 'Needs you', icon: 'help-circle', tone: 'amber' },
  ready: { label: 'Ready', icon: 'eye', tone: 'blue' },
  running: { label: 'Importing', icon: 'sync', tone: 'blue' },
  done: { label: 'Imported', icon: 'checkmark-circle', tone: 'green' },
  error: { label: 'Failed', icon: 'alert-circle', tone: 'red' },
};

export function isImportKind(text: string | undefined): text is ImportKind {
  return Object.keys(IMPORT_KIND_APPEARANCES).some((kind) => kind === text);
}
