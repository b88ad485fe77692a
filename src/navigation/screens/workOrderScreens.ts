import { NewWorkOrderScreen } from '../../screens/workOrders/NewWorkOrderScreen';
import { WorkOrderDetailScreen } from '../../screens/workOrders/WorkOrderDetailScreen';
import { WorkOrderEditorScreen } from '../../screens/workOrders/WorkOrderEditorScreen';
import { WorkOrderListScreen } from '../../screens/workOrders/WorkOrderListScreen';
import type { WorkOrderRoutes } from '../../types/routes/workOrderRoutes';
import type { ListPane, ScreenDefinitions } from '../screenDefinition';

const listPane: ListPane = {
  component: WorkOrderListScreen,
  prompt: {
    icon: 'clipboard',
    title: 'No work order open',
    message: 'A work order’s steps and history appear here.',
  },
};

export const workOrderScreens: ScreenDefinitions<WorkOrderRoutes> = {
  WorkOrderList: { component: WorkOrderListScreen, title: 'Work orders', path: 'work-orders', listPane },
  NewWorkOrder: {
    component: NewWorkOrderScreen,
    title: 'New work order',
    path: 'work-orders/new',
    access: 'manager',
    listPane,
  },
  WorkOrderDetail: {
    component: WorkOrderDetailScreen,
    title: 'Work order',
    path: 'work-orders/:id',
    listPane,
  },
  WorkOrderEditor: {
    component: WorkOrderEditorScreen,
    title: 'Edit work order',
    path: 'work-orders/:id/edit',
    access: 'manager',
    listPane,
  },
};
