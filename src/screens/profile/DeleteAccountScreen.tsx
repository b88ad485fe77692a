import type { ReactNode } from 'react';
import { object } from 'yup';

import { EmptyState } from '../../components/ui/EmptyState';
import { PasswordField } from '../../components/ui/fields/PasswordField';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useConfirmation } from '../../context/confirmation';
import { useSignedInMember } from '../../context/services';
import { passwordSchema } from '../../domain/accounts/validation';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useRecords } from '../../hooks/records/useRecords';
import { useConflictCount, usePendingCount } from '../../hooks/sync/useQueue';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatCount } from '../../utils/text';

const TITLE = 'Delete account';
const schema = object({ password: passwordSchema });

export function DeleteAccountScreen({ navigation }: ScreenPropsOf<'DeleteAccount'>): ReactNode {
  const { member } = useSignedInMember();
  const otherMembers = useRecords('members').filter(({ id, isActive }) => isActive && id !== member.id);
  const unsentCount = usePendingCount() + useConflictCount();

  if (unsentCount > 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cloud-upload"
          tone="amber"
          title={`${formatCount(unsentCount, 'change')} not sent`}
          message="Send or discard your changes before you delete your account."
          action={{ label: 'Review your changes', onPress: () => navigation.navigate('PendingChanges') }}
        />
      </Screen>
    );
  }
  if (otherMembers.length > 0 && !otherMembers.some(({ isAdmin }) => isAdmin)) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="key"
          tone="violet"
          title="You are the only admin"
          message="Make someone else an admin before you delete your account."
          action={{ label: 'Open Team', onPress: () => navigation.navigate('Team') }}
        />
      </Screen>
    );
  }
  return <DeleteAccountForm isOnlyMember={otherMembers.length === 0} />;
}

function DeleteAccountForm({ isOnlyMember }: { isOnlyMember: boolean }): ReactNode {
  const { client, email } = useSignedInMember();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const form = useForm({
    initialValues: { password: '' },
    schema,
    errorFields: { wrong_password: 'password' },
    async onSubmit(body) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message: `${email} will no longer be able to sign in. This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await client.api.sendRequest('post', '/auth/delete-account', { body });
      await signOut();
    },
  });
  return (
    <FormScreen
      title={TITLE}
      subtitle={email}
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
      needsConnection
    >
      {isOnlyMember && (
        <Notice
          tone="amber"
          icon="warning"
          title="You are the only member."
          message="Nobody will be able to open your organisation’s records again."
        />
      )}
      <ListCard>
        <ListRow
          icon="trash"
          tone="red"
          title="What is deleted"
          subtitle="Your e-mail address, your password and your sign-in on every device"
        />
        <ListRow
          icon="document-text"
          title="What your organisation keeps"
          subtitle="Your name on the work, comments and inspections that you recorded or signed"
        />
      </ListCard>
      <PasswordField
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
    </FormScreen>
  );
}
