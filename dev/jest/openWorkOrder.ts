import { renderApp, type RenderedApp } from './renderApp';
import type { Member, WorkOrder } from '../../src/types/api';
import { OPERATOR } from '../factories/organisation';
import { buildWorkOrder } from '../factories/workOrders';

/** Opens the app on a work order that is assigned to OPERATOR. */
export function openWorkOrder(
  fields: Partial<WorkOrder> = {},
  member: Member = OPERATOR,
): Promise<RenderedApp> {
  const workOrder = buildWorkOrder({ assigneeIds: [OPERATOR.id], ...fields });
  return renderApp({ member, records: { workOrders: [workOrder] }, path: `work-orders/${workOrder.id}` });
}
