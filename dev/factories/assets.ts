import { CREATED_AT, ORGANISATION, SITE, SYNCED_FIELDS } from './organisation';
import { buildNewAsset } from '../../src/domain/assets/assetMutations';
import type { Asset } from '../../src/types/api';

export function buildAsset(fields: Partial<Asset> = {}): Asset {
  const payload = { id: 'asset-1', siteId: SITE.id, name: 'Cooling water pump 2', code: 'PMP-014' };
  const asset = buildNewAsset(payload, { orgId: ORGANISATION.id, occurredAt: CREATED_AT });
  return { ...asset, ...SYNCED_FIELDS, ...fields };
}

export function buildHealth(fields: Partial<Asset['health']>): Asset['health'] {
  return { ...buildAsset().health, ...fields };
}
