import type { ReactNode } from 'react';

import { DetailsCard } from './DetailsCard';
import { HierarchyCards } from './HierarchyCards';
import { StatusCard } from './StatusCard';
import type { Asset } from '../../types/api';
import { OpenWorkCard } from '../assets/OpenWorkCard';
import { SafetyNotice } from '../assets/SafetyNotice';
import { RecordConflictNotice } from '../sync/RecordConflictNotice';
import { SplitColumns } from '../ui/SplitColumns';

export function OverviewSection({ asset }: { asset: Asset }): ReactNode {
  return (
    <>
      <SafetyNotice asset={asset} />
      <RecordConflictNotice recordId={asset.id} />
      <StatusCard asset={asset} />
      <SplitColumns
        side={
          <>
            <HierarchyCards asset={asset} />
          </>
        }
      >
        <OpenWorkCard assetId={asset.id} title="Open work" />
        <DetailsCard asset={asset} />
      </SplitColumns>
    </>
  );
}
