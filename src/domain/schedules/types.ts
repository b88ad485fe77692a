import type { Schemas } from '../../types/api';

export type Schedule = Schemas['ScheduleRecord'];
export type ScheduleTarget = Schemas['ScheduleTargetRecord'];
export type ScheduleOccurrence = Schemas['ScheduleOccurrenceRecord'];
export type IntervalUnit = Schedule['intervalUnit'];

export type ScheduleTiming = Pick<
  Schedule,
  'basis' | 'intervalCount' | 'intervalUnit' | 'weekdays' | 'firstDueAt' | 'meterInterval'
>;
