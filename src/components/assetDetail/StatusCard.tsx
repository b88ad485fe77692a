import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatUptime, getStatusAppearance, HEALTH_APPEARANCES } from '../../domain/assets/presentation';
import { isManager } from '../../domain/permissions';
import { useStatusChange } from '../../hooks/assets/useStatusChange';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useNow } from '../../hooks/useNow';
import type { Asset } from '../../types/api';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Button, type ButtonVariant } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

const ACTIONS: Record<
  Asset['status'],
  { label: string; variant: ButtonVariant; nextStatus: Asset['status'] }
> = {
  running: { label: 'Mark as down', variant: 'outline', nextStatus: 'down' },
  down: { label: 'Running again', variant: 'success', nextStatus: 'running' },
  retired: { label: 'Return to service', variant: 'secondary', nextStatus: 'running' },
};

export function StatusCard({ asset }: { asset: Asset }): ReactNode {
  const member = useCurrentMember();
  const changeStatus = useStatusChange(asset.id);
  const status = getStatusAppearance(asset, useNow());
  const { nextStatus, ...buttonProps } = ACTIONS[asset.status];
  return (
    <Card>
      <Row gap="md" wrap>
        <Row gap="md" style={styles.summary}>
          <IconTile icon={status.icon} tone={status.tone} />
          <Column grow>
            <AppText variant="bodyStrong">{status.label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`${HEALTH_APPEARANCES[asset.health.badge].label} · ${formatUptime(asset.health)} uptime`}
            </AppText>
          </Column>
          <SyncBadge isHiddenWhenSynced recordId={asset.id} />
        </Row>
        {(asset.status !== 'retired' || isManager(member)) && (
          <Button grow {...buttonProps} onPress={() => changeStatus(nextStatus)} />
        )}
      </Row>
    </Card>
  );
}

// The button keeps its own width beside the summary, and fills the line once it wraps.
const styles = StyleSheet.create({ summary: { flexGrow: 100, flexBasis: 200 } });
