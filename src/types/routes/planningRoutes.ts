export type PlanningRoutes = {
  ScheduleList: undefined;
  Planner: undefined;
  WorkRequestList: undefined;
};
