import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SiteList } from '../../components/organisation/SiteList';
import { InviteList } from '../../components/team/InviteList';
import { MemberList } from '../../components/team/MemberList';
import { TeamList } from '../../components/team/TeamList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { UnderlineTabs, type Tab } from '../../components/ui/Tabs';
import { useScopedMembers } from '../../hooks/team/useMembers';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import type { ScreenPropsOf } from '../../types/navigation';
import type { TeamTab } from '../../types/routes/teamRoutes';
import { formatCount } from '../../utils/text';

const TABS: Tab<TeamTab>[] = [
  { value: 'members', label: 'Members' },
  { value: 'teams', label: 'Teams' },
  { value: 'invites', label: 'Invites' },
  { value: 'sites', label: 'Sites' },
];

export function TeamScreen({ navigation, route }: ScreenPropsOf<'Team'>): ReactNode {
  const { isPhone } = useBreakpoint();
  const memberCount = useScopedMembers().filter(({ isActive }) => isActive).length;
  const activeTab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'members';
  return (
    <Screen
      isTopLevel
      isScrollable={activeTab !== 'members'}
      title="Team"
      subtitle={memberCount > 0 ? formatCount(memberCount, 'member') : undefined}
      headerActions={
        <Button
          variant={isPhone ? 'link' : 'primary'}
          icon="person-add"
          label="Invite"
          onPress={() => navigation.navigate('NewInvite')}
        />
      }
      toolbar={
        <View style={{ paddingHorizontal: isPhone ? spacing.xs : spacing.xl }}>
          <UnderlineTabs tabs={TABS} value={activeTab} onChange={(tab) => navigation.setParams({ tab })} />
        </View>
      }
    >
      {activeTab === 'members' && <MemberList />}
      {activeTab === 'teams' && <TeamList />}
      {activeTab === 'invites' && <InviteList />}
      {activeTab === 'sites' && <SiteList />}
    </Screen>
  );
}
