import { useMemo, type ReactNode } from 'react';

import { ExpectedPartsField } from './ExpectedPartsField';
import { RepeatCard } from './RepeatCard';
import { convertToScheduleRequest, type ScheduleFormValues } from '../../domain/schedules/formValues';
import { scheduleSchema } from '../../domain/schedules/validation';
import { PRIORITY_APPEARANCES } from '../../domain/workOrders/presentation';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useCounterLookup } from '../../hooks/schedules/useCounterLookup';
import { useForm } from '../../hooks/useForm';
import type { Schemas } from '../../types/api';
import { listAssetOptions } from '../assets/assetOptions';
import { FieldRow } from '../ui/fields/FieldRow';
import { PickerField } from '../ui/fields/PickerField';
import { MultiSelectField } from '../ui/fields/SelectField';
import { TextField } from '../ui/fields/TextField';
import { FormScreen } from '../ui/FormScreen';
import { listEnumOptions, listRecordOptions } from '../ui/options';
import { AssigneeField } from '../workOrderEditor/AssigneeField';
import { ChecklistField } from '../workOrderEditor/ChecklistField';

type Props = {
  title: string;
  submitLabel: string;
  initialValues: ScheduleFormValues;
  onSubmit(request: Schemas['ScheduleRequest']): Promise<void>;
};

export function ScheduleForm({ title, submitLabel, initialValues, onSubmit }: Props): ReactNode {
  const form = useForm({
    initialValues,
    schema: scheduleSchema,
    onSubmit: (values) => onSubmit(convertToScheduleRequest(values)),
  });
  const { siteId, targets } = form.values;
  const sites = useAccessibleSites();
  const assets = useRecords('assets');
  const listCounters = useCounterLookup();
  const assetIds = useMemo(() => targets.map(({ assetId }) => assetId), [targets]);
  const assetOptions = useMemo(
    () =>
      listAssetOptions(
        assets.filter(
          (asset) => asset.siteId === siteId && (asset.status !== 'retired' || assetIds.includes(asset.id)),
        ),
      ),
    [assets, siteId, assetIds],
  );

  function selectAssets(selectedIds: string[]): void {
    const getMeterId = (assetId: string): string | null =>
      targets.find((target) => target.assetId === assetId)?.meterId ?? listCounters(assetId)[0]?.id ?? null;
    form.setValues({ targets: selectedIds.map((assetId) => ({ assetId, meterId: getMeterId(assetId) })) });
  }

  return (
    <FormScreen needsConnection title={title} form={form} submitLabel={submitLabel}>
      <TextField
        label="Title"
        placeholder="For example Grease bearings"
        returnKeyType="done"
        {...form.bindField('title')}
      />
      <FieldRow>
        {sites.length > 1 && (
          <PickerField
            label="Site"
            options={listRecordOptions(sites)}
            value={siteId}
            onChange={(id) => form.setValues({ siteId: id, targets: [], assigneeIds: [] })}
          />
        )}
        <MultiSelectField
          label="Assets"
          placeholder="Choose assets"
          hint="Each asset gets its own work order"
          emptyMessage="This site has no assets yet"
          options={assetOptions}
          {...form.bindField('targets')}
          value={assetIds}
          onChange={selectAssets}
        />
      </FieldRow>
      <RepeatCard form={form} />
      <AssigneeField siteId={siteId} {...form.bindField('assigneeIds')} />
      <FieldRow minFieldWidth={150}>
        <PickerField
          label="Priority"
          options={listEnumOptions(PRIORITY_APPEARANCES)}
          {...form.bindField('priority')}
        />
        <TextField
          label="Estimated time"
          placeholder="1 h 30 min"
          autoCapitalize="none"
          {...form.bindField('estimatedTime')}
        />
      </FieldRow>
      <TextField multiline label="Description" {...form.bindField('description')} />
      <ChecklistField {...form.bindField('checklist')} />
      <ExpectedPartsField {...form.bindField('expectedParts')} />
    </FormScreen>
  );
}
