import type { Schemas } from './api';
import type { operations } from './api.generated';

export type MeasureName = operations['list_report_records']['parameters']['query']['measure'];
export type Report = Schemas['ReportResponse'];
export type Comparison = Schemas['Comparison'];
export type ReportRecord = Schemas['ReportRecord'];
export type OpenReportRecords = (measure: MeasureName, groupKey?: string) => void;
