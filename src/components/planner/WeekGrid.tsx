import type { ReactElement, ReactNode } from 'react';

import { Draggable, DropTarget } from './DragAndDrop';
import { PlannerTile } from './PlannerTile';
import { createStylesHook } from '../../context/theme';
import {
  describeLoad,
  formatEstimatedHours,
  listPlannedWork,
  sumEstimatedHours,
  type DayPlan,
  type MemberPlan,
  type WeekPlan,
} from '../../domain/planner/weekPlan';
import { useMoveWork } from '../../hooks/planner/useMoveWork';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { Member, WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { RecordList } from '../ui/RecordList';

const SHIFT_HOURS = 8;

type Props = { plan: WeekPlan; now: number; onSelect(workOrder: WorkOrder): void };

/** One row per technician and one column per day. */
export function WeekGrid({ plan, now, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const moveWork = useMoveWork();

  function renderCell(member: Member, { date, label, workOrders }: DayPlan): ReactNode {
    return (
      <Column key={date} grow role="group" aria-label={`${member.displayName}, ${label}`} style={styles.cell}>
        <DropTarget onDrop={(item) => moveWork(item, member, date)}>
          <Column gap="xs">
            {workOrders.map((workOrder) => (
              <Draggable key={workOrder.id} item={{ workOrderId: workOrder.id, memberId: member.id }}>
                <PlannerTile workOrder={workOrder} now={now} onSelect={onSelect} />
              </Draggable>
            ))}
            {sumEstimatedHours(workOrders) > SHIFT_HOURS && (
              <Badge tone="amber" icon="warning" label={formatEstimatedHours(workOrders)} />
            )}
          </Column>
        </DropTarget>
      </Column>
    );
  }

  function renderMemberPlan({ item: { member, days } }: { item: MemberPlan }): ReactElement {
    return (
      <Card style={styles.card}>
        <Row gap="sm">
          <Avatar name={member.displayName} size={28} />
          <AppText grow variant="bodyStrong" role="heading" aria-level={2}>
            {member.displayName}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {describeLoad(listPlannedWork(days))}
          </AppText>
        </Row>
        <Row gap="xs" align="stretch">
          {days.map((day) => renderCell(member, day))}
        </Row>
      </Card>
    );
  }

  return (
    <Column grow>
      <Row gap="xs" style={styles.header}>
        {plan.days.map(({ date, label, isToday, workOrders }) => (
          <Column key={date} grow align="center" style={[styles.dayHeading, isToday && styles.today]}>
            <AppText variant="label" color={isToday ? 'onFill' : 'text'}>
              {label}
            </AppText>
            <AppText variant="caption" color={isToday ? 'onFill' : 'textSecondary'}>
              {workOrders.length > 0 ? formatEstimatedHours(workOrders) : '–'}
            </AppText>
          </Column>
        ))}
      </Row>
      <RecordList
        data={plan.memberPlans}
        keyExtractor={({ member }) => member.id}
        renderItem={renderMemberPlan}
        emptyState={
          <EmptyState
            icon="people"
            title="No technicians yet"
            message="Invite them from Team, then plan their week here."
          />
        }
      />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg + spacing.md + 1 },
  dayHeading: { paddingVertical: spacing.xs, borderRadius: radius.small },
  today: { backgroundColor: colors.primaryFill },
  card: { padding: spacing.md },
  cell: {
    minHeight: TOUCH_TARGET + spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.background,
  },
}));
