import type { ReactNode } from 'react';

import { ErrorState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { Logo } from '../../components/ui/Logo';
import { useTheme } from '../../context/theme';

/** Continues the native splash screen while storage is read. */
export function LaunchScreen({
  errorMessage,
  onRetry,
}: {
  errorMessage: string | null;
  onRetry(): void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column grow align="center" justify="center" style={!errorMessage && { backgroundColor: colors.brand }}>
      {errorMessage ? <ErrorState message={errorMessage} onRetry={onRetry} /> : <Logo size={104} />}
    </Column>
  );
}
