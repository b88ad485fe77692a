import type { ReactNode } from 'react';

import { useDialog } from './useDialog';
import { ConfirmationContext } from '../../context/confirmation';

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const { requestConfirmation, dialog } = useDialog();
  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialog}
    </ConfirmationContext>
  );
}
