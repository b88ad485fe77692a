import { useState, type ReactNode } from 'react';

import { FindingRow } from '../../components/inspections/FindingRow';
import { FollowUpCard } from '../../components/inspections/FollowUpCard';
import { PdfButton } from '../../components/inspections/PdfButton';
import { RunFieldsCard } from '../../components/inspections/RunFieldsCard';
import { VoidRunSheet } from '../../components/inspections/VoidRunSheet';
import { RecordConflictNotice } from '../../components/sync/RecordConflictNotice';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { ListCard } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { listRunFindings } from '../../domain/inspections/evaluation';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecord, useRecordLookup } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenPropsOf } from '../../types/navigation';

export function InspectionRunDetailScreen({
  navigation,
  route,
}: ScreenPropsOf<'InspectionRunDetail'>): ReactNode {
  const member = useCurrentMember();
  const { isDesktop } = useBreakpoint();
  const { record: run, isLoading } = useRecordLookup('inspectionRuns', route.params.id);
  const asset = useRecord('assets', run?.assetId);
  const [isVoiding, setIsVoiding] = useState(false);
  if (!run) return <MissingRecordScreen title="Inspection" isLoading={isLoading} />;

  const recordFilters = { templateId: run.templateId, assetId: asset?.id };
  const actions: MenuAction[] = [
    {
      label: 'All records of this inspection',
      icon: 'list',
      onPress: () => navigation.navigate('InspectionRecords', recordFilters),
    },
  ];
  if (asset)
    actions.push({
      label: 'Open the asset',
      icon: 'cube',
      onPress: () => navigation.navigate('AssetDetail', { id: asset.id }),
    });
  if (isManager(member) && run.voidedAt === null)
    actions.push({ label: 'Void this record', icon: 'ban', tone: 'red', onPress: () => setIsVoiding(true) });
  const pdfButton = run.receivedAt !== null && (
    <PdfButton
      subject={`inspection ${run.assetCode ?? run.siteName}`}
      request={{ url: `/inspection-runs/${run.id}/pdf` }}
    />
  );

  return (
    <Screen
      title={run.templateName}
      subtitle={run.assetName === null ? run.siteName : `${run.assetName} · ${run.assetCode}`}
      headerActions={
        <>
          {isDesktop && pdfButton}
          <ActionMenu title="Inspection" actions={actions} />
        </>
      }
      footer={!isDesktop && pdfButton}
    >
      <RecordConflictNotice recordId={run.id} />
      <RunFieldsCard run={run} />
      <FollowUpCard run={run} />
      <ListCard>
        {listRunFindings(run).map((finding) => (
          <FindingRow key={finding.item.id} finding={finding} />
        ))}
      </ListCard>
      {isVoiding && <VoidRunSheet run={run} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}
