import { screen } from '@testing-library/react-native';

import { ADMIN, CREATED_AT, SITE } from '../../../dev/factories/organisation';
import { fillField, pressControl, renderApp } from '../../../dev/jest/renderApp';
import type { ErpLink } from '../../domain/inventory/erpLink';

jest.useFakeTimers();

const LINK: ErpLink = {
  kind: 'erpnext',
  endpoint: 'https://erp.example',
  warehouseSites: { Main: SITE.id },
  lastSyncedAt: CREATED_AT,
  lastSummary: null,
  lastFailure: null,
};

function openErpScreen(path: string, link: ErpLink | null) {
  return renderApp({
    member: ADMIN,
    path,
    configureServer(server) {
      server.handleRoute('GET /erp-link', () => link);
      server.handleRoute('PUT /erp-link', () => LINK);
      server.handleRoute('POST /erp-link/sync', () => LINK);
      server.handleRoute('POST /erp-link/test', () => ({
        failure: null,
        rowCount: 2,
        warehouses: ['Packaging', 'Riverside stores'],
      }));
    },
  });
}

it('saves a tested connection with the suggested site of each warehouse', async () => {
  const { server } = await openErpScreen('organisation/erp/edit', null);

  await fillField('Address', 'https://sap.example');
  await fillField('Secret', 'user:password');
  await pressControl('Test connection');
  await pressControl('Save and sync');

  expect(server.requests.find(({ route }) => route === 'PUT /erp-link')?.body).toEqual({
    kind: 'sap_odata',
    endpoint: 'https://sap.example',
    secret: 'user:password',
    warehouseSites: { 'Riverside stores': SITE.id },
  });
});

it('asks for the secret again when the endpoint changes', async () => {
  await openErpScreen('organisation/erp/edit', LINK);

  await fillField('Address', 'https://other.example');
  await pressControl('Save and sync');

  expect(screen.getByText(/^Enter the secret again/)).toBeOnTheScreen();
});

it('shows why the last sync failed', async () => {
  const lastFailure = {
    code: 'timeout',
    message: 'The ERP took too long to answer.',
    occurredAt: CREATED_AT,
  } as const;

  await openErpScreen('organisation/erp', { ...LINK, lastFailure });

  expect(
    await screen.findByText(/took too long to answer. Inventory keeps the quantities/),
  ).toBeOnTheScreen();
});
