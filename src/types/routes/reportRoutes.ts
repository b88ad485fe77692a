import type { MeasureName } from '../reports';

export type ReportRoutes = {
  Reports: undefined;
  /** `siteIds` is comma-separated, so that it fits in a URL. */
  ReportRecords: {
    measure: MeasureName;
    startDate: string;
    endDate: string;
    siteIds?: string;
    groupKey?: string;
  };
};
