import type { Schedule, ScheduleTarget, ScheduleTiming } from './types';
import type { Schemas } from '../../types/api';
import { formatMinutes, parseMinutes } from '../../utils/duration';
import { parseDecimal } from '../../utils/numbers';
import { removeBlankItems } from '../workOrderEditor/formValues';

export type Trigger = 'calendar' | 'meter' | 'both';
export type TargetDraft = Pick<ScheduleTarget, 'assetId' | 'meterId'>;
export type ExpectedPartDraft = { partId: string; qty: string };

export type TimingFormValues = Pick<Schedule, 'basis' | 'intervalUnit' | 'weekdays' | 'firstDueAt'> & {
  trigger: Trigger;
  intervalCount: string;
  meterInterval: string;
};

export type ScheduleFormValues = TimingFormValues &
  Pick<Schedule, 'title' | 'description' | 'priority' | 'siteId' | 'assigneeIds' | 'checklist'> & {
    targets: TargetDraft[];
    expectedParts: ExpectedPartDraft[];
    estimatedTime: string;
    leadDays: string;
  };

export const EMPTY_SCHEDULE_VALUES: ScheduleFormValues = {
  title: '',
  description: '',
  priority: 'medium',
  siteId: '',
  assigneeIds: [],
  checklist: [],
  targets: [],
  expectedParts: [],
  estimatedTime: '',
  trigger: 'calendar',
  basis: 'fixed',
  intervalCount: '1',
  intervalUnit: 'month',
  weekdays: [],
  firstDueAt: null,
  meterInterval: '',
  leadDays: '7',
};

function getTrigger({ intervalCount, meterInterval }: Schedule): Trigger {
  if (meterInterval === null) return 'calendar';
  return intervalCount === null ? 'meter' : 'both';
}

export function convertToScheduleFormValues(schedule: Schedule): ScheduleFormValues {
  return {
    ...schedule,
    trigger: getTrigger(schedule),
    expectedParts: schedule.expectedParts.map(({ partId, qty }) => ({ partId, qty: String(qty) })),
    estimatedTime: schedule.estimatedMinutes === null ? '' : formatMinutes(schedule.estimatedMinutes),
    intervalCount: String(schedule.intervalCount ?? 1),
    meterInterval: String(schedule.meterInterval ?? ''),
    leadDays: String(schedule.leadDays),
  };
}

/** Converts the fields that `values.trigger` shows, and ignores what was typed into the others. */
export function convertToTiming(values: TimingFormValues): ScheduleTiming {
  const { trigger, intervalUnit } = values;
  const basis = trigger === 'calendar' ? values.basis : 'completion';
  return {
    basis,
    intervalUnit,
    intervalCount: trigger === 'meter' ? null : parseDecimal(values.intervalCount),
    firstDueAt: trigger === 'meter' ? null : values.firstDueAt,
    weekdays: basis === 'fixed' && intervalUnit === 'week' ? values.weekdays : [],
    meterInterval: trigger === 'calendar' ? null : parseDecimal(values.meterInterval),
  };
}

export function convertToScheduleRequest(values: ScheduleFormValues): Schemas['ScheduleRequest'] {
  return {
    ...convertToTiming(values),
    title: values.title,
    description: values.description,
    priority: values.priority,
    assigneeIds: values.assigneeIds,
    estimatedMinutes: parseMinutes(values.estimatedTime),
    checklist: removeBlankItems(values.checklist),
    expectedParts: values.expectedParts.map(({ partId, qty }) => ({
      partId,
      qty: Number(parseDecimal(qty)),
    })),
    targets: values.targets.map(({ assetId, meterId }) => ({
      assetId,
      meterId: values.trigger === 'calendar' ? null : meterId,
    })),
    leadDays: Number(values.leadDays),
  };
}
