import { useMemo, type ReactNode } from 'react';

import { isInService } from '../../../domain/inspections/templateForm';
import { useRecords } from '../../../hooks/records/useRecords';
import type { FieldBinding } from '../../../hooks/useForm';
import { formatCount } from '../../../utils/text';
import { listAssetOptions } from '../../assets/assetOptions';
import { MultiSelectField } from '../../ui/fields/SelectField';

export function TemplateAssetsField({
  siteId,
  ...binding
}: FieldBinding<string[]> & { siteId: string }): ReactNode {
  const assets = useRecords('assets');
  const options = useMemo(
    () =>
      listAssetOptions(
        assets.filter((asset) => isInService(asset, siteId) || binding.value.includes(asset.id)),
      ),
    [assets, siteId, binding.value],
  );
  const assetCount = binding.value.length;
  return (
    <MultiSelectField
      label="Assets"
      placeholder={assetCount > 0 ? 'No longer available' : 'The whole site'}
      hint={
        assetCount > 0
          ? `${formatCount(assetCount, 'asset')}, each due separately`
          : 'Choose assets to inspect each of them separately'
      }
      emptyMessage="This site has no assets yet"
      options={options}
      {...binding}
      onChange={(ids) => binding.onChange(options.map(({ value }) => value).filter((id) => ids.includes(id)))}
    />
  );
}
