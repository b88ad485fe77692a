import { useCallback, type ReactNode } from 'react';
import { object, string } from 'yup';

import { useSyncClient } from '../../context/services';
import { createNameSchema } from '../../domain/validation';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import type { Organisation } from '../../types/api';
import { parseDecimal } from '../../utils/numbers';
import { NumberField } from '../ui/fields/NumberField';
import { SelectField } from '../ui/fields/SelectField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const schema = object({
  name: createNameSchema('Enter the organisation’s name'),
  hourlyRate: string()
    .trim()
    .matches(/^\d{1,9}([.,]\d{1,3})?$/, {
      message: 'Enter an amount such as 38.50',
      excludeEmptyString: true,
    }),
});

export function OrganisationSheet({
  organisation,
  onClose,
}: {
  organisation: Organisation;
  onClose(): void;
}): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useForm({
    initialValues: {
      name: organisation.name,
      currency: organisation.currency,
      hourlyRate: String(organisation.hourlyRate ?? ''),
    },
    schema,
    async onSubmit(values) {
      const body = { ...values, hourlyRate: parseDecimal(values.hourlyRate) };
      await writeOnline((api) => api.sendRequest('patch', '/organisation', { body }));
      onClose();
    },
  });
  return (
    <FormSheet title="Organisation details" form={form} submitLabel="Save" needsConnection onClose={onClose}>
      <TextField label="Name" autoCapitalize="words" {...form.bindField('name')} />
      <CurrencyField {...form.bindField('currency')} />
      <NumberField
        label="Hourly labour rate"
        hint="Reports use it to price recorded time"
        trailing={form.values.currency}
        {...form.bindField('hourlyRate')}
      />
    </FormSheet>
  );
}

function CurrencyField({ value, onChange }: FieldBinding<string>): ReactNode {
  const { api } = useSyncClient();
  const currencies = useAsyncValue(useCallback(() => api.sendRequest('get', '/currencies'), [api]));
  const options = Object.entries({ [value]: '', ...currencies.value }).map(([code, name]) => ({
    value: code,
    label: code,
    description: name,
  }));
  return (
    <SelectField
      label="Currency"
      hint={currencies.errorMessage ?? 'Changing it does not convert existing costs'}
      options={options}
      value={value}
      onChange={(code) => onChange(code ?? value)}
    />
  );
}
