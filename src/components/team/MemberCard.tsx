import type { ReactNode } from 'react';

import { getMemberAppearance } from '../../domain/team/members';
import type { MemberRow } from '../../hooks/team/useMembers';
import { formatCount } from '../../utils/text';
import { EditUsage } from '../editLimits/EditUsage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

export function getMemberRowLabel(member: MemberRow): string {
  const edits = member.editCount === null ? [] : [`${formatCount(member.editCount, 'edit')} today`];
  return [member.displayName, getMemberAppearance(member).label, member.siteNames, ...edits].join(', ');
}

export function MemberCard({ member, onPress }: { member: MemberRow; onPress(): void }): ReactNode {
  return (
    <PressableCard label={getMemberRowLabel(member)} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Avatar name={member.displayName} size={44} />
        <Column grow>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="bodyStrong">{member.displayName}</AppText>
            <Badge {...getMemberAppearance(member)} />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {member.siteNames}
          </AppText>
          {member.managerName !== undefined && (
            <AppText variant="caption" color="textSecondary">{`Reports to ${member.managerName}`}</AppText>
          )}
        </Column>
      </Row>
      {member.editCount !== null && (
        <Row gap="md">
          <AppText variant="caption" color="textSecondary">
            Edits today
          </AppText>
          <EditUsage editCount={member.editCount} />
        </Row>
      )}
    </PressableCard>
  );
}
