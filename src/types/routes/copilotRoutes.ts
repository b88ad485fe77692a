export type CopilotRoutes = {
  Insights: undefined;
};
