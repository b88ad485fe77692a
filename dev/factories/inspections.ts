import { CREATED_AT, OPERATOR, SITE, SYNCED_FIELDS } from './organisation';
import type {
  InspectionItem,
  InspectionRun,
  InspectionTarget,
  InspectionTemplate,
  MissedInspection,
} from '../../src/domain/inspections/types';

const EVIDENCE_FIELDS = {
  ...SYNCED_FIELDS,
  isHistory: true,
  siteId: SITE.id,
  siteName: SITE.name,
  templateId: 'template-1',
  templateName: 'Freezer check',
  assetId: null,
  assetName: null,
  assetCode: null,
};

export const SEAL_ITEM: InspectionItem = {
  id: 'seal',
  label: 'Door seal is intact',
  type: 'pass_fail',
  unit: '',
  min: null,
  max: null,
};
export const TEMPERATURE_ITEM: InspectionItem = {
  id: 'temperature',
  label: 'Temperature',
  type: 'number',
  unit: '°C',
  min: -25,
  max: -18,
};

export function buildInspectionTemplate(fields: Partial<InspectionTemplate> = {}): InspectionTemplate {
  return {
    ...SYNCED_FIELDS,
    id: EVIDENCE_FIELDS.templateId,
    orgId: SITE.orgId,
    siteId: SITE.id,
    name: EVIDENCE_FIELDS.templateName,
    items: [SEAL_ITEM, TEMPERATURE_ITEM],
    intervalDays: 7,
    assetIds: [],
    assetId: null,
    version: 1,
    isArchived: false,
    ...fields,
  };
}

export function buildInspectionTarget(fields: Partial<InspectionTarget> = {}): InspectionTarget {
  return {
    ...SYNCED_FIELDS,
    id: 'target-1',
    siteId: SITE.id,
    templateId: EVIDENCE_FIELDS.templateId,
    assetId: null,
    lastRunId: null,
    lastRunAt: null,
    lastResult: null,
    dueSoonAt: '2026-01-11T00:00:00.000Z',
    nextDueAt: '2026-01-12T23:59:59.999Z',
    ...fields,
  };
}

export function buildFailedRun(fields: Partial<InspectionRun> = {}): InspectionRun {
  return {
    ...EVIDENCE_FIELDS,
    id: 'run-1',
    templateVersion: 1,
    items: [SEAL_ITEM],
    results: [
      { itemId: SEAL_ITEM.id, value: false, comment: 'Torn at the hinge', photoIds: [], isFailed: true },
    ],
    result: 'fail',
    byUserId: OPERATOR.id,
    byUserName: OPERATOR.displayName,
    at: CREATED_AT,
    receivedAt: CREATED_AT,
    followUpWorkOrderId: null,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
    ...fields,
  };
}

export const MISSED_INSPECTION: MissedInspection = {
  ...EVIDENCE_FIELDS,
  id: 'miss-1',
  startDate: '2026-01-06',
  dueDate: '2026-01-12',
  dueAt: '2026-01-12T23:59:59.999Z',
};
