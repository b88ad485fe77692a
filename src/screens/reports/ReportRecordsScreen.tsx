import { useCallback, useState, type ReactNode } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { useSyncClient } from '../../context/services';
import { formatPeriod } from '../../domain/periods';
import { describeContribution } from '../../domain/reports/formatting';
import { BACKLOG_AGE_LABELS, MEASURE_TEXTS } from '../../domain/reports/measures';
import { useCurrency } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { Schemas } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';
import type { ReportRecord } from '../../types/reports';
import { DEVICE_TIMEZONE, formatInstant } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

const NO_BREAK_SPACE = '\u00a0';

const COST_KIND_LABELS: Record<string, string> = {
  parts: 'Parts',
  labour: 'Labour',
  imported: 'Imported cost',
};

export function ReportRecordsScreen(props: ScreenPropsOf<'ReportRecords'>): ReactNode {
  // The parameters can come from an edited or truncated URL.
  const { measure, startDate, endDate } = props.route.params;
  const isValid =
    Object.hasOwn(MEASURE_TEXTS, measure) && ![startDate, endDate].map(Date.parse).some(Number.isNaN);
  return isValid ? <ReportRecords {...props} /> : <MissingRecordScreen title="Report" isLoading={false} />;
}

function ReportRecords({ navigation, route: { params } }: ScreenPropsOf<'ReportRecords'>): ReactNode {
  const { measure, groupKey = '' } = params;
  const { api } = useSyncClient();
  const currency = useCurrency();
  const sites = useRecordMap('sites');
  const [offset, setOffset] = useState(0);
  const page = useAsyncValue(
    useCallback(
      () =>
        api.sendRequest('get', '/reports/records', {
          query: { ...params, siteIds: params.siteIds?.split(','), offset },
        }),
      [api, params, offset],
    ),
  );

  function renderRecord(record: ReportRecord, index: number): ReactNode {
    const { recordId: id, number, title, assetName, memberName, category, occurredAt, siteId } = record;
    const date = formatInstant(occurredAt, 'date', sites.get(siteId)?.timezone ?? DEVICE_TIMEZONE);
    const contribution = describeContribution(measure, record, currency);
    return (
      <ListRow
        key={index}
        title={title}
        subtitle={[
          number && `#${number}`,
          assetName,
          category && COST_KIND_LABELS[category],
          memberName,
          date.replaceAll(' ', NO_BREAK_SPACE),
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={contribution ? <Badge {...contribution} /> : undefined}
        onPress={
          id
            ? () =>
                navigation.navigate(measure === 'inspections' ? 'InspectionRunDetail' : 'WorkOrderDetail', {
                  id,
                })
            : undefined
        }
      />
    );
  }

  function renderPage({ records, totalCount, pageSize }: Schemas['ReportRecordsResponse']): ReactNode {
    if (totalCount === 0) {
      const action = {
        label: 'Back to reports',
        variant: 'secondary' as const,
        onPress: () => navigation.popTo('Reports'),
      };
      return (
        <EmptyState
          icon="bar-chart"
          tone="grey"
          title="No records"
          message="Try a longer period or more sites."
          action={action}
        />
      );
    }
    return (
      <>
        <Row>
          <AppText
            grow
            variant="captionStrong"
            color="textSecondary"
          >{`${formatNumber(offset + 1)}–${formatNumber(offset + records.length)} of ${formatNumber(totalCount)}`}</AppText>
          {totalCount > pageSize && (
            <>
              <IconButton
                icon="chevron-back"
                label="Newer records"
                disabled={offset === 0}
                onPress={() => setOffset(offset - pageSize)}
              />
              <IconButton
                icon="chevron-forward"
                label="Older records"
                disabled={offset + pageSize >= totalCount}
                onPress={() => setOffset(offset + pageSize)}
              />
            </>
          )}
        </Row>
        <ListCard>{records.map(renderRecord)}</ListCard>
      </>
    );
  }

  const isCurrentState = measure === 'backlog' || measure === 'overdue';
  return (
    <Screen
      isNarrow
      title={MEASURE_TEXTS[measure].title}
      subtitle={isCurrentState ? BACKLOG_AGE_LABELS[groupKey] : formatPeriod(params)}
    >
      <Notice tone="blue" icon="information-circle" message={MEASURE_TEXTS[measure].definition} />
      {page.errorMessage !== null && <ErrorState message={page.errorMessage} onRetry={page.reloadValue} />}
      {page.value ? renderPage(page.value) : page.isLoading && <SkeletonCards />}
    </Screen>
  );
}
