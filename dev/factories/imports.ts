import { SITE } from './organisation';
import type { ImportJob } from '../../src/domain/imports/types';

export function buildImportJob(fields: Partial<ImportJob> = {}): ImportJob {
  return {
    id: 'job-1',
    kind: 'assets',
    siteId: SITE.id,
    fileName: 'assets.csv',
    createdAt: '2027-01-04T09:00:00.000Z',
    status: 'ready',
    message: null,
    progress: 1,
    createMissingAssets: true,
    sheetName: null,
    sheetNames: [],
    rowCount: 2,
    fields: [
      { name: 'name', label: 'Name', isRequired: true },
      { name: 'code', label: 'Code', isRequired: false },
    ],
    columns: [
      { header: 'Machine', example: 'Pump' },
      { header: 'Tag', example: 'P-1' },
    ],
    columnMapping: { name: 'Machine', code: 'Tag' },
    valueGroups: [],
    questions: [],
    createdCount: 2,
    updatedCount: 0,
    skippedCount: 0,
    errorCount: 0,
    notes: [],
    samples: [],
    errors: [],
    ...fields,
  };
}
