import type { ReactNode } from 'react';

import { DetailsCard } from './DetailsCard';
import { HierarchyCards } from './HierarchyCards';
import { StatusCard } from './StatusCard';
import type { Asset } from '../../types/api';
import { OpenWorkCard } from '../assets/OpenWorkCard';
import { SafetyNotice } from '../assets/SafetyNotice';
import { AssetInspectionsCard } from '../inspections/AssetInspectionsCard';
import { AssetMetersCard } from '../meters/AssetMetersCard';
import { AssetSchedulesCard } from '../schedules/AssetSchedulesCard';
import { RecordConflictNotice } from '../sync/RecordConflictNotice';
import { SplitColumns } from '../ui/SplitColumns';

export function OverviewSection({ asset }: { asset: Asset }): ReactNode {
  return (
    <>
      <SafetyNotice asset={asset} />
      <RecordConflictNotice recordId={asset.id} />
      <SplitColumns
        side={
          <>
            <DetailsCard asset={asset} />
            <HierarchyCards asset={asset} />
            <AssetMetersCard assetId={asset.id} />
            <AssetSchedulesCard assetId={asset.id} />
          </>
        }
      >
        <StatusCard asset={asset} />
        <AssetInspectionsCard assetId={asset.id} />
        <OpenWorkCard assetId={asset.id} title="Open work" />
      </SplitColumns>
    </>
  );
}
