import { useState, type ReactNode } from 'react';
import { object } from 'yup';

import { longTextSchema } from '../../domain/validation';
import { findRunningTimer, isRunning } from '../../domain/workOrders/timeEntries';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { Appearance } from '../../theme/appearance';
import type { WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { DividedList } from '../ui/Divider';
import { TextField } from '../ui/fields/TextField';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

const COMMON_REASONS: Appearance[] = [
  { label: 'Waiting for parts', icon: 'cog', tone: 'orange' },
  { label: 'Waiting for access', icon: 'lock-closed', tone: 'amber' },
  { label: 'Called to another job', icon: 'swap-horizontal', tone: 'violet' },
  { label: 'Break', icon: 'cafe', tone: 'green' },
  { label: 'End of shift', icon: 'moon', tone: 'blue' },
];

const schema = object({ reason: longTextSchema });

export function PauseSheet({ workOrder, onClose }: { workOrder: WorkOrder; onClose(): void }): ReactNode {
  const { userId } = useCurrentMember();
  const saveMutations = useSaveMutations();
  const [isTyping, setIsTyping] = useState(false);
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    async onSubmit({ reason }) {
      await saveMutations({
        type: 'work_order.pause',
        payload: { id: workOrder.id, reason: reason.trim() || null },
      });
      onClose();
    },
  });
  const hasOtherTimers = workOrder.timeEntries.some((entry) => isRunning(entry) && entry.userId !== userId);

  function submitReason(reason: string): void {
    form.setValues({ reason });
    void form.submitForm();
  }

  return (
    <Sheet
      title="Why are you pausing?"
      hasUnsavedInput={isTyping && form.isDirty}
      onClose={onClose}
      footer={isTyping && <SubmitButton form={form} submitLabel="Pause work" submitIcon="pause" />}
    >
      {hasOtherTimers && (
        <AppText variant="small" color="textSecondary">
          {findRunningTimer(workOrder, userId)
            ? 'Only your timer stops. The others keep working.'
            : 'Everyone’s timer stops.'}
        </AppText>
      )}
      {isTyping ? (
        <TextField
          autoFocus
          label="Reason"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
          {...form.bindField('reason')}
        />
      ) : (
        <>
          <ErrorNotice message={form.submitError} />
          <DividedList>
            {COMMON_REASONS.map(({ label, icon, tone }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                tone={tone}
                trailing={false}
                onPress={() => submitReason(label)}
              />
            ))}
            <ListRow title="Another reason" icon="create" onPress={() => setIsTyping(true)} />
          </DividedList>
        </>
      )}
    </Sheet>
  );
}
