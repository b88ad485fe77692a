import type { ReactNode } from 'react';

import { AssigneeField } from './AssigneeField';
import { ChecklistField } from './ChecklistField';
import { SourceWorkOrderButton } from './SourceWorkOrderButton';
import { canAccessSite } from '../../domain/permissions';
import {
  copyJobValues,
  hasTypedText,
  workOrderSchema,
  type WorkOrderFormValues,
} from '../../domain/workOrderEditor/formValues';
import { PRIORITY_APPEARANCES, TYPE_APPEARANCES } from '../../domain/workOrders/presentation';
import { useAccessibleSites, useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useIsCollectionEmpty, useRecordMap, useRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import type { WorkOrder } from '../../types/api';
import { generateId } from '../../utils/ids';
import { AssetField } from '../assets/AssetField';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FieldRow } from '../ui/fields/FieldRow';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormScreen } from '../ui/FormScreen';
import { listEnumOptions, listRecordOptions } from '../ui/options';

type Props = {
  isNew: boolean;
  initialValues: WorkOrderFormValues;
  onSubmit(values: WorkOrderFormValues): Promise<void>;
};

export function WorkOrderForm({ isNew, initialValues, onSubmit }: Props): ReactNode {
  const form = useForm({ initialValues, schema: workOrderSchema, onSubmit });
  const { siteId, assetId, assigneeIds } = form.values;
  const isFirstWorkOrder = useIsCollectionEmpty('workOrders');
  const sites = useAccessibleSites();
  const assets = useRecordMap('assets');
  const members = useRecords('members');
  const timezone = useSiteTimezone(siteId);

  /** Keeps the site, the asset and the assignees consistent with each other. */
  function buildLocation(nextSiteId: string, nextAssetId: string | null): Partial<WorkOrderFormValues> {
    return {
      siteId: nextSiteId,
      assetId: assets.get(nextAssetId ?? '')?.siteId === nextSiteId ? nextAssetId : null,
      assigneeIds: assigneeIds.filter((id) =>
        members.some((member) => member.id === id && canAccessSite(member, nextSiteId)),
      ),
    };
  }

  function copySource(source: WorkOrder): void {
    const asset = assetId === null ? assets.get(source.assetId ?? '') : undefined;
    const location = asset && asset.status !== 'retired' ? buildLocation(asset.siteId, asset.id) : {};
    form.setValues({ ...copyJobValues(source, generateId), ...location });
  }

  return (
    <FormScreen
      title={isNew ? 'New work order' : 'Edit work order'}
      form={form}
      submitLabel={isNew ? 'Create work order' : 'Save changes'}
    >
      {isNew && !isFirstWorkOrder && (
        <SourceWorkOrderButton hasUnsavedInput={hasTypedText(form.values)} onPick={copySource} />
      )}
      <TextField
        label="Title"
        placeholder="What needs doing?"
        returnKeyType="done"
        {...form.bindField('title')}
      />
      <TextField multiline label="Description" {...form.bindField('description')} />
      <FieldRow>
        <AssetField
          value={assetId}
          onChange={(id) => form.setValues(buildLocation(assets.get(id ?? '')?.siteId ?? siteId, id))}
        />
        <PickerField
          label="Site"
          options={listRecordOptions(sites)}
          {...form.bindField('siteId')}
          onChange={(id) => form.setValues(buildLocation(id, assetId))}
        />
      </FieldRow>
      <AssigneeField siteId={siteId} {...form.bindField('assigneeIds')} />
      <FieldRow minFieldWidth={150}>
        <PickerField
          label="Priority"
          options={listEnumOptions(PRIORITY_APPEARANCES)}
          {...form.bindField('priority')}
        />
        <PickerField label="Type" options={listEnumOptions(TYPE_APPEARANCES)} {...form.bindField('type')} />
      </FieldRow>
      <FieldRow>
        <DateTimeField label="Due date" timezone={timezone} {...form.bindField('dueAt')} />
        <TextField
          label="Estimated time"
          placeholder="For example 1 h 30 min"
          autoCapitalize="none"
          returnKeyType="done"
          {...form.bindField('estimatedTime')}
        />
      </FieldRow>
      <ChecklistField {...form.bindField('checklist')} />
    </FormScreen>
  );
}
