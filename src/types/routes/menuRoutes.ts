export type MenuRoutes = {
  More: undefined;
  PendingChanges: undefined;
};
