import { useMemo, useState, type ReactNode } from 'react';

import { AssetField } from './AssetField';
import { PreviousCodesField } from './PreviousCodesField';
import { convertToFormValues, createAssetSchema, type AssetFormValues } from '../../domain/assets/formValues';
import { listDescendantLevels } from '../../domain/assets/hierarchy';
import { useSaveWithFiles } from '../../hooks/media/useSaveWithFiles';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecordMap, useRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import type { Asset, MutationInput } from '../../types/api';
import { PhotoStrip } from '../media/PhotoStrip';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { FieldRow } from '../ui/fields/FieldRow';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormScreen } from '../ui/FormScreen';
import { listRecordOptions } from '../ui/options';

type Props = {
  title: string;
  submitLabel: string;
  initialAsset: Asset;
  buildMutations(original: Asset, values: AssetFormValues): MutationInput[];
  onSaved(): void;
};

export function AssetForm({ title, submitLabel, initialAsset, buildMutations, onSaved }: Props): ReactNode {
  // The form compares against the version it opened, whatever sync delivers meanwhile.
  const [original] = useState(initialAsset);
  const saveWithFiles = useSaveWithFiles();
  const sites = useAccessibleSites();
  const assets = useRecordMap('assets');
  const workOrders = useRecords('workOrders');
  const schema = useMemo(
    () => createAssetSchema(original, assets, workOrders),
    [original, assets, workOrders],
  );
  const subtreeIds = useMemo(
    () =>
      new Set([original, ...listDescendantLevels(assets.values(), original.id).flat()].map(({ id }) => id)),
    [original, assets],
  );
  const form = useForm({
    initialValues: convertToFormValues(original),
    schema,
    async onSubmit(values) {
      const { photo, name } = values;
      const uploads =
        photo && 'uri' in photo
          ? [{ file: photo, description: `Photo of ${name}`, recordId: original.id }]
          : [];
      await saveWithFiles(uploads, ...buildMutations(original, values));
      onSaved();
    },
  });
  const { siteId, photo } = form.values;
  const lineProps = { returnKeyType: 'done', onSubmitEditing: form.submitOnDesktop } as const;
  const identifierProps = { ...lineProps, autoCapitalize: 'characters', autoCorrect: false } as const;

  function changeSite(nextSiteId: string): void {
    if (nextSiteId === siteId) return;
    form.setValues({
      siteId: nextSiteId,
      parentId: nextSiteId === original.siteId ? original.parentId : null,
    });
  }

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <TextField
        label="Name"
        placeholder="For example Air compressor 1"
        {...lineProps}
        {...form.bindField('name')}
      />
      <TextField
        label="Code"
        hint="Printed on the label. To keep an existing barcode, enter its text."
        {...identifierProps}
        {...form.bindField('code')}
      />
      <PreviousCodesField {...form.bindField('previousCodes')} />
      <FieldRow>
        <PickerField
          label="Site"
          hint={subtreeIds.size > 1 ? 'Sub-assets move with it' : undefined}
          options={listRecordOptions(sites)}
          {...form.bindField('siteId')}
          onChange={changeSite}
        />
        <AssetField
          label="Parent asset"
          placeholder="None"
          siteId={siteId}
          excludedIds={subtreeIds}
          {...form.bindField('parentId')}
        />
      </FieldRow>
      <TextField
        label="Location"
        placeholder="Building, room or line"
        {...lineProps}
        {...form.bindField('location')}
      />
      <FieldRow minFieldWidth={150}>
        <TextField label="Model" {...lineProps} autoCorrect={false} {...form.bindField('model')} />
        <TextField label="Serial number" {...identifierProps} {...form.bindField('serial')} />
      </FieldRow>
      <FieldFrame label="Photo">
        <PhotoStrip
          isMultiple={false}
          photos={photo ? [photo] : []}
          onAdd={photo ? undefined : ([file]) => form.bindField('photo').onChange(file ?? null)}
          onDelete={() => form.bindField('photo').onChange(null)}
        />
      </FieldFrame>
      <TextField
        multiline
        label="Safety protocols"
        hint="Shown first on this asset and on its work orders"
        {...form.bindField('safety')}
      />
      <TextField multiline label="Instructions" {...form.bindField('instructions')} />
    </FormScreen>
  );
}
