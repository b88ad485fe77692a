import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErpStatusCard } from './ErpStatusCard';
import { ErpSyncResult } from './ErpSyncResult';
import { useConfirmation } from '../../context/confirmation';
import { useToast } from '../../context/toast';
import { ERP_KIND_GUIDES, type ErpLink } from '../../domain/inventory/erpLink';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { syncErpLink } from '../../services/erp';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function ErpLinkOverview({ link }: { link: ErpLink }): ReactNode {
  const navigation = useNavigation();
  const { isPhone } = useBreakpoint();
  const isOnline = useIsOnline();
  const runOnlineWrite = useOnlineWrite();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const sync = useAction(async () => {
    const { lastFailure } = await runOnlineWrite(syncErpLink);
    if (lastFailure) showToast('ERP sync failed', 'error');
    else showToast('ERP quantities are up to date');
  });
  const removal = useAction(() => runOnlineWrite((api) => api.sendRequest('delete', '/erp-link')));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Unlink ${ERP_KIND_GUIDES[link.kind].label}?`,
      message: 'The saved secret and the ERP column are removed. On-hand stock does not change.',
      confirmLabel: 'Unlink ERP',
      isDestructive: true,
    });
    if (isConfirmed) await removal.runAction();
  }

  const buttons = (
    <Row gap="sm">
      <Button
        grow
        variant="secondary"
        label="Edit link"
        disabled={!isOnline}
        onPress={() => navigation.navigate('ErpLinkEditor')}
      />
      <Button
        grow
        icon="sync"
        label="Sync now"
        disabled={!isOnline}
        isLoading={sync.isRunning}
        onPress={sync.runAction}
      />
    </Row>
  );
  return (
    <Screen
      isNarrow
      title="ERP link"
      headerActions={
        <>
          <Button
            variant="link"
            label="Unlink"
            disabled={!isOnline}
            isLoading={removal.isRunning}
            onPress={confirmRemoval}
          />
          {!isPhone && buttons}
        </>
      }
      footer={isPhone && buttons}
    >
      {!isOnline && (
        <Notice tone="grey" icon="cloud-offline" message="Changing or syncing the link needs a connection" />
      )}
      <ErpStatusCard link={link} />
      {link.lastSummary && <ErpSyncResult summary={link.lastSummary} />}
    </Screen>
  );
}
