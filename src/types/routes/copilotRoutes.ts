export type CopilotRoutes = {
  AssetCopilot: { id: string };
  WorkOrderCopilot: { id: string };
  Insights: { siteId?: string } | undefined;
};
