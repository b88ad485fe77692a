import { buildAsset } from './assets';
import { CREATED_AT, OPERATOR, SITE, SYNCED_FIELDS } from './organisation';
import type { Meter, MeterReading } from '../../src/domain/meters/types';
import type { Schedule } from '../../src/domain/schedules/types';
import type { WorkRequest } from '../../src/domain/workRequests/presentation';

const SITE_FIELDS = { ...SYNCED_FIELDS, siteId: SITE.id };

export function buildReading(value: number, readAt = CREATED_AT): MeterReading {
  return {
    id: `reading-${value}`,
    value,
    readAt,
    userId: OPERATOR.id,
    originalValue: null,
    correctedBy: null,
  };
}

export function buildMeter(fields: Partial<Meter> = {}): Meter {
  return {
    ...SITE_FIELDS,
    id: 'meter-1',
    assetId: buildAsset().id,
    name: 'Run hours',
    unit: 'h',
    kind: 'cumulative',
    minValue: null,
    maxValue: null,
    workOrderId: null,
    readings: [buildReading(1200)],
    ...fields,
  };
}

export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  const target = {
    assetId: buildAsset().id,
    meterId: null,
    nextDueAt: CREATED_AT,
    nextDueReading: null,
    workOrderId: null,
    hasOpenWorkOrder: false,
  };
  return {
    ...SITE_FIELDS,
    id: 'schedule-1',
    title: 'Grease bearings',
    description: '',
    priority: 'medium',
    assigneeIds: [],
    estimatedMinutes: null,
    checklist: [],
    expectedParts: [],
    basis: 'fixed',
    intervalCount: 1,
    intervalUnit: 'week',
    weekdays: [],
    firstDueAt: CREATED_AT,
    meterInterval: null,
    leadDays: 2,
    isPaused: false,
    targets: [target],
    occurrences: [],
    ...fields,
  };
}

export function buildWorkRequest(fields: Partial<WorkRequest> = {}): WorkRequest {
  return {
    ...SITE_FIELDS,
    id: 'request-1',
    description: 'Water on the floor. It comes from the rinser.',
    location: 'Line 1',
    requesterName: 'Sam Reed',
    photoId: null,
    createdAt: CREATED_AT,
    status: 'pending',
    decidedBy: null,
    decidedAt: null,
    declineReason: null,
    workOrderId: null,
    ...fields,
  };
}
