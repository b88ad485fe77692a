import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { SiteFilterChip } from '../../components/organisation/SiteFilterChip';
import { Agenda } from '../../components/planner/Agenda';
import { BacklogList } from '../../components/planner/BacklogList';
import { PlanSheet } from '../../components/planner/PlanSheet';
import { WeekGrid } from '../../components/planner/WeekGrid';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { UnderlineTabs, type Tab } from '../../components/ui/Tabs';
import { createStylesHook } from '../../context/theme';
import { describeLoad, listPlannedWork, type WeekPlan } from '../../domain/planner/weekPlan';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useWeekPlan } from '../../hooks/planner/useWeekPlan';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { formatInstant } from '../../utils/dates';

type PlannerTab = 'week' | 'backlog';

function formatWeek({ days }: WeekPlan): string {
  const labels = days.map(({ date }) => formatInstant(date, 'dayMonth', 'UTC'));
  return `${labels[0]} – ${labels.at(-1)}`;
}

export function PlannerScreen(): ReactNode {
  const styles = useStyles();
  const { isPhone, isDesktop } = useBreakpoint();
  const sites = useAccessibleSites();
  const hasLoadedRecords = useHasLoadedRecords();
  const now = useNow();
  const [weekOffset, setWeekOffset] = useState(0);
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const [tab, setTab] = useState<PlannerTab>('week');
  const [selectedWorkOrder, setSelectedWorkOrder] = useState<WorkOrder | null>(null);
  const plan = useWeekPlan(weekOffset, siteIds, now);

  const tabs: Tab<PlannerTab>[] = [
    { value: 'week', label: isPhone ? 'Agenda' : 'Week' },
    { value: 'backlog', label: 'To plan', count: Object.values(plan.backlog).flat().length },
  ];
  const WeekView = isPhone ? Agenda : WeekGrid;
  const backlogList = <BacklogList backlog={plan.backlog} now={now} onSelect={setSelectedWorkOrder} />;

  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title="Planner"
      subtitle={hasLoadedRecords && describeLoad(listPlannedWork(plan.days))}
      headerActions={
        sites.length > 1 && (
          <View style={isPhone && styles.siteFilter}>
            <SiteFilterChip values={siteIds} onChange={setSiteIds} />
          </View>
        )
      }
    >
      <Row grow align="stretch">
        <Column grow style={isDesktop && styles.wide}>
          <Column gap="xs" style={styles.controls}>
            <Row>
              <AppText grow variant="heading" aria-live="polite">
                {formatWeek(plan)}
              </AppText>
              {weekOffset !== 0 && <Button variant="link" label="Today" onPress={() => setWeekOffset(0)} />}
              <IconButton
                icon="chevron-back"
                label="Previous week"
                onPress={() => setWeekOffset(weekOffset - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next week"
                onPress={() => setWeekOffset(weekOffset + 1)}
              />
            </Row>
            <SyncBanner />
            {!isDesktop && <UnderlineTabs<PlannerTab> tabs={tabs} value={tab} onChange={setTab} />}
          </Column>
          {isDesktop || tab === 'week' ? (
            <WeekView plan={plan} now={now} onSelect={setSelectedWorkOrder} />
          ) : (
            backlogList
          )}
        </Column>
        {isDesktop && hasLoadedRecords && (
          <View style={styles.backlog}>
            <Column style={styles.backlogHeader}>
              <AppText variant="heading" role="heading" aria-level={2}>
                To plan
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {Platform.OS === 'web' ? 'Open a job, or drag it onto a day' : 'Open a job to plan it'}
              </AppText>
            </Column>
            {backlogList}
          </View>
        )}
      </Row>
      {selectedWorkOrder && (
        <PlanSheet
          workOrder={selectedWorkOrder}
          days={plan.days}
          now={now}
          onClose={() => setSelectedWorkOrder(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  siteFilter: { paddingRight: spacing.md },
  controls: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  wide: { paddingHorizontal: spacing.sm },
  backlogHeader: { padding: spacing.lg, paddingBottom: spacing.sm },
  backlog: { width: 300, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
