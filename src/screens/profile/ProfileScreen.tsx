import type { ReactNode } from 'react';
import { object } from 'yup';

import { Card } from '../../components/ui/Card';
import { TextField } from '../../components/ui/fields/TextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { LabelledValue } from '../../components/ui/LabelledValue';
import { Row } from '../../components/ui/Layout';
import { useSignedInMember } from '../../context/services';
import { getRoleLabel } from '../../domain/permissions';
import { formatMemberSites } from '../../domain/team/members';
import { createNameSchema } from '../../domain/validation';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordMap } from '../../hooks/records/useRecords';
import { useUpdateMember } from '../../hooks/team/useUpdateMember';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

const schema = object({ displayName: createNameSchema('Enter your name') });

export function ProfileScreen({ navigation }: ScreenPropsOf<'Profile'>): ReactNode {
  const { email } = useSignedInMember();
  const member = useCurrentMember();
  const manager = useRecord('members', member.managerId);
  const sites = useRecordMap('sites');
  const updateMember = useUpdateMember(member.id);
  const form = useForm({
    initialValues: { displayName: member.displayName },
    schema,
    async onSubmit(body) {
      await updateMember(body);
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Profile" subtitle={email} form={form} submitLabel="Save" needsConnection>
      <TextField
        label="Your name"
        hint="Your team sees it on your work"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('displayName')}
      />
      <Card>
        <Row gap="md" align="flex-start" wrap>
          <LabelledValue label="Role">{getRoleLabel(member)}</LabelledValue>
          <LabelledValue label="Sites">{formatMemberSites(member, sites)}</LabelledValue>
          {manager && <LabelledValue label="Manager">{manager.displayName}</LabelledValue>}
        </Row>
      </Card>
    </FormScreen>
  );
}
