export type InspectionRoutes = {
  InspectionList: undefined;
  InspectionTemplateList: undefined;
};
