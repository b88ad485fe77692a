import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { SignOutButton } from '../../components/accounts/SignOutButton';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSignedInMember } from '../../context/services';
import { getRoleLabel, isManager } from '../../domain/permissions';
import { useCurrentMember, useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useLastSyncLabel, useSyncSummary } from '../../hooks/sync/useSyncSummary';
import type { ScreenPropsOf } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenPropsOf<'Settings'>): ReactNode {
  const { email } = useSignedInMember();
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const { label, icon, tone } = useSyncSummary();
  const lastSyncLabel = useLastSyncLabel();
  return (
    <Screen isTopLevel isNarrow title="Settings" subtitle={organisation?.name}>
      <ListCard>
        <ListRow
          leading={<Avatar name={member.displayName} size={42} />}
          title={member.displayName}
          subtitle={`${getRoleLabel(member)} · ${email}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="key"
          tone="amber"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="mail"
          tone="violet"
          title="Alerts by e-mail"
          onPress={() => navigation.navigate('AlertPreferences')}
        />
      </ListCard>
      <SectionHeading title="This device" />
      <ListCard>
        <ListRow
          icon={icon}
          tone={tone}
          title={label}
          subtitle={lastSyncLabel}
          onPress={() => navigation.navigate('PendingChanges')}
        />
      </ListCard>
      {isManager(member) && (
        <>
          <SectionHeading title="Organisation" />
          <ListCard>
            {member.isAdmin && (
              <ListRow
                icon="business"
                tone="blue"
                title="Organisation Settings"
                subtitle="Sites, daily edit limit, ERP link"
                onPress={() => navigation.navigate('OrganisationSettings')}
              />
            )}
            <ListRow
              icon="document-text"
              tone="violet"
              title="Import a spreadsheet"
              subtitle="Assets, parts, work or schedules"
              onPress={() => navigation.navigate('Import')}
            />
          </ListCard>
        </>
      )}
      <SignOutButton />
      <ListCard>
        <ListRow
          icon="trash"
          tone="red"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
      >{`Tappet ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </Screen>
  );
}
