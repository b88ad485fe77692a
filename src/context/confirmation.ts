import { createContext } from 'react';

import { useRequiredContext } from './services';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the user and resolves to their answer once the dialog has closed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
