export type AccountRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  RedeemInvite: { code?: string } | undefined;
  Settings: undefined;
};
