import type { ReactNode } from 'react';

import { PasswordField } from '../ui/fields/PasswordField';
import type { TextFieldProps } from '../ui/fields/TextField';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <PasswordField
      {...props}
      label="New password"
      hint="At least 8 characters"
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
