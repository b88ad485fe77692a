import { useState, type ReactNode } from 'react';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(
  props: TextFieldProps & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
