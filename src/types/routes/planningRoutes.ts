export type PlanningRoutes = {
  ScheduleList: undefined;
  NewSchedule: { assetId?: string; title?: string } | undefined;
  ScheduleDetail: { id: string };
  ScheduleEditor: { id: string };
  MeterDetail: { id: string };
  Planner: undefined;
  WorkRequestList: undefined;
  WorkRequestLinks: undefined;
  WorkRequestDetail: { id: string };
};
