import type { InspectionRecord, InspectionRun, Outcome } from './types';
import type { Site } from '../../types/api';
import { matchesSelection } from '../../utils/arrays';
import { getDateEnd } from '../../utils/calendarDates';
import { compareTimestamps, formatInstant, parseZonedTime } from '../../utils/dates';

/** The dates are inclusive YYYY-MM-DD days in the timezone of each record's site. */
export type DateRange = { startDate: string | null; endDate: string | null };
export type RecordFilters = DateRange & {
  siteIds: string[];
  assetIds: string[];
  templateIds: string[];
  outcomes: Outcome[];
};

export const NO_DATE_RANGE: DateRange = { startDate: null, endDate: null };
export const NO_RECORD_FILTERS: RecordFilters = {
  ...NO_DATE_RANGE,
  siteIds: [],
  assetIds: [],
  templateIds: [],
  outcomes: [],
};

export function isRun(record: InspectionRecord): record is InspectionRun {
  return 'results' in record;
}

export function getOutcome(record: InspectionRecord): Outcome {
  if (!isRun(record)) return 'missed';
  return record.voidedAt === null ? record.result : 'voided';
}

function getRecordTime(record: InspectionRecord): string {
  return isRun(record) ? record.at : record.dueAt;
}

/** Returns an empty string for a range with no limits. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const [start, end] = [startDate, endDate].map((date) => date && formatInstant(date, 'date', 'UTC'));
  if (start && end) return start === end ? start : `${start} – ${end}`;
  if (start) return `From ${start}`;
  return end ? `Until ${end}` : '';
}

export function hasRecordFilters(filters: RecordFilters): boolean {
  return Object.values(filters).some((value) => value !== null && value.length > 0);
}

function createDateMatcher({ startDate, endDate }: DateRange, timezone: string): (time: string) => boolean {
  const startTime = startDate && parseZonedTime(startDate, timezone);
  const endTime = endDate && getDateEnd(endDate, timezone);
  return (time) => (!startTime || time >= startTime) && (!endTime || time <= endTime);
}

/** Returns the matching records, newest first. */
export function filterRecords(
  records: InspectionRecord[],
  filters: RecordFilters,
  sites: Site[],
): InspectionRecord[] {
  const dateMatchers = new Map(sites.map(({ id, timezone }) => [id, createDateMatcher(filters, timezone)]));
  return records
    .filter(
      (record) =>
        matchesSelection(filters.siteIds, record.siteId) &&
        matchesSelection(filters.assetIds, record.assetId) &&
        matchesSelection(filters.templateIds, record.templateId) &&
        matchesSelection(filters.outcomes, getOutcome(record)) &&
        dateMatchers.get(record.siteId)?.(getRecordTime(record)),
    )
    .sort((left, right) => compareTimestamps(getRecordTime(right), getRecordTime(left)));
}
