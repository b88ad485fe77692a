export type CopilotRoutes = {
  AssetCopilot: { id: string };
  WorkOrderCopilot: { id: string };
  Insights: undefined;
};
