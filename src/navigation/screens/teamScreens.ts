import { AlertPreferencesScreen } from '../../screens/notifications/AlertPreferencesScreen';
import { AlertsScreen } from '../../screens/notifications/AlertsScreen';
import { OrganisationSettingsScreen } from '../../screens/organisation/OrganisationSettingsScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ResetPasswordScreen } from '../../screens/profile/ResetPasswordScreen';
import { MemberDetailScreen } from '../../screens/team/MemberDetailScreen';
import { NewInviteScreen } from '../../screens/team/NewInviteScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import type { TeamRoutes } from '../../types/routes/teamRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const teamScreens: ScreenDefinitions<TeamRoutes> = {
  Team: { component: TeamScreen, title: 'Team', path: 'team', access: 'manager' },
  MemberDetail: {
    component: MemberDetailScreen,
    title: 'Member',
    path: 'team/members/:id',
    access: 'manager',
  },
  NewInvite: { component: NewInviteScreen, title: 'Invite', path: 'team/invite', access: 'manager' },
  Alerts: { component: AlertsScreen, title: 'Alerts', path: 'alerts' },
  AlertPreferences: { component: AlertPreferencesScreen, title: 'E-mail alerts', path: 'alerts/email' },
  OrganisationSettings: {
    component: OrganisationSettingsScreen,
    title: 'Organisation',
    path: 'organisation',
    access: 'admin',
  },
  Profile: { component: ProfileScreen, title: 'Profile', path: 'settings/profile' },
  ChangePassword: { component: ChangePasswordScreen, title: 'Change password', path: 'settings/password' },
  DeleteAccount: { component: DeleteAccountScreen, title: 'Delete account', path: 'settings/delete-account' },
  ResetPassword: {
    component: ResetPasswordScreen,
    title: 'Reset password',
    path: 'reset-password',
    access: 'signedOut',
  },
};
