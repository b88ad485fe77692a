import type { ReactNode } from 'react';
import { object } from 'yup';

import { formatMeasurement } from '../../domain/measurements';
import { createReadingSchema } from '../../domain/meters/meterForm';
import type { Meter, MeterReading } from '../../domain/meters/types';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { parseDecimal } from '../../utils/numbers';
import { Button } from '../ui/Button';
import { NumberField } from '../ui/fields/NumberField';
import { FormSheet } from '../ui/FormSheet';
import { useDialog } from '../ui/useDialog';

type Props = { meter: Meter; reading: MeterReading; onClose(): void };

export function CorrectionSheet({ meter, reading, onClose }: Props): ReactNode {
  const saveMutations = useSaveMutations();
  const { requestConfirmation, dialog } = useDialog();
  const reference = { id: reading.id, meterId: meter.id };
  const form = useForm({
    initialValues: { value: String(reading.value) },
    schema: object({ value: createReadingSchema(meter) }),
    async onSubmit(values) {
      const value = Number(parseDecimal(values.value));
      if (value !== reading.value)
        await saveMutations({ type: 'meter_reading.correct', payload: { ...reference, value } });
      onClose();
    },
  });
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete the reading of ${formatMeasurement(reading.value, meter.unit)}?`,
      message: 'It leaves the chart and no longer counts towards schedules.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'meter_reading.remove', payload: reference });
    onClose();
  });

  return (
    <FormSheet title="Correct reading" form={form} submitLabel="Save correction" onClose={onClose}>
      <NumberField
        label="Correct value"
        hint="The first value stays visible in the list"
        isSigned={meter.kind === 'gauge'}
        trailing={meter.unit}
        {...form.bindField('value')}
      />
      <Button variant="link" icon="trash-outline" label="Delete this reading" onPress={removal.runAction} />
      {dialog}
    </FormSheet>
  );
}
