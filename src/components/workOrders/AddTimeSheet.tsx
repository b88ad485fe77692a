import type { ReactNode } from 'react';
import { object } from 'yup';

import { isManager } from '../../domain/permissions';
import { durationSchema } from '../../domain/validation';
import { useCurrentMember, useSiteMembers } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { WorkOrder } from '../../types/api';
import { formatMinutes, parseMinutes } from '../../utils/duration';
import { generateId } from '../../utils/ids';
import { SelectField } from '../ui/fields/SelectField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

type Values = { userId: string | null; duration: string };

const schema = object({ duration: durationSchema.required('Enter the time spent') });

type Props = { workOrder: WorkOrder; suggestedEntry?: { id: string; minutes: number }; onClose(): void };

export function AddTimeSheet({ workOrder, suggestedEntry, onClose }: Props): ReactNode {
  const member = useCurrentMember();
  const memberOptions = useSiteMembers(workOrder.siteId).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  const saveMutations = useSaveMutations();
  const form = useForm<Values>({
    initialValues: {
      userId: member.userId,
      duration: suggestedEntry ? formatMinutes(suggestedEntry.minutes) : '',
    },
    schema,
    async onSubmit({ userId, duration }) {
      await saveMutations({
        type: 'time_entry.add',
        payload: {
          id: suggestedEntry?.id ?? generateId(),
          workOrderId: workOrder.id,
          userId: userId ?? member.userId,
          minutes: parseMinutes(duration) ?? 0,
        },
      });
      onClose();
    },
  });
  return (
    <FormSheet title="Add time" form={form} submitLabel="Save time" onClose={onClose}>
      {isManager(member) && (
        <SelectField label="Who worked" options={memberOptions} {...form.bindField('userId')} />
      )}
      <TextField
        autoFocus={!suggestedEntry}
        label="Time spent"
        placeholder="For example 1 h 30 min"
        hint="For work that the timer did not record"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('duration')}
      />
    </FormSheet>
  );
}
