import { formatTimeAgo } from '../../utils/dates';
import { useRecords } from '../records/useRecords';
import { useNow } from '../useNow';

/** Describes the last successful ERP sync. Returns undefined when no ERP is linked. */
export function useErpSyncLabel(): string | undefined {
  const [link] = useRecords('erpLinks');
  const now = useNow();
  if (!link) return undefined;
  return link.lastSyncedAt ? `ERP synced ${formatTimeAgo(link.lastSyncedAt, now)}` : 'ERP not synced yet';
}
