import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from './Button';
import { ErrorNotice, Notice } from './Notice';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import type { FormStatus } from '../../hooks/useForm';
import type { IconName } from '../../theme/appearance';

export type SubmitButtonProps = {
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  submitIcon?: IconName;
  /** Disables the button, with the reason, while the device is offline. */
  needsConnection?: boolean;
};

export function SubmitButton({
  form,
  submitLabel,
  submitVariant,
  submitIcon,
  needsConnection,
}: SubmitButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const isBlocked = needsConnection && !isOnline;
  return (
    <>
      {isBlocked ? (
        <Notice tone="grey" icon="cloud-offline" message="This needs a connection" />
      ) : (
        <ErrorNotice message={form.submitError} />
      )}
      <Button
        label={submitLabel}
        variant={submitVariant}
        icon={submitIcon}
        disabled={isBlocked}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
