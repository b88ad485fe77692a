import { RedeemInviteScreen } from '../../screens/accounts/RedeemInviteScreen';
import { SettingsScreen } from '../../screens/accounts/SettingsScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import type { AccountRoutes } from '../../types/routes/accountRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const accountScreens: ScreenDefinitions<AccountRoutes> = {
  SignIn: { component: SignInScreen, title: 'Sign in', path: 'sign-in', access: 'signedOut' },
  SignUp: { component: SignUpScreen, title: 'Create an organisation', path: 'sign-up', access: 'signedOut' },
  RedeemInvite: { component: RedeemInviteScreen, title: 'Join your team', path: 'join', access: 'signedOut' },
  Settings: { component: SettingsScreen, title: 'Settings', path: 'settings' },
};
