import { useState, type ReactNode } from 'react';

import { convertToMeterFields, convertToMeterFormValues, meterSchema } from '../../domain/meters/meterForm';
import { METER_KIND_APPEARANCES } from '../../domain/meters/presentation';
import type { Meter } from '../../domain/meters/types';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { generateId } from '../../utils/ids';
import { isEmptyObject, pickChangedFields } from '../../utils/objects';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { RadioChipField } from '../ui/fields/RadioChipField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import { listEnumOptions } from '../ui/options';

const KIND_EXAMPLES = {
  cumulative: {
    hint: 'Only goes up, like hours or cycles. It can drive a schedule.',
    name: 'Run hours',
    unit: 'h',
  },
  gauge: {
    hint: 'Goes up and down. A reading outside its limits opens a work order.',
    name: 'Temperature',
    unit: '°C',
  },
};

type Props = {
  assetId: string;
  meter?: Meter;
  isCounterOnly?: boolean;
  onCreate?(meterId: string): void;
  onClose(): void;
};

/** Edits `meter`, or adds a meter to the asset if there is none. */
export function MeterFormSheet({ assetId, meter, isCounterOnly, onCreate, onClose }: Props): ReactNode {
  const saveMutations = useSaveMutations();
  // The form compares against the values it opened with, whatever sync delivers meanwhile.
  const [initialValues] = useState(() => convertToMeterFormValues(meter));
  const form = useForm({
    initialValues,
    schema: meterSchema,
    async onSubmit(values) {
      const fields = convertToMeterFields(values);
      const changedFields = pickChangedFields(convertToMeterFields(initialValues), fields);
      if (!meter) {
        const id = generateId();
        await saveMutations({ type: 'meter.create', payload: { id, assetId, kind: values.kind, ...fields } });
        onCreate?.(id);
      } else if (!isEmptyObject(changedFields)) {
        await saveMutations({ type: 'meter.update', payload: { id: meter.id, fields: changedFields } });
      }
      onClose();
    },
  });
  const examples = KIND_EXAMPLES[form.values.kind];

  return (
    <FormSheet
      title={meter ? 'Edit meter' : 'New meter'}
      form={form}
      submitLabel="Save meter"
      onClose={onClose}
    >
      {!meter && !isCounterOnly && (
        <RadioChipField
          label="Kind"
          hint={examples.hint}
          options={listEnumOptions(METER_KIND_APPEARANCES)}
          value={form.values.kind}
          onChange={(kind) => form.setValues({ kind, minValue: '', maxValue: '' })}
        />
      )}
      <FieldRow>
        <TextField label="Name" placeholder={examples.name} {...form.bindField('name')} />
        <TextField
          label="Unit"
          placeholder={examples.unit}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('unit')}
        />
      </FieldRow>
      {form.values.kind === 'gauge' && (
        <FieldRow minFieldWidth={130}>
          <NumberField isSigned label="Lower limit" placeholder="None" {...form.bindField('minValue')} />
          <NumberField isSigned label="Upper limit" placeholder="None" {...form.bindField('maxValue')} />
        </FieldRow>
      )}
    </FormSheet>
  );
}
