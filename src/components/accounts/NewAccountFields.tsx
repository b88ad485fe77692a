import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { emailSchema, newPasswordSchema } from '../../domain/accounts/validation';
import { createNameSchema } from '../../domain/validation';
import type { FieldBinding, FormStatus } from '../../hooks/useForm';
import { Button } from '../ui/Button';
import { EmailField } from '../ui/fields/EmailField';
import { PasswordField } from '../ui/fields/PasswordField';
import { TextField } from '../ui/fields/TextField';
import { ErrorNotice } from '../ui/Notice';

export const EMPTY_ACCOUNT = { displayName: '', email: '', password: '' };
export const newAccountSchema = object({
  displayName: createNameSchema('Enter your name'),
  email: emailSchema,
  password: newPasswordSchema,
});

type Props = {
  form: FormStatus & { bindField(name: keyof typeof EMPTY_ACCOUNT): FieldBinding<string> };
  submitLabel: string;
};

export function NewAccountFields({ form, submitLabel }: Props): ReactNode {
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...form.bindField('displayName')}
      />
      <EmailField
        ref={emailRef}
        label="E-mail"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        hint="At least 8 characters"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
      <ErrorNotice message={form.submitError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
