import type { ReactNode } from 'react';

import { listMemberOptions } from './memberOptions';
import { getRoleLabel, isManager } from '../../domain/permissions';
import { parseRoleChoice, type RoleChoice } from '../../domain/team/members';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useScopedMembers } from '../../hooks/team/useMembers';
import type { FieldBinding } from '../../hooks/useForm';
import { PickerField } from '../ui/fields/PickerField';
import { MultiSelectField, SelectField } from '../ui/fields/SelectField';
import { listRecordOptions } from '../ui/options';

const ROLE_DESCRIPTIONS: Record<RoleChoice, string> = {
  operator: 'Does the work, runs inspections and reports problems',
  manager: 'Also plans and assigns work, and manages assets and parts',
  admin: 'A manager of every site, who also manages members and settings',
};

export function RoleField<Choice extends RoleChoice>({
  choices,
  ...binding
}: FieldBinding<Choice> & { choices: Choice[] }): ReactNode {
  const options = choices.map((value) => ({ value, label: getRoleLabel(parseRoleChoice(value)) }));
  return <PickerField label="Role" hint={ROLE_DESCRIPTIONS[binding.value]} options={options} {...binding} />;
}

export function SitesField(props: FieldBinding<string[]> & { hint?: string }): ReactNode {
  const options = listRecordOptions(useAccessibleSites());
  return <MultiSelectField label="Sites" placeholder="Choose sites" options={options} {...props} />;
}

export function ManagerField({
  memberId,
  ...binding
}: FieldBinding<string | null> & { memberId?: string }): ReactNode {
  const managers = useScopedMembers().filter(
    (member) => member.isActive && isManager(member) && member.id !== memberId,
  );
  return (
    <SelectField
      isClearable
      label="Manager"
      hint="Gets an alert when they reach the daily edit limit"
      placeholder="The site’s managers"
      options={listMemberOptions(managers)}
      {...binding}
    />
  );
}
