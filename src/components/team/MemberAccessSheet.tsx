import { useState, type ReactNode } from 'react';
import { array, object } from 'yup';

import { ManagerField, RoleField, SitesField } from './AccessFields';
import { getRoleChoice, parseRoleChoice } from '../../domain/team/members';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useUpdateMember } from '../../hooks/team/useUpdateMember';
import { useForm } from '../../hooks/useForm';
import type { Member } from '../../types/api';
import { pickChangedFields } from '../../utils/objects';
import { FormSheet } from '../ui/FormSheet';

const schema = object({
  siteIds: array().when('role', ([role], siteIds) =>
    role === 'admin' ? siteIds : siteIds.min(1, 'Choose at least one site'),
  ),
});

export function MemberAccessSheet({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const { isAdmin } = useCurrentMember();
  const updateMember = useUpdateMember(member.id);
  // Only fields that differ from this version are sent, so a concurrent change to another field survives.
  const [initialMember] = useState(member);
  const form = useForm({
    initialValues: { role: getRoleChoice(member), siteIds: member.siteIds, managerId: member.managerId },
    schema: isAdmin ? schema : undefined,
    errorFields: { last_admin: 'role' },
    async onSubmit({ role, ...fields }) {
      await updateMember(pickChangedFields(initialMember, { ...fields, ...parseRoleChoice(role) }));
      onClose();
    },
  });
  const { role } = form.values;
  return (
    <FormSheet title={member.displayName} form={form} submitLabel="Save" needsConnection onClose={onClose}>
      <RoleField
        choices={isAdmin ? ['operator', 'manager', 'admin'] : ['operator', 'manager']}
        {...form.bindField('role')}
      />
      {isAdmin && (
        <SitesField
          hint={
            role === 'admin'
              ? 'An admin sees every site, and gets the alerts of these'
              : 'They see only the work and assets of these sites'
          }
          {...form.bindField('siteIds')}
        />
      )}
      {isAdmin && role === 'operator' && (
        <ManagerField memberId={member.id} {...form.bindField('managerId')} />
      )}
    </FormSheet>
  );
}
