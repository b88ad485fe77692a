import type { Report } from '../../types/reports';

export function countOpenWorkOrders({ backlogByAge }: Report): number {
  return backlogByAge.reduce((sum, { value }) => sum + value, 0);
}

/** Whether the report has no figure for its period and no open work. */
export function isReportEmpty(report: Report): boolean {
  const { createdCount, completedCount, workedHours, onTimePercent, inspectionPassPercent } = report;
  const figures = [createdCount, completedCount, workedHours, onTimePercent, inspectionPassPercent];
  return figures.every(({ value }) => value === null) && countOpenWorkOrders(report) === 0;
}
