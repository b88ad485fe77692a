import type { ReactNode } from 'react';
import { object } from 'yup';

import { SignatureField } from './SignatureField';
import { useToast } from '../../context/toast';
import { durationSchema, longTextSchema } from '../../domain/validation';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { playSuccessHaptic } from '../../services/haptics';
import type { WorkOrder } from '../../types/api';
import { parseMinutes } from '../../utils/duration';
import { SwitchField } from '../ui/fields/SwitchField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const schema = object({ notes: longTextSchema, downtime: durationSchema });

export function CompletionSheet({
  workOrder,
  onClose,
}: {
  workOrder: WorkOrder;
  onClose(): void;
}): ReactNode {
  const { displayName } = useCurrentMember();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const form = useForm({
    initialValues: { notes: '', isFailure: false, downtime: '', svgPath: '' },
    schema,
    async onSubmit({ notes, isFailure, downtime, svgPath }) {
      await saveMutations({
        type: 'work_order.complete',
        payload: {
          id: workOrder.id,
          signature: { signerName: displayName, svgPath: svgPath || undefined },
          completionNotes: notes.trim() || null,
          isFailure,
          downtimeMinutes: parseMinutes(downtime),
        },
      });
      playSuccessHaptic();
      showToast('Work order completed');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Complete work order"
      form={form}
      submitLabel="Sign and complete"
      submitVariant="success"
      submitIcon="checkmark-circle"
      onClose={onClose}
    >
      <TextField multiline label="What did you do?" {...form.bindField('notes')} />
      {workOrder.assetId !== null && (
        <>
          <SwitchField label="The asset had failed" {...form.bindField('isFailure')} />
          <TextField
            label="Downtime"
            placeholder="For example 1 h 30 min"
            autoCapitalize="none"
            returnKeyType="done"
            {...form.bindField('downtime')}
          />
        </>
      )}
      <SignatureField signerName={displayName} {...form.bindField('svgPath')} />
    </FormSheet>
  );
}
