export type WorkOrderRoutes = {
  WorkOrderList: undefined;
  WorkOrderDetail: { id: string };
  /** `sourceId` names an earlier work order to start from. */
  NewWorkOrder: { assetId?: string; title?: string; sourceId?: string } | undefined;
  WorkOrderEditor: { id: string };
};
