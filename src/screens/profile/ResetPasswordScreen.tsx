import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from '../../components/accounts/AuthLayout';
import { AuthPrompt } from '../../components/accounts/AuthPrompt';
import { NewPasswordField } from '../../components/profile/NewPasswordField';
import { Button } from '../../components/ui/Button';
import { EmailField } from '../../components/ui/fields/EmailField';
import { TextField } from '../../components/ui/fields/TextField';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { emailSchema, newPasswordSchema } from '../../domain/accounts/validation';
import { createNameSchema } from '../../domain/validation';
import { useAnonymousApi, useAuthentication } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

type CodeStep = { email: string; code?: string; instructions?: string };

const MAIL_INSTRUCTIONS = 'If this address has an account, a code is on its way. It works for an hour.';
const ADMIN_INSTRUCTIONS = 'This server does not send e-mail. Ask your admin for a reset code.';

const requestSchema = object({ email: emailSchema });
const resetSchema = requestSchema.shape({
  code: createNameSchema('Enter your reset code'),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({ navigation, route }: ScreenPropsOf<'ResetPassword'>): ReactNode {
  const { email = '', code } = route.params ?? {};
  const [requestedStep, setRequestedStep] = useState<CodeStep | null>(null);
  const codeStep = code ? { email, code } : requestedStep;
  return (
    <AuthLayout title={codeStep ? 'Choose a new password' : 'Reset your password'}>
      {codeStep ? (
        <NewPasswordForm key={code} {...codeStep} />
      ) : (
        <CodeRequestForm email={email} onContinue={setRequestedStep} />
      )}
      <AuthPrompt question="Remembered it?" label="Sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}

function CodeRequestForm({
  email,
  onContinue,
}: {
  email: string;
  onContinue(step: CodeStep): void;
}): ReactNode {
  const api = useAnonymousApi();
  const form = useForm({
    initialValues: { email },
    schema: requestSchema,
    async onSubmit(body) {
      const { isMailConfigured } = await api.sendRequest('post', '/auth/request-reset-code', { body });
      onContinue({ ...body, instructions: isMailConfigured ? MAIL_INSTRUCTIONS : ADMIN_INSTRUCTIONS });
    },
  });
  return (
    <>
      <EmailField
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
        {...form.bindField('email')}
      />
      <ErrorNotice message={form.submitError} />
      <Button label="Send me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        icon="key-outline"
        label="I have a code"
        onPress={() => onContinue(form.values)}
      />
    </>
  );
}

function NewPasswordForm({ email, code = '', instructions }: CodeStep): ReactNode {
  const { resetPassword } = useAuthentication();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email, code, newPassword: '' },
    schema: resetSchema,
    errorFields: { reset_code_invalid: 'code' },
    onSubmit: resetPassword,
  });
  return (
    <>
      {instructions !== undefined && <Notice tone="blue" icon="mail" message={instructions} />}
      <EmailField label="E-mail" {...form.bindField('email')} />
      <TextField
        label="Reset code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField('code')}
      />
      <NewPasswordField
        ref={passwordRef}
        onSubmitEditing={form.submitForm}
        {...form.bindField('newPassword')}
      />
      <ErrorNotice message={form.submitError} />
      <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
