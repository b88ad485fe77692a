import type { ReactNode } from 'react';

import { AuthLayout } from '../../components/accounts/AuthLayout';
import { AuthPrompt } from '../../components/accounts/AuthPrompt';
import {
  EMPTY_ACCOUNT,
  NewAccountFields,
  newAccountSchema,
} from '../../components/accounts/NewAccountFields';
import { ServerAddressPrompt } from '../../components/accounts/ServerAddressPrompt';
import { TextField } from '../../components/ui/fields/TextField';
import { createNameSchema } from '../../domain/validation';
import { useAuthentication } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

const schema = newAccountSchema.shape({ inviteCode: createNameSchema('Enter your invite code') });

export function RedeemInviteScreen({ navigation, route }: ScreenPropsOf<'RedeemInvite'>): ReactNode {
  const { redeemInvite } = useAuthentication();
  const form = useForm({
    initialValues: { ...EMPTY_ACCOUNT, inviteCode: route.params?.code ?? '' },
    schema,
    errorFields: {
      email_taken: 'email',
      invite_invalid: 'inviteCode',
      invite_expired: 'inviteCode',
      invite_used: 'inviteCode',
    },
    onSubmit: redeemInvite,
  });
  return (
    <AuthLayout title="Join your team">
      <TextField
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.bindField('inviteCode')}
      />
      <NewAccountFields form={form} submitLabel="Join" />
      <AuthPrompt question="Have an account?" label="Sign in" onPress={navigation.goBack} />
      <ServerAddressPrompt key={route.params?.server} linkedAddress={route.params?.server} />
    </AuthLayout>
  );
}
