export type TeamRoutes = {
  Team: undefined;
  NewInvite: undefined;
  Alerts: undefined;
  OrganisationSettings: undefined;
};
