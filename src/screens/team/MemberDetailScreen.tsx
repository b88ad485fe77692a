import { useState, type ReactNode } from 'react';

import { EditUsageCard } from '../../components/editLimits/EditUsageCard';
import { MemberAccessSheet } from '../../components/team/MemberAccessSheet';
import { MemberAdminActions } from '../../components/team/MemberAdminActions';
import { OpenWorkCard } from '../../components/team/OpenWorkCard';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { LabelledValue } from '../../components/ui/LabelledValue';
import { Column, Row } from '../../components/ui/Layout';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { canChangeRole, getMemberAppearance } from '../../domain/team/members';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecords } from '../../hooks/records/useRecords';
import { useMemberRows, type MemberRow } from '../../hooks/team/useMembers';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenPropsOf } from '../../types/navigation';

export function MemberDetailScreen({ route }: ScreenPropsOf<'MemberDetail'>): ReactNode {
  const viewer = useCurrentMember();
  const { isPhone } = useBreakpoint();
  const hasLoadedRecords = useHasLoadedRecords();
  const member = useMemberRows().find(({ id }) => id === route.params.id);
  const [isEditing, setIsEditing] = useState(false);
  if (!member || !hasLoadedRecords)
    return <MissingRecordScreen title="Member" isLoading={!hasLoadedRecords} />;

  const canEdit = member.isActive && canChangeRole(viewer, member);
  const canAdminister = viewer.isAdmin && member.id !== viewer.id && member.email !== null;
  return (
    <Screen
      title={member.displayName}
      headerActions={
        canEdit && (
          <Button
            variant={isPhone ? 'link' : 'secondary'}
            icon="create-outline"
            label="Edit"
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <SplitColumns
        side={
          <>
            <OpenWorkCard member={member} />
            {canAdminister && <MemberAdminActions member={member} />}
          </>
        }
      >
        <MemberSummaryCard member={member} />
        {member.editCount !== null && <EditUsageCard editCount={member.editCount} />}
      </SplitColumns>
      {isEditing && <MemberAccessSheet member={member} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

function MemberSummaryCard({ member }: { member: MemberRow }): ReactNode {
  const teamNames = useRecords('teams')
    .filter(({ memberIds }) => memberIds.includes(member.id))
    .map(({ name }) => name);
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={member.displayName} size={56} />
          <Column grow gap="xs">
            <Row>
              <Badge {...getMemberAppearance(member)} />
            </Row>
            <AppText selectable color="textSecondary">
              {member.email ?? 'Account deleted'}
            </AppText>
          </Column>
        </Row>
        <Divider />
        <Row gap="md" align="flex-start" wrap>
          <LabelledValue label="Sites">{member.siteNames}</LabelledValue>
          <LabelledValue label="Manager">{member.managerName ?? 'None'}</LabelledValue>
          <LabelledValue label="Teams">{teamNames.join(', ') || 'None'}</LabelledValue>
        </Row>
      </Column>
    </Card>
  );
}
