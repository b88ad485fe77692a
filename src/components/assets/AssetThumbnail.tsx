import type { ReactNode } from 'react';

import type { Asset } from '../../types/api';
import { IconTile } from '../ui/IconTile';

export function AssetThumbnail({ asset }: { asset: Asset }): ReactNode {
  return <IconTile icon="cube" tone={asset.status === 'retired' ? 'grey' : 'blue'} />;
}
