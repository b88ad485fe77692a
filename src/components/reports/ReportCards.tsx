import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RankingCard, type RankingRow } from './RankingCard';
import { ThroughputCard } from './ThroughputCard';
import { describeTotalTrend, formatHours } from '../../domain/reports/formatting';
import { BACKLOG_AGE_LABELS } from '../../domain/reports/measures';
import { countOpenWorkOrders } from '../../domain/reports/totals';
import { useCurrency, useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { Schemas } from '../../types/api';
import type { OpenReportRecords, Report } from '../../types/reports';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

function convertToRow({ key, name, value }: Schemas['ReportGroup']): RankingRow {
  return { key, label: name ?? 'No asset', value };
}

function describeCosts(
  { partsCost, labourCost, importedCost }: Schemas['CostGroup'],
  currency: string,
): string {
  return Object.entries({ Parts: partsCost, Labour: labourCost, Imported: importedCost })
    .flatMap(([label, cost]) => (cost === null ? [] : `${label} ${formatMoney(cost, currency)}`))
    .join(' · ');
}

type Props = { report: Report; insights: ReactNode; onOpen: OpenReportRecords };

export function ReportCards({ report, insights, onOpen }: Props): ReactNode {
  const { isDesktop } = useBreakpoint();
  const currency = useCurrency();
  const hourlyRate = useOrganisation()?.hourlyRate;
  const openCount = countOpenWorkOrders(report);
  const backlogRows = Object.entries(BACKLOG_AGE_LABELS).map(([key, label]) => ({
    key,
    label,
    value: report.backlogByAge.find((group) => group.key === key)?.value ?? 0,
  }));
  const costRows = report.costByAsset.map((group) => ({
    ...convertToRow(group),
    detail: describeCosts(group, currency),
  }));
  const insightsRow = <Column style={styles.fullWidth}>{insights}</Column>;
  return (
    <Row gap="md" align="stretch" wrap>
      <ThroughputCard report={report} onOpen={onOpen} />
      {!isDesktop && insightsRow}
      <RankingCard
        measure="downtime"
        title="Most downtime"
        rows={report.downtimeByAsset.map(convertToRow)}
        total={report.downtimeHours.value}
        formatValue={formatHours}
        onOpen={onOpen}
      />
      {isDesktop && insightsRow}
      <RankingCard
        measure="cost"
        rows={costRows}
        total={report.cost.value}
        trend={describeTotalTrend(report.cost)}
        formatValue={(value) => formatMoney(value, currency)}
        onOpen={onOpen}
      >
        {hourlyRate === null && (
          <Notice
            tone="amber"
            icon="information-circle"
            message="Labour is left out until an admin sets an hourly rate in Organisation Settings."
          />
        )}
      </RankingCard>
      <RankingCard
        measure="hours"
        rows={report.hoursByMember.map(convertToRow)}
        total={report.workedHours.value}
        trend={{ ...describeTotalTrend(report.workedHours), tone: 'grey' }}
        formatValue={formatHours}
        onOpen={onOpen}
      />
      <RankingCard
        measure="backlog"
        rows={openCount > 0 ? backlogRows : []}
        total={openCount || null}
        formatValue={formatNumber}
        onOpen={onOpen}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
