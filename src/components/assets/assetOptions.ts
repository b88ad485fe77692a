import { formatAssetCaption } from '../../domain/assets/presentation';
import type { Asset } from '../../types/api';
import { sortByName } from '../../utils/sorting';
import type { Option } from '../ui/options';

export function listAssetOptions(assets: Asset[]): Option[] {
  return sortByName(assets).map((asset) => ({
    value: asset.id,
    label: asset.name,
    description: formatAssetCaption(asset),
  }));
}
