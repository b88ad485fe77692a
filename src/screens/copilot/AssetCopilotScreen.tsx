import type { ReactNode } from 'react';

import { CopilotPanel } from '../../components/copilot/CopilotPanel';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { useRecordLookup } from '../../hooks/records/useRecords';
import type { ScreenPropsOf } from '../../types/navigation';

export function AssetCopilotScreen({ route }: ScreenPropsOf<'AssetCopilot'>): ReactNode {
  const { record: asset, isLoading } = useRecordLookup('assets', route.params.id);
  if (!asset) return <MissingRecordScreen title="Asset" isLoading={isLoading} />;
  return <CopilotPanel key={asset.id} contextType="asset" contextId={asset.id} recordName={asset.name} />;
}
