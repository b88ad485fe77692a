import type { ReactNode } from 'react';

import { listAssetBadges } from '../../domain/assets/presentation';
import type { Asset } from '../../types/api';
import { SyncBadge } from '../sync/SyncBadge';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function AssetBadges({ asset, now }: { asset: Asset; now: number }): ReactNode {
  return (
    <Row gap="xs" wrap>
      {listAssetBadges(asset, now).map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
      <SyncBadge isHiddenWhenSynced recordId={asset.id} />
    </Row>
  );
}
