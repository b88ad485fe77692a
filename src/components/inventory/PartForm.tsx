import { useMemo, useState, type ReactNode } from 'react';

import { PartSitesField } from './PartSitesField';
import { createPartSchema, type PartFormValues } from '../../domain/inventory/partForm';
import { useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { TextField } from '../ui/fields/TextField';
import { FormScreen } from '../ui/FormScreen';
import { Column } from '../ui/Layout';

type Props = {
  /** Undefined for a new part. */
  partId?: string;
  initialValues: PartFormValues;
  onSubmit(values: PartFormValues, initialValues: PartFormValues): Promise<void>;
};

export function PartForm({ partId, onSubmit, ...props }: Props): ReactNode {
  // The form compares against the values it opened with, whatever sync delivers meanwhile.
  const [initialValues] = useState(props.initialValues);
  const parts = useRecords('parts');
  const currency = useOrganisation()?.currency;
  const schema = useMemo(() => createPartSchema(parts.filter(({ id }) => id !== partId)), [parts, partId]);
  const form = useForm({ initialValues, schema, onSubmit: (values) => onSubmit(values, initialValues) });
  const bindInput = (name: Exclude<keyof PartFormValues, 'sites'>) => ({
    ...form.bindField(name),
    onSubmitEditing: form.submitOnDesktop,
  });

  return (
    <FormScreen
      title={partId ? 'Edit part' : 'New part'}
      form={form}
      submitLabel={partId ? 'Save changes' : 'Create part'}
    >
      <Card>
        <Column gap="md">
          <TextField label="Name" {...bindInput('name')} />
          <FieldRow minFieldWidth={140}>
            <TextField label="SKU" autoCapitalize="characters" autoCorrect={false} {...bindInput('sku')} />
            <TextField
              label="Unit"
              placeholder="each, litre, metre"
              autoCapitalize="none"
              {...bindInput('unit')}
            />
          </FieldRow>
          <FieldRow minFieldWidth={140}>
            <NumberField
              label="Minimum per site"
              hint="Alerts start below this"
              placeholder="0"
              {...bindInput('minQty')}
            />
            <NumberField
              label="Unit cost"
              hint="Only managers see it"
              trailing={currency}
              {...bindInput('unitCost')}
            />
          </FieldRow>
          <TextField
            label="ERP item code"
            hint="Needed only if your ERP does not use the SKU"
            autoCapitalize="none"
            autoCorrect={false}
            {...bindInput('erpId')}
          />
        </Column>
      </Card>
      <PartSitesField
        hasOpeningQty={!partId}
        unit={form.values.unit}
        onSubmitEditing={form.submitOnDesktop}
        {...form.bindField('sites')}
      />
    </FormScreen>
  );
}
