import { object, string, type Schema } from 'yup';

import { inventoryErrorMessages } from './errorMessages';
import type { Schemas, Site } from '../../types/api';
import { normaliseSearchText } from '../../utils/text';

export type ErpLink = Schemas['ErpLinkDetails'];
export type ErpKind = ErpLink['kind'];
export type WarehouseSites = ErpLink['warehouseSites'];
export type ErpLinkValues = {
  kind: ErpKind;
  endpoint: string;
  secret: string;
  warehouseSites: WarehouseSites;
};

type ErpKindGuide = { label: string; exampleEndpoint: string; secretHint: string };

export const ERP_KIND_GUIDES: Record<ErpKind, ErpKindGuide> = {
  sap_odata: {
    label: 'SAP S/4HANA (OData)',
    exampleEndpoint: 'https://sap.example.com',
    secretHint: 'Enter user:password, or a bearer token',
  },
  erpnext: {
    label: 'ERPNext',
    exampleEndpoint: 'https://erp.example.com',
    secretHint: 'Enter the API key and API secret as key:secret',
  },
  odoo: { label: 'Odoo 19', exampleEndpoint: 'https://odoo.example.com', secretHint: 'Enter an API key' },
  tappet_json: {
    label: 'Other (Tappet JSON)',
    exampleEndpoint: 'https://example.com/stock.json',
    secretHint: 'Sent as a bearer token',
  },
};

export function buildErpLinkValues(link: ErpLink | null): ErpLinkValues {
  const { kind = 'sap_odata', endpoint = '', warehouseSites = {} } = link ?? {};
  return { kind, endpoint, secret: '', warehouseSites };
}

export function buildConnectionRequest({
  kind,
  endpoint,
  secret,
}: ErpLinkValues): Schemas['ErpConnectionRequest'] {
  return { kind, endpoint: endpoint.trim(), secret: secret.trim() || null };
}

/** The server uses the stored secret only for the stored kind and endpoint. */
export function hasStoredConnection(
  link: ErpLink | null,
  { kind, endpoint = '' }: Partial<ErpLinkValues>,
): boolean {
  return link !== null && link.kind === kind && link.endpoint === endpoint.trim();
}

export function createErpLinkSchema(link: ErpLink | null): Schema {
  return object({
    endpoint: string()
      .trim()
      .required('Enter the ERP’s address')
      .matches(/^https?:\/\/[^\s/@]+([/?]\S*)?$/i, 'Enter an address such as https://erp.example.com'),
    secret: string()
      .trim()
      .matches(/^[ -~]*$/, 'Use only unaccented letters, digits and symbols')
      .test(
        'required',
        link ? inventoryErrorMessages.erp_secret_required : 'Enter the secret',
        (secret, { parent }) =>
          Boolean(secret) || hasStoredConnection(link, parent as Partial<ErpLinkValues>),
      ),
  });
}

/** Maps each warehouse whose name contains the name of exactly one site to that site. */
export function suggestWarehouseSites(warehouses: string[], sites: Site[]): WarehouseSites {
  const entries = warehouses.flatMap((warehouse) => {
    const matchingSites = sites.filter(({ name }) =>
      normaliseSearchText(warehouse).includes(normaliseSearchText(name)),
    );
    return matchingSites.length === 1 ? matchingSites.map(({ id }) => [warehouse, id] as const) : [];
  });
  return Object.fromEntries(entries);
}
