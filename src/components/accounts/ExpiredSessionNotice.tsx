import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import { useStore } from 'zustand';

import { useSessionStore, useSignedInMember } from '../../context/services';
import { passwordSchema } from '../../domain/accounts/validation';
import { useAuthentication } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import { AppText } from '../ui/AppText';
import { PasswordField } from '../ui/fields/PasswordField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';

/** Asks for the password without interrupting work, because changes keep queuing meanwhile. */
export function ExpiredSessionNotice({ fallback = null }: { fallback?: ReactNode }): ReactNode {
  const isExpired = useStore(useSessionStore().store, (state) => state.isExpired);
  return isExpired ? <PasswordPrompt /> : fallback;
}

const schema = object({ password: passwordSchema });

function PasswordPrompt(): ReactNode {
  const { email } = useSignedInMember();
  const { signIn } = useAuthentication();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    initialValues: { email, password: '' },
    schema,
    errorFields: { invalid_credentials: 'password' },
    onSubmit: signIn,
  });

  function closeSheet(): void {
    form.resetForm();
    setIsOpen(false);
  }

  return (
    <>
      <Notice
        tone="amber"
        icon="key"
        title="Your session has ended."
        message="Enter your password to keep syncing."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title="Sign in again"
          form={form}
          submitLabel="Sign in"
          needsConnection
          onClose={closeSheet}
        >
          <AppText color="textSecondary">{`Your changes are safe on this device. Enter the password for ${email} to send them.`}</AppText>
          <PasswordField
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
            {...form.bindField('password')}
          />
        </FormSheet>
      )}
    </>
  );
}
