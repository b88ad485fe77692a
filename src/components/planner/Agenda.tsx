import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlannerCard } from './PlannerCard';
import {
  describeLoad,
  formatEstimatedHours,
  listPlannedWork,
  type DayPlan,
  type WeekPlan,
} from '../../domain/planner/weekPlan';
import { spacing } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { getFirstName } from '../../utils/text';
import { Chip, ChipBar } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { RecordList } from '../ui/RecordList';
import { SectionHeading } from '../ui/SectionHeading';

type Props = { plan: WeekPlan; now: number; onSelect(workOrder: WorkOrder): void };

/** The week day by day, for everyone or for one technician. */
export function Agenda({ plan, now, onSelect }: Props): ReactNode {
  const [memberId, setMemberId] = useState<string | null>(null);
  const memberPlan = plan.memberPlans.find(({ member }) => member.id === memberId);
  const busyDays = (memberPlan ?? plan).days.filter((day) => day.workOrders.length > 0);

  function renderRow({ item }: { item: DayPlan | WorkOrder }): ReactElement {
    if (!('date' in item)) return <PlannerCard workOrder={item} now={now} onSelect={onSelect} />;
    const title = `${item.isToday ? 'Today' : item.label} · ${describeLoad(item.workOrders)}`;
    return <SectionHeading title={title} tone={item.isToday ? 'blue' : undefined} />;
  }

  return (
    <Column grow>
      <View style={styles.chips}>
        <ChipBar>
          <Chip role="radio" label="Everyone" isSelected={!memberPlan} onPress={() => setMemberId(null)} />
          {plan.memberPlans.map(({ member, days }) => (
            <Chip
              key={member.id}
              role="radio"
              label={`${getFirstName(member.displayName)} ${formatEstimatedHours(listPlannedWork(days))}`}
              isSelected={member.id === memberId}
              onPress={() => setMemberId(member.id)}
            />
          ))}
        </ChipBar>
      </View>
      <RecordList
        data={busyDays.flatMap((day) => [day, ...day.workOrders])}
        keyExtractor={(row) => ('date' in row ? row.date : row.id)}
        getItemType={(row) => ('date' in row ? 'day' : 'workOrder')}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="calendar"
            title="Nothing planned"
            message="Give work a date under To plan, or look at another week."
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
