import type { ReactNode } from 'react';

import { TemplateAssetsField } from './TemplateAssetsField';
import { TemplateItemsField } from './TemplateItemsField';
import {
  CUSTOM_INTERVAL,
  INTERVAL_OPTIONS,
  templateSchema,
  type TemplateFormValues,
} from '../../../domain/inspections/templateForm';
import { useAccessibleSites } from '../../../hooks/organisation/useOrganisation';
import { useForm } from '../../../hooks/useForm';
import { FieldRow } from '../../ui/fields/FieldRow';
import { NumberField } from '../../ui/fields/NumberField';
import { PickerField } from '../../ui/fields/PickerField';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { listRecordOptions } from '../../ui/options';

type Props = {
  isNew: boolean;
  initialValues: TemplateFormValues;
  onSubmit(values: TemplateFormValues): Promise<void>;
};

export function TemplateForm({ isNew, initialValues, onSubmit }: Props): ReactNode {
  const form = useForm({ initialValues, schema: templateSchema, onSubmit });
  const sites = useAccessibleSites();
  const { siteId, interval } = form.values;
  return (
    <FormScreen
      needsConnection
      title={isNew ? 'New template' : 'Edit template'}
      subtitle={isNew ? undefined : sites.find(({ id }) => id === siteId)?.name}
      form={form}
      submitLabel={isNew ? 'Create template' : 'Save template'}
    >
      <TextField
        label="Name"
        placeholder="For example Ladder check"
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <FieldRow minFieldWidth={150}>
        {isNew && (
          <PickerField
            label="Site"
            options={listRecordOptions(sites)}
            {...form.bindField('siteId')}
            onChange={(id) => form.setValues({ siteId: id, assetIds: [] })}
          />
        )}
        <PickerField label="Repeat" options={INTERVAL_OPTIONS} {...form.bindField('interval')} />
      </FieldRow>
      {interval === CUSTOM_INTERVAL && (
        <NumberField
          label="Days between inspections"
          inputMode="numeric"
          trailing="days"
          {...form.bindField('customIntervalDays')}
        />
      )}
      <TemplateAssetsField siteId={siteId} {...form.bindField('assetIds')} />
      <TemplateItemsField {...form.bindField('items')} />
    </FormScreen>
  );
}
