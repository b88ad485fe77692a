import type { Appearance } from '../../theme/appearance';
import type { Asset } from '../../types/api';
import { formatElapsed } from '../../utils/dates';

export const ASSET_STATUS_APPEARANCES: Record<Asset['status'], Appearance> = {
  running: { label: 'Running', tone: 'green', icon: 'play' },
  down: { label: 'Down', tone: 'red', icon: 'stop-circle' },
  retired: { label: 'Retired', tone: 'grey', icon: 'archive' },
};

export const HEALTH_APPEARANCES: Record<Asset['health']['badge'], Appearance> = {
  good: { label: 'Good', tone: 'green', icon: 'checkmark-circle' },
  warning: { label: 'Warning', tone: 'amber', icon: 'pulse' },
  poor: { label: 'Poor', tone: 'red', icon: 'alert-circle' },
};

export function formatAssetCaption({ code, location }: Asset): string {
  return [code, location].filter(Boolean).join(' · ');
}

/** Like ASSET_STATUS_APPEARANCES, with the duration of a current outage in the label. */
export function getStatusAppearance({ status, outages }: Asset, now: number): Appearance {
  const appearance = ASSET_STATUS_APPEARANCES[status];
  const outage = outages.find(({ endedAt }) => endedAt === null);
  return outage
    ? { ...appearance, label: `Down for ${formatElapsed(now - Date.parse(outage.startedAt))}` }
    : appearance;
}

/** Lists the health badge, and the status unless the asset is running. */
export function listAssetBadges(asset: Asset, now: number): Appearance[] {
  const healthBadge = HEALTH_APPEARANCES[asset.health.badge];
  return asset.status === 'running' ? [healthBadge] : [healthBadge, getStatusAppearance(asset, now)];
}

export function formatUptime({ uptimePercent }: Asset['health']): string {
  return `${uptimePercent.toLocaleString(undefined, { minimumFractionDigits: 1 })}%`;
}

export function formatMtbf({ mtbfDays }: Asset['health']): string {
  return mtbfDays === null ? '—' : `${mtbfDays.toLocaleString(undefined, { maximumFractionDigits: 1 })} d`;
}
