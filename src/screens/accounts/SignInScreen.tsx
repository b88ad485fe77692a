import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from '../../components/accounts/AuthLayout';
import { AuthPrompt } from '../../components/accounts/AuthPrompt';
import { DeactivationNotice } from '../../components/accounts/DeactivationNotice';
import { ServerAddressPrompt } from '../../components/accounts/ServerAddressPrompt';
import { UnsentChangesNotice } from '../../components/accounts/UnsentChangesNotice';
import { Button } from '../../components/ui/Button';
import { EmailField } from '../../components/ui/fields/EmailField';
import { PasswordField } from '../../components/ui/fields/PasswordField';
import { ErrorNotice } from '../../components/ui/Notice';
import { emailSchema, passwordSchema } from '../../domain/accounts/validation';
import { useAuthentication } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

const schema = object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenPropsOf<'SignIn'>): ReactNode {
  const { signIn } = useAuthentication();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema,
    errorFields: { invalid_credentials: 'password' },
    onSubmit: signIn,
  });
  return (
    <AuthLayout title="Sign in">
      <DeactivationNotice />
      <UnsentChangesNotice />
      <EmailField
        label="E-mail"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        labelAction={
          <Button
            variant="link"
            label="Forgot?"
            accessibilityLabel="Forgot your password?"
            onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
          />
        }
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
      <ErrorNotice message={form.submitError} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        icon="ticket-outline"
        label="I have an invite code"
        onPress={() => navigation.navigate('RedeemInvite')}
      />
      <AuthPrompt
        question="New here?"
        label="Create an organisation"
        onPress={() => navigation.navigate('SignUp')}
      />
      <ServerAddressPrompt />
    </AuthLayout>
  );
}
