import type { ReactNode } from 'react';

import { SheetFrame, type SheetProps } from './SheetFrame';
import { useDialog } from './useDialog';
import { ConfirmationContext, DISCARD_CONFIRMATION } from '../../context/confirmation';

/** A sheet with its own confirmation dialog, because iOS presents a modal only from inside the topmost one. */
export function Sheet({
  hasUnsavedInput,
  onClose,
  children,
  ...props
}: SheetProps & { hasUnsavedInput?: boolean }): ReactNode {
  const { requestConfirmation, dialog } = useDialog();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetFrame {...props} onClose={requestClose}>
        {children}
        {dialog}
      </SheetFrame>
    </ConfirmationContext>
  );
}
