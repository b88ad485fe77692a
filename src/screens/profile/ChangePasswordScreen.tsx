import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { NewPasswordField } from '../../components/profile/NewPasswordField';
import { PasswordField } from '../../components/ui/fields/PasswordField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { newPasswordSchema, passwordSchema } from '../../domain/accounts/validation';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';

const schema = object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: ScreenPropsOf<'ChangePassword'>): ReactNode {
  const { api } = useSyncClient();
  const showToast = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema,
    errorFields: { wrong_password: 'currentPassword' },
    async onSubmit(body) {
      await api.sendRequest('post', '/auth/change-password', { body });
      showToast('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Change password" needsConnection>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
        {...form.bindField('currentPassword')}
      />
      <NewPasswordField
        ref={newPasswordRef}
        onSubmitEditing={form.submitForm}
        {...form.bindField('newPassword')}
      />
      <Notice
        tone="blue"
        icon="information-circle"
        message="Your other devices will ask you to sign in again."
      />
    </FormScreen>
  );
}
