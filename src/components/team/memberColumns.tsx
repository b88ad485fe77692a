import { getMemberAppearance } from '../../domain/team/members';
import type { MemberRow } from '../../hooks/team/useMembers';
import { EditUsage } from '../editLimits/EditUsage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import type { TableColumn } from '../ui/DataTable';
import { Column } from '../ui/Layout';

export const MEMBER_COLUMNS: TableColumn<MemberRow>[] = [
  {
    title: 'Name',
    flex: 1.7,
    getSortValue: ({ displayName }) => displayName,
    renderCell: ({ displayName, email }) => (
      <>
        <Avatar name={displayName} size={36} />
        <Column grow>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {email ?? 'Account deleted'}
          </AppText>
        </Column>
      </>
    ),
  },
  {
    title: 'Role',
    getSortValue: (member) => getMemberAppearance(member).label,
    renderCell: (member) => <Badge {...getMemberAppearance(member)} />,
  },
  { title: 'Sites', flex: 1.2, getSortValue: ({ siteNames }) => siteNames },
  { title: 'Manager', isDesktopOnly: true, getSortValue: ({ managerName }) => managerName ?? '—' },
  {
    title: 'Edits today',
    flex: 1.2,
    getSortValue: ({ editCount }) => editCount ?? -1,
    renderCell: ({ editCount }) =>
      editCount === null ? <AppText variant="small">—</AppText> : <EditUsage editCount={editCount} />,
  },
];
