import type { ReactNode } from 'react';
import { object } from 'yup';

import { longTextSchema } from '../../domain/validation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const schema = object({ reason: longTextSchema });

export function CancelSheet({
  workOrder: { id, title },
  onClose,
}: {
  workOrder: WorkOrder;
  onClose(): void;
}): ReactNode {
  const saveMutations = useSaveMutations();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    async onSubmit({ reason }) {
      await saveMutations({ type: 'work_order.cancel', payload: { id, reason: reason.trim() || null } });
      onClose();
    },
  });
  return (
    <FormSheet
      title="Cancel this work order?"
      form={form}
      submitLabel="Cancel work order"
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText color="textSecondary">{`“${title}” moves to Done as cancelled and cannot be reopened.`}</AppText>
      <TextField label="Reason (optional)" returnKeyType="done" {...form.bindField('reason')} />
    </FormSheet>
  );
}
