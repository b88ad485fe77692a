import type { ReactNode } from 'react';

import type { PlannerItem } from '../../domain/planner/planChanges';

export type DraggableProps = { item: PlannerItem; children: ReactNode };
export type DropTargetProps = { onDrop(item: PlannerItem): void; children: ReactNode };
