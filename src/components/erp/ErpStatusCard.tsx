import type { ReactNode } from 'react';

import { ERP_KIND_GUIDES, type ErpLink } from '../../domain/inventory/erpLink';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useNow } from '../../hooks/useNow';
import { formatTimeAgo } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function ErpStatusCard({ link }: { link: ErpLink }): ReactNode {
  const getName = useNameLookup();
  const mappings = Object.entries(link.warehouseSites);
  return (
    <Card>
      <ListRow icon="server" tone="blue" title={ERP_KIND_GUIDES[link.kind].label} subtitle={link.endpoint} />
      <SyncStatusNotice link={link} />
      {mappings.length === 0 && (
        <Notice
          tone="amber"
          icon="warning"
          title="No warehouse has a site."
          message="Edit the link and choose sites to see ERP quantities."
        />
      )}
      {mappings.map(([warehouse, siteId]) => (
        <Row key={warehouse} gap="sm">
          <AppText grow variant="small" color="textSecondary">
            {warehouse}
          </AppText>
          <Icon name="arrow-forward" size={14} />
          <AppText grow variant="label" align="right">
            {getName(siteId)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

function SyncStatusNotice({ link: { lastFailure, lastSyncedAt } }: { link: ErpLink }): ReactNode {
  const now = useNow();
  const syncAge = lastSyncedAt && formatTimeAgo(lastSyncedAt, now);
  if (lastFailure) {
    return (
      <Notice
        tone="red"
        icon="alert-circle"
        title={`Sync failed ${formatTimeAgo(lastFailure.occurredAt, now)}.`}
        message={
          syncAge
            ? `${lastFailure.message} Inventory keeps the quantities from ${syncAge}.`
            : lastFailure.message
        }
      />
    );
  }
  if (!syncAge) return <Notice tone="grey" icon="time" message="Waiting for the first sync." />;
  return (
    <Notice
      tone="green"
      icon="checkmark-circle"
      title={`Synced ${syncAge}.`}
      message="It repeats every 15 minutes."
    />
  );
}
