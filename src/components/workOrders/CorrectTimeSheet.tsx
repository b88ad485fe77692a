import { useState, type ReactNode } from 'react';
import { object } from 'yup';

import { durationSchema } from '../../domain/validation';
import { isRunning, listMemberEntries, sumMinutes } from '../../domain/workOrders/timeEntries';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { MutationInput, WorkOrder } from '../../types/api';
import { formatDayInSentence, formatTime } from '../../utils/dates';
import { formatMinutes, parseMinutes } from '../../utils/duration';
import { pickChangedFields } from '../../utils/objects';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const periodSchema = durationSchema.required('Enter a time, or 0 if this period should not count');

type Props = { workOrder: WorkOrder; userId: string; onClose(): void };

/** Edits the duration of each of one member's periods, as they were when the sheet opened. */
export function CorrectTimeSheet({ workOrder, userId, onClose }: Props): ReactNode {
  const timezone = useSiteTimezone(workOrder.siteId);
  const getName = useNameLookup();
  const saveMutations = useSaveMutations();
  const [openedAt] = useState(Date.now);
  const [entries] = useState(() => listMemberEntries(workOrder, userId));
  const initialValues = Object.fromEntries(
    entries.map((entry) => [entry.id, formatMinutes(sumMinutes([entry], openedAt))]),
  );
  const form = useForm({
    initialValues,
    schema: object(Object.fromEntries(entries.map(({ id }) => [id, periodSchema]))),
    async onSubmit(values) {
      const corrections = Object.entries(pickChangedFields(initialValues, values)).map(
        ([id, duration = '']): MutationInput => ({
          type: 'time_entry.correct',
          payload: { id, workOrderId: workOrder.id, minutes: parseMinutes(duration) ?? 0 },
        }),
      );
      await saveMutations(...corrections);
      onClose();
    },
  });
  return (
    <FormSheet title="Correct time" form={form} submitLabel="Save time" onClose={onClose}>
      <AppText color="textSecondary">{`Time that ${getName(userId)} spent. A correction shows in the activity.`}</AppText>
      {entries.map((entry) => (
        <TextField
          key={entry.id}
          label={`From ${formatDayInSentence(entry.startedAt, timezone, openedAt)} ${formatTime(entry.startedAt, timezone)}`}
          hint={isRunning(entry) ? 'The timer keeps running from the time that you enter' : undefined}
          autoCapitalize="none"
          returnKeyType="done"
          selectTextOnFocus
          {...form.bindField(entry.id)}
        />
      ))}
    </FormSheet>
  );
}
