import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isManager } from '../../domain/permissions';
import type { ListTab } from '../../domain/workOrderList/listFilters';
import { useAccessibleSites, useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { EmptyState } from '../ui/EmptyState';
import { ListCard, ListRow } from '../ui/ListRow';

type Props = { tab: ListTab; isFirstRun: boolean; onChangeTab(tab: ListTab): void };

export function EmptyWorkOrderList({ tab, isFirstRun, onChangeTab }: Props): ReactNode {
  const navigation = useNavigation();
  const canManage = isManager(useCurrentMember());
  const buildTabAction = (label: string, targetTab: ListTab) => ({
    label,
    variant: 'secondary' as const,
    onPress: () => onChangeTab(targetTab),
  });

  if (tab === 'done') {
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing finished yet"
        message="Completed work is kept here."
        action={buildTabAction('See open work', 'mine')}
      />
    );
  }
  if (isFirstRun && canManage) return <FirstRunPrompts />;
  if (tab === 'team') {
    const action = { label: 'Create a work order', onPress: () => navigation.navigate('NewWorkOrder') };
    return (
      <EmptyState
        icon="checkmark-done"
        tone="green"
        title="No open work"
        message="Every work order is finished."
        action={action}
      />
    );
  }
  const action = canManage
    ? buildTabAction('See the team’s work', 'team')
    : buildTabAction('See finished work', 'done');
  return (
    <EmptyState
      icon="checkmark-done"
      tone="green"
      title="You are all caught up"
      message="Work assigned to you appears here."
      action={action}
    />
  );
}

function FirstRunPrompts(): ReactNode {
  const navigation = useNavigation();
  const [site] = useAccessibleSites();
  const hasAssets = useRecordMap('assets').size > 0;
  return (
    <>
      <EmptyState
        icon="construct"
        title={`${site?.name ?? 'Your site'} is ready`}
        message="Add a machine, then its first job."
      />
      <ListCard>
        <ListRow
          icon="cube"
          tone="blue"
          title={hasAssets ? 'Create another asset' : 'Create your first asset'}
          subtitle="It gets a QR label to print"
          onPress={() => navigation.navigate('NewAsset')}
        />
        <ListRow
          icon="clipboard"
          tone="orange"
          title="Create a work order"
          subtitle="Assign it and track it to done"
          onPress={() => navigation.navigate('NewWorkOrder')}
        />
        <ListRow
          icon="people"
          tone="green"
          title="Invite your team"
          subtitle="Share a code or send an e-mail"
          onPress={() => navigation.navigate('NewInvite')}
        />
        <ListRow
          icon="document-text"
          tone="violet"
          title="Import a spreadsheet"
          subtitle="Assets, parts or past work"
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>
    </>
  );
}
