import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="you@company.com"
      {...props}
    />
  );
}
