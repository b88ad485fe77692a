import type { ReactNode } from 'react';

import { useConfirmation, type Confirmation } from '../../context/confirmation';
import { useForm } from '../../hooks/useForm';
import type { IconName } from '../../theme/appearance';
import { SubmitButton } from '../ui/SubmitButton';

type Props = { label: string; icon: IconName; confirmation: Confirmation; onConfirm(): Promise<unknown> };

/** A button for an online write that asks first, and shows its own progress and error. */
export function ConfirmedWriteButton({ label, icon, confirmation, onConfirm }: Props): ReactNode {
  const requestConfirmation = useConfirmation();
  const form = useForm({
    initialValues: {},
    async onSubmit() {
      if (await requestConfirmation(confirmation)) await onConfirm();
    },
  });
  return (
    <SubmitButton form={form} submitLabel={label} submitIcon={icon} submitVariant="link" needsConnection />
  );
}
