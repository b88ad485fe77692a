import { useState, type ReactNode } from 'react';

import { CopyableCode } from './CopyableCode';
import { useSyncClient } from '../../context/services';
import { useForm } from '../../hooks/useForm';
import type { Member, Schemas } from '../../types/api';
import { DEVICE_TIMEZONE, formatTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

export function ResetCodeSheet({ member, onClose }: { member: Member; onClose(): void }): ReactNode {
  const { api } = useSyncClient();
  const [resetCode, setResetCode] = useState<Schemas['ResetCodeResponse'] | null>(null);
  const form = useForm({
    initialValues: {},
    async onSubmit() {
      setResetCode(
        await api.sendRequest('post', '/members/{user_id}/reset-code', { path: { user_id: member.id } }),
      );
    },
  });
  return (
    <Sheet
      title="Password reset code"
      onClose={onClose}
      footer={
        resetCode ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <SubmitButton form={form} submitLabel="Create code" needsConnection />
        )
      }
    >
      <AppText color="textSecondary">
        {`Give the code only to ${member.displayName}. They enter it from the sign-in screen, with ${member.email}, to choose a new password.`}
      </AppText>
      {resetCode && (
        <CopyableCode
          code={resetCode.code}
          caption={`Works once, until ${formatTime(resetCode.expiresAt, DEVICE_TIMEZONE)}`}
        />
      )}
    </Sheet>
  );
}
