import type { ReactNode } from 'react';

import { getRoleLabel } from '../../domain/permissions';
import { useSiteMembers } from '../../hooks/organisation/useOrganisation';
import type { FieldBinding } from '../../hooks/useForm';
import { MultiSelectField } from '../ui/fields/SelectField';

export function AssigneeField({
  siteId,
  ...binding
}: FieldBinding<string[]> & { siteId: string }): ReactNode {
  const options = useSiteMembers(siteId).map((member) => ({
    value: member.id,
    label: member.displayName,
    description: getRoleLabel(member),
  }));
  return <MultiSelectField label="Assignees" placeholder="Unassigned" options={options} {...binding} />;
}
