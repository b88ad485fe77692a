import type { ReactNode } from 'react';

import { AuthLayout } from '../../components/accounts/AuthLayout';
import { AuthPrompt } from '../../components/accounts/AuthPrompt';
import {
  EMPTY_ACCOUNT,
  NewAccountFields,
  newAccountSchema,
} from '../../components/accounts/NewAccountFields';
import { TextField } from '../../components/ui/fields/TextField';
import { createNameSchema } from '../../domain/validation';
import { useAuthentication } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

const schema = newAccountSchema.shape({
  organisationName: createNameSchema('Enter your organisation’s name'),
});

export function SignUpScreen({ navigation }: ScreenPropsOf<'SignUp'>): ReactNode {
  const { signUp } = useAuthentication();
  const form = useForm({
    initialValues: { ...EMPTY_ACCOUNT, organisationName: '' },
    schema,
    errorFields: { email_taken: 'email' },
    onSubmit: signUp,
  });
  return (
    <AuthLayout
      title="Create an organisation"
      description="You become its admin and can invite your team next."
    >
      <TextField label="Organisation name" autoCapitalize="words" {...form.bindField('organisationName')} />
      <NewAccountFields form={form} submitLabel="Create organisation" />
      <AuthPrompt question="Have an account?" label="Sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
