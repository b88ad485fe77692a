export type TeamTab = 'members' | 'teams' | 'invites' | 'sites';

export type TeamRoutes = {
  Team: { tab?: TeamTab } | undefined;
  MemberDetail: { id: string };
  NewInvite: undefined;
  Alerts: undefined;
  OrganisationSettings: undefined;
  ResetPassword: { email?: string; code?: string } | undefined;
  Profile: undefined;
  ChangePassword: undefined;
  AlertPreferences: undefined;
  DeleteAccount: undefined;
};
