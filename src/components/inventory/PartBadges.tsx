import type { ReactNode } from 'react';

import type { Part } from '../../domain/inventory/types';
import { SyncBadge } from '../sync/SyncBadge';
import { Badge } from '../ui/Badge';

export function PartBadges({ part, isLow }: { part: Part; isLow: boolean }): ReactNode {
  return (
    <>
      {isLow && <Badge label="Low stock" tone="red" icon="alert-circle" />}
      {part.isArchived && <Badge label="Archived" tone="grey" icon="archive" />}
      <SyncBadge recordId={part.id} isHiddenWhenSynced />
    </>
  );
}
