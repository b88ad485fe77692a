import { useCallback, useState, type ReactNode } from 'react';

import { ExportButton } from '../../components/exports/ExportButton';
import { InsightList } from '../../components/insights/InsightList';
import { SiteFilterChip } from '../../components/organisation/SiteFilterChip';
import { HeadlineFigures } from '../../components/reports/HeadlineFigures';
import { PeriodChip } from '../../components/reports/PeriodChip';
import { ReportCards } from '../../components/reports/ReportCards';
import { ReportSkeleton } from '../../components/reports/ReportSkeleton';
import { AppText } from '../../components/ui/AppText';
import { ChipBar } from '../../components/ui/Chip';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useSyncClient } from '../../context/services';
import { formatPeriod, getRecentPeriod, type Period } from '../../domain/periods';
import { isReportEmpty } from '../../domain/reports/totals';
import { useAccessibleSites, useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import type { ScreenPropsOf } from '../../types/navigation';
import type { OpenReportRecords } from '../../types/reports';
import { getDateEnd } from '../../utils/calendarDates';
import { parseZonedTime } from '../../utils/dates';

export function ReportsScreen({ navigation }: ScreenPropsOf<'Reports'>): ReactNode {
  const { api } = useSyncClient();
  const { isPhone } = useBreakpoint();
  const sites = useAccessibleSites();
  const now = useNow();
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  const timezone = useSiteTimezone(siteIds[0] ?? sites[0]?.id);
  const period = chosenPeriod ?? getRecentPeriod(90, now, timezone);
  const { startDate, endDate } = period;
  const report = useAsyncValue(
    useCallback(
      () => api.sendRequest('get', '/reports', { query: { startDate, endDate, siteIds } }),
      [api, startDate, endDate, siteIds],
    ),
  );

  const openRecords: OpenReportRecords = (measure, groupKey) =>
    navigation.navigate('ReportRecords', {
      measure,
      ...period,
      ...(groupKey && { groupKey }),
      ...(siteIds.length > 0 && { siteIds: siteIds.join() }),
    });

  const chips = (
    <>
      <SiteFilterChip
        isMultiple={false}

        values={siteIds}
        onChange={setSiteIds}
      />
      <PeriodChip period={period} now={now} timezone={timezone} onChange={setChosenPeriod} />
    </>
  );
  const insights = <InsightList siteId={siteIds[0]} />;
  const exportFilters = {
    siteIds,
    startAt: parseZonedTime(startDate, timezone),
    endAt: getDateEnd(endDate, timezone),
  };
  return (
    <Screen
      isTopLevel
      title="Reports"
      subtitle={formatPeriod(period)}
      headerActions={
        <>
          {!isPhone && chips}
          <ExportButton kind="work_orders" filters={exportFilters} variant={isPhone ? 'icon' : 'button'} />
        </>
      }
    >
      {isPhone && <ChipBar>{chips}</ChipBar>}
      {report.errorMessage !== null && (
        <ErrorState message={report.errorMessage} onRetry={report.reloadValue} />
      )}
      {report.isLoading && !report.value && <ReportSkeleton />}
      {report.value && isReportEmpty(report.value) && (
        <>
          <EmptyState
            icon="bar-chart"
            tone="violet"
            title="Nothing to report yet"
            message="Figures appear as work is done. Choose another period, or start from your past records."
            action={{
              label: 'Import past work',
              variant: 'secondary',
              onPress: () => navigation.navigate('Import', { kind: 'work_orders' }),
            }}
          />
          {insights}
        </>
      )}
      {report.value && !isReportEmpty(report.value) && (
        <>
          <HeadlineFigures report={report.value} onOpen={openRecords} />
          <AppText variant="caption" color="textSecondary">
            Compared with the same number of days before. Open a figure for its definition and its records.
          </AppText>
          <ReportCards report={report.value} insights={insights} onOpen={openRecords} />
        </>
      )}
    </Screen>
  );
}
