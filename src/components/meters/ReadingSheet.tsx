import type { ReactNode } from 'react';
import { object } from 'yup';

import { useToast } from '../../context/toast';
import { formatMeasurement } from '../../domain/measurements';
import { createReadingSchema } from '../../domain/meters/meterForm';
import { findReadingWarning } from '../../domain/meters/readingChecks';
import type { Meter } from '../../domain/meters/types';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { formatTimeAgo } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import { parseDecimal } from '../../utils/numbers';
import { NumberField } from '../ui/fields/NumberField';
import { FormSheet } from '../ui/FormSheet';
import { useDialog } from '../ui/useDialog';

const WARNING_LABELS = { confirmLabel: 'Save anyway', cancelLabel: 'Check again' };

export function ReadingSheet({ meter, onClose }: { meter: Meter; onClose(): void }): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const now = useNow();
  const { requestConfirmation, dialog } = useDialog();
  const form = useForm({
    initialValues: { value: '' },
    schema: object({ value: createReadingSchema(meter) }),
    async onSubmit(values) {
      const value = Number(parseDecimal(values.value));
      const warning = findReadingWarning(meter, value, now);
      if (warning && !(await requestConfirmation({ ...warning, ...WARNING_LABELS }))) return;
      await saveMutations({
        type: 'meter_reading.add',
        payload: { id: generateId(), meterId: meter.id, value },
      });
      onClose();
      showToast('Reading saved');
    },
  });
  const [latest] = meter.readings;

  return (
    <FormSheet title={meter.name} form={form} submitLabel="Save reading" onClose={onClose}>
      <NumberField
        autoFocus
        label="Reading"
        isSigned={meter.kind === 'gauge'}
        trailing={meter.unit}
        hint={
          latest &&
          `Last: ${formatMeasurement(latest.value, meter.unit)}, ${formatTimeAgo(latest.readAt, now)}`
        }
        {...form.bindField('value')}
      />
      {dialog}
    </FormSheet>
  );
}
