import type { ReactElement, ReactNode } from 'react';

import { Draggable } from './DragAndDrop';
import { PlannerCard } from './PlannerCard';
import type { Backlog } from '../../domain/planner/weekPlan';
import type { Tone } from '../../theme/palettes';
import type { WorkOrder } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { RecordList } from '../ui/RecordList';
import { SectionHeading } from '../ui/SectionHeading';

type Section = { id: keyof Backlog; heading: string; tone?: Tone };

const SECTIONS: Section[] = [
  { id: 'overdue', heading: 'Overdue', tone: 'red' },
  { id: 'unassigned', heading: 'Unassigned' },
  { id: 'undated', heading: 'No due date' },
];

type Props = { backlog: Backlog; now: number; onSelect(workOrder: WorkOrder): void };

export function BacklogList({ backlog, now, onSelect }: Props): ReactNode {
  function renderRow({ item }: { item: Section | WorkOrder }): ReactElement {
    if ('heading' in item)
      return <SectionHeading title={item.heading} count={backlog[item.id].length} tone={item.tone} />;
    return (
      <Draggable item={{ workOrderId: item.id }}>
        <PlannerCard isDateShown workOrder={item} now={now} onSelect={onSelect} />
      </Draggable>
    );
  }

  return (
    <RecordList
      data={SECTIONS.filter(({ id }) => backlog[id].length > 0).flatMap((section) => [
        section,
        ...backlog[section.id],
      ])}
      keyExtractor={({ id }) => id}
      getItemType={(row) => ('heading' in row ? 'section' : 'workOrder')}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="All planned"
          message="Nothing is overdue, unassigned or undated."
        />
      }
    />
  );
}
