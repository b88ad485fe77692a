import type { ReactNode } from 'react';
import { object } from 'yup';

import type { InspectionRun } from '../../domain/inspections/types';
import { longTextSchema } from '../../domain/validation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const schema = object({ reason: longTextSchema.trim().required('Enter a reason') });

export function VoidRunSheet({ run, onClose }: { run: InspectionRun; onClose(): void }): ReactNode {
  const saveMutations = useSaveMutations();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    async onSubmit({ reason }) {
      await saveMutations({ type: 'inspection_run.void', payload: { id: run.id, reason: reason.trim() } });
      onClose();
    },
  });
  return (
    <FormSheet
      title="Void this record?"
      form={form}
      submitLabel="Void record"
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText color="textSecondary">
        “{run.templateName}” for {run.assetName ?? run.siteName} stays in the records with your name and
        reason, but no longer counts as done. This cannot be undone.
      </AppText>
      <TextField
        multiline
        label="Reason"
        placeholder="For example, the wrong asset was inspected"
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
