export type InspectionRoutes = {
  InspectionList: undefined;
  /** Without `assetId`, the run inspects the template's site. */
  InspectionRun: { templateId: string; assetId?: string };
  InspectionRunDetail: { id: string };
  InspectionRecords: { assetId?: string; templateId?: string } | undefined;
  InspectionTemplateList: undefined;
  /** `sourceId` names a template to duplicate, and `starterKey` a starter template. */
  NewInspectionTemplate: { sourceId?: string; starterKey?: string } | undefined;
  InspectionTemplateEditor: { id: string };
};
