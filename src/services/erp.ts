import type { ApiClient } from './apiClient';
import type { ErpLink } from '../domain/inventory/erpLink';

/** Longer than the 120 seconds for which the server waits for an ERP. */
export const ERP_REQUEST_TIMEOUT_MS = 150_000;

export function syncErpLink(api: ApiClient): Promise<ErpLink> {
  return api.sendRequest('post', '/erp-link/sync', { timeout: ERP_REQUEST_TIMEOUT_MS });
}
