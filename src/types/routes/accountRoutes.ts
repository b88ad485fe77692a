export type AccountRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  RedeemInvite: { code?: string; server?: string } | undefined;
  Settings: undefined;
};
