import { MeterDetailScreen } from '../../screens/meters/MeterDetailScreen';
import { PlannerScreen } from '../../screens/planner/PlannerScreen';
import { NewScheduleScreen } from '../../screens/schedules/NewScheduleScreen';
import { ScheduleDetailScreen } from '../../screens/schedules/ScheduleDetailScreen';
import { ScheduleEditorScreen } from '../../screens/schedules/ScheduleEditorScreen';
import { ScheduleListScreen } from '../../screens/schedules/ScheduleListScreen';
import { WorkRequestDetailScreen } from '../../screens/workRequests/WorkRequestDetailScreen';
import { WorkRequestLinksScreen } from '../../screens/workRequests/WorkRequestLinksScreen';
import { WorkRequestListScreen } from '../../screens/workRequests/WorkRequestListScreen';
import type { PlanningRoutes } from '../../types/routes/planningRoutes';
import type { ListPane, ScreenDefinitions } from '../screenDefinition';

const schedulePane: ListPane = {
  component: ScheduleListScreen,
  prompt: {
    icon: 'repeat',
    title: 'No schedule open',
    message: 'A schedule’s next dates and past work appear here.',
  },
};

const requestPane: ListPane = {
  component: WorkRequestListScreen,
  prompt: {
    icon: 'file-tray',
    title: 'No request open',
    message: 'A request appears here for you to approve or decline.',
  },
};

export const planningScreens: ScreenDefinitions<PlanningRoutes> = {
  ScheduleList: {
    component: ScheduleListScreen,
    title: 'Schedules',
    path: 'schedules',
    listPane: schedulePane,
  },
  NewSchedule: {
    component: NewScheduleScreen,
    title: 'New schedule',
    path: 'schedules/new',
    access: 'manager',
    listPane: schedulePane,
  },
  ScheduleDetail: {
    component: ScheduleDetailScreen,
    title: 'Schedule',
    path: 'schedules/:id',
    listPane: schedulePane,
  },
  ScheduleEditor: {
    component: ScheduleEditorScreen,
    title: 'Edit schedule',
    path: 'schedules/:id/edit',
    access: 'manager',
    listPane: schedulePane,
  },
  MeterDetail: { component: MeterDetailScreen, title: 'Meter', path: 'assets/meters/:id' },
  Planner: { component: PlannerScreen, title: 'Planner', path: 'planner', access: 'manager' },
  WorkRequestList: {
    component: WorkRequestListScreen,
    title: 'Requests',
    path: 'requests',
    access: 'manager',
    listPane: requestPane,
  },
  WorkRequestLinks: {
    component: WorkRequestLinksScreen,
    title: 'Links and posters',
    path: 'requests/links',
    access: 'manager',
    listPane: requestPane,
  },
  WorkRequestDetail: {
    component: WorkRequestDetailScreen,
    title: 'Request',
    path: 'requests/:id',
    access: 'manager',
    listPane: requestPane,
  },
};
