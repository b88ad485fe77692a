import { useMemo, type ReactNode } from 'react';

import { listAssetOptions } from './assetOptions';
import { useRecords } from '../../hooks/records/useRecords';
import type { FieldBinding } from '../../hooks/useForm';
import { SelectField } from '../ui/fields/SelectField';

type Props = FieldBinding<string | null> & {
  label?: string;
  placeholder?: string;
  hint?: string;
  /** Offers only the assets of this site. */
  siteId?: string | null;
  excludedIds?: ReadonlySet<string>;
  isClearable?: boolean;
};

/** Picks an asset that is not retired, in a searchable sheet. */
export function AssetField({ siteId, excludedIds, ...props }: Props): ReactNode {
  const assets = useRecords('assets');
  const options = useMemo(
    () =>
      listAssetOptions(
        assets
          .filter((asset) => asset.status !== 'retired' || asset.id === props.value)
          .filter((asset) => (!siteId || asset.siteId === siteId) && !excludedIds?.has(asset.id)),
      ),
    [assets, siteId, excludedIds, props.value],
  );
  return (
    <SelectField
      isClearable
      label="Asset"
      placeholder="No asset"
      emptyMessage="There are no assets to choose from"
      options={options}
      {...props}
    />
  );
}
