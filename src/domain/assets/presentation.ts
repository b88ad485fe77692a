import type { Appearance } from '../../theme/appearance';
import type { Asset } from '../../types/api';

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
