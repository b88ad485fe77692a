import { useState, type ReactNode } from 'react';
import { array, object } from 'yup';

import { ManagerField, RoleField, SitesField } from '../../components/team/AccessFields';
import { InviteDetails } from '../../components/team/InviteDetails';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmailField } from '../../components/ui/fields/EmailField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Row } from '../../components/ui/Layout';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { useSyncClient } from '../../context/services';
import { optionalEmailSchema } from '../../domain/accounts/validation';
import { useAccessibleSites, useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';
import type { Invite } from '../../types/team';

type InviteValues = Pick<Invite, 'role' | 'siteIds' | 'managerId'> & { email: string };

const TITLE = 'Invite someone';
const schema = object({ email: optionalEmailSchema, siteIds: array().min(1, 'Choose at least one site') });

export function NewInviteScreen({ navigation }: ScreenPropsOf<'NewInvite'>): ReactNode {
  const hasLoadedRecords = useHasLoadedRecords();
  const [invite, setInvite] = useState<Invite | null>(null);
  if (!hasLoadedRecords) return <MissingRecordScreen title={TITLE} isLoading />;
  if (!invite) return <InviteForm onCreated={setInvite} />;
  return (
    <Screen
      isNarrow
      title="Invite ready"
      footer={
        <Row gap="sm" wrap>
          <Button grow variant="outline" label="Invite another" onPress={() => setInvite(null)} />
          <Button grow label="Done" onPress={navigation.goBack} />
        </Row>
      }
    >
      <Card>
        <InviteDetails invite={invite} />
      </Card>
    </Screen>
  );
}

function InviteForm({ onCreated }: { onCreated(invite: Invite): void }): ReactNode {
  const { api } = useSyncClient();
  const member = useCurrentMember();
  const siteIds = useAccessibleSites().map(({ id }) => id);
  const form = useForm<InviteValues>({
    initialValues: {
      email: '',
      role: 'operator',
      siteIds: siteIds.length === 1 ? siteIds : [],
      managerId: member.id,
    },
    schema,
    async onSubmit({ email, managerId, ...access }) {
      const body = {
        ...access,
        email: email.trim() || null,
        managerId: access.role === 'operator' ? managerId : null,
      };
      onCreated(await api.sendRequest('post', '/invites', { body }));
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Create invite" needsConnection>
      <EmailField
        label="E-mail (optional)"
        hint="Leave it empty to share a code or a link yourself"
        placeholder="name@company.com"
        autoComplete="off"
        {...form.bindField('email')}
      />
      <RoleField choices={['operator', 'manager']} {...form.bindField('role')} />
      <SitesField {...form.bindField('siteIds')} />
      {form.values.role === 'operator' && <ManagerField {...form.bindField('managerId')} />}
    </FormScreen>
  );
}
