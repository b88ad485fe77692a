import type { ReactNode } from 'react';

import { useSiteMembers } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import type { FieldBinding } from '../../hooks/useForm';
import { sortByName } from '../../utils/sorting';
import { listMemberOptions } from '../team/memberOptions';
import { Chip, ChipBar } from '../ui/Chip';
import { MultiSelectField } from '../ui/fields/SelectField';

export function AssigneeField({
  siteId,
  ...binding
}: FieldBinding<string[]> & { siteId: string }): ReactNode {
  const { value: assigneeIds, onChange } = binding;
  const siteMembers = useSiteMembers(siteId);
  const siteMemberIds = new Set(siteMembers.map(({ id }) => id));
  // An assignee who has since left the site stays listed, so that they can be removed.
  const formerMembers = useRecords('members').filter(
    ({ id }) => assigneeIds.includes(id) && !siteMemberIds.has(id),
  );
  const siteTeams = sortByName(
    useRecords('teams')
      .map((team) => ({ ...team, memberIds: team.memberIds.filter((id) => siteMemberIds.has(id)) }))
      .filter(({ memberIds }) => memberIds.length > 0),
  );

  const teamChips = siteTeams.map(({ id, name, memberIds }) => {
    const isSelected = memberIds.every((memberId) => assigneeIds.includes(memberId));
    const otherIds = assigneeIds.filter((assigneeId) => !memberIds.includes(assigneeId));
    return (
      <Chip
        key={id}
        role="checkbox"
        label={`${name} · ${memberIds.length}`}
        accessibilityLabel={`Team ${name}`}
        trailingIcon={isSelected ? 'checkmark' : 'people'}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, ...memberIds])}
      />
    );
  });
  return (
    <MultiSelectField
      label="Assignees"
      placeholder="Unassigned"
      options={listMemberOptions([...siteMembers, ...formerMembers])}
      sheetHeader={teamChips.length > 0 && <ChipBar>{teamChips}</ChipBar>}
      {...binding}
    />
  );
}
