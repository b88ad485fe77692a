import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useForm } from '../../hooks/useForm';
import { AppText } from '../ui/AppText';
import { NumberField } from '../ui/fields/NumberField';
import { FormSheet } from '../ui/FormSheet';

const MAX_DAILY_EDIT_LIMIT = 1_000_000;

const schema = object({
  limit: string()
    .trim()
    .test(
      'range',
      `Enter a whole number from 1 to ${MAX_DAILY_EDIT_LIMIT.toLocaleString()}`,
      (text = '') => /^[1-9]\d*$/.test(text) && Number(text) <= MAX_DAILY_EDIT_LIMIT,
    ),
});

export function EditLimitSheet({ onClose }: { onClose(): void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useForm({
    initialValues: { limit: String(useOrganisation()?.dailyEditLimit ?? '') },
    schema,
    async onSubmit({ limit }) {
      await writeOnline((api) =>
        api.sendRequest('patch', '/organisation', { body: { dailyEditLimit: Number(limit) } }),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title="Daily edit limit"
      form={form}
      submitLabel="Save limit"
      needsConnection
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Each tick, status change or edit that a technician makes to a work order counts as one. A new limit
        applies to every technician at once.
      </AppText>
      <NumberField
        label="Edits per day"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.bindField('limit')}
      />
    </FormSheet>
  );
}
