import { randomUUID } from 'node:crypto';

import { VIEWPORTS } from '../dev/playwrightConfig';
import { getTestTimezone } from '../dev/testTimezone';
import { getButton, getField, getText, signIn } from './support/actions';
import { decodeBarcodes } from './support/barcodes';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { renderPdfPage } from './support/pdf';
import { parseZonedTime } from '../src/utils/dates';

test('a manager schedules two assets and creates their work now', async ({ page, plant }) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump 1' });
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump 2' });
  await signIn(page, plant.manager, '/schedules/new');

  await getField(page, 'Title').fill('Clean the strainer');
  await getButton(page, /^Assets:/).click();
  await page.getByRole('checkbox', { name: 'Pump 1' }).click();
  await page.getByRole('checkbox', { name: 'Pump 2' }).click();
  await getButton(page, 'Done').click();
  await getField(page, 'First due').fill('2099-01-31T15:00');
  await expect(getText(page, /^(28 Feb|Feb 28,) 2099$/)).toBeVisible();
  await getButton(page, 'Create schedule').click();
  await getButton(page, 'Create now').click();

  await expect(getText(page, 'Created 2 work orders')).toBeVisible();
  const dueAt = parseZonedTime('2099-01-31T15:00', getTestTimezone());
  const expectedWorkOrder = { title: 'Clean the strainer', dueAt };
  expect(await plant.operator.listRecords('workOrders')).toMatchObject([
    expectedWorkOrder,
    expectedWorkOrder,
  ]);
});

test('gauge readings entered offline outside the limits open one work order', async ({ page, plant }) => {
  const assetId = await plant.manager.createAsset({ siteId: plant.siteId, name: 'Compressor' });
  await plant.manager.applyMutations({
    type: 'meter.create',
    payload: { id: randomUUID(), assetId, name: 'Temperature', unit: '°C', kind: 'gauge', maxValue: 80 },
  });
  await signIn(page, plant.operator, `/assets/${assetId}`);
  await getText(page, 'No reading yet').waitFor();
  await page.context().setOffline(true);

  for (const value of ['91', '94']) {
    await getButton(page, 'Add a reading to Temperature').click();
    await getField(page, 'Reading').fill(value);
    await getButton(page, 'Save reading').click();
    await getButton(page, 'Save anyway').click();
    await expect(getText(page, `${value} °C`)).toBeVisible();
  }
  await page.context().setOffline(false);

  await expect
    .poll(() => plant.manager.listRecords('meters'))
    .toMatchObject([{ readings: [{ value: 94 }, { value: 91 }] }]);
  expect(await plant.manager.listRecords('workOrders')).toMatchObject([
    { title: 'Temperature is outside its limits' },
  ]);
});

test('a double tap on approving a public request creates one work order with its photo', async ({
  page,
  plant,
  openDevice,
}) => {
  await signIn(page, plant.manager, '/requests/links');
  await page.getByRole('switch', { name: 'Riverside' }).click();
  const visitorPage = await openDevice({ javaScriptEnabled: false });
  await visitorPage.goto(await getText(page, /^http.*\/request\//).innerText());
  await getField(visitorPage, 'What is wrong?').fill('Water on the floor');
  await getField(visitorPage, 'Where is it?').fill('Line 1');
  await getField(visitorPage, 'Your name').fill('Sam Reed');
  await getField(visitorPage, 'Photo (optional)').setInputFiles('public/icon-192.png');
  await getButton(visitorPage, 'Send request').click();
  await expect(getText(visitorPage, 'Request sent')).toBeVisible();

  await page.goto('/alerts');
  await getText(page, 'Request from Sam Reed').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Create work order').dblclick();

  await expect(getButton(page, /^Approved by Dana Okafor/)).toBeVisible();
  expect(await plant.operator.listRecords('workOrders')).toMatchObject([
    { title: 'Water on the floor', attachments: [{ kind: 'photo', uploadState: 'uploaded' }] },
  ]);
});

test('a manager drags unassigned work onto a technician’s day', async ({ plant, openDevice }) => {
  await plant.manager.createWorkOrder({ siteId: plant.siteId, title: 'Replace seal', estimatedMinutes: 90 });
  const page = await openDevice({ viewport: VIEWPORTS.desktop });
  await signIn(page, plant.manager, '/planner');
  await getButton(page, 'Next week').click();
  const cell = page.getByRole('group', { name: /^Luis Moreno, Wed/ });

  await getButton(page, /^Replace seal.*Unassigned$/).dragTo(cell);

  await expect(getButton(cell, /^Replace seal/)).toBeVisible();
  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([{ assigneeIds: [plant.operator.member.id], dueAt: expect.any(String) }]);
});

test('the QR code on the printed poster holds the request link', async ({ page, plant }, testInfo) => {
  const path = { site_id: plant.siteId };
  const { url } = await plant.manager.api.sendRequest('put', '/work-request-links/{site_id}', { path });
  await signIn(page, plant.manager, '/requests/links');

  const pdfPath = await downloadFile(page, 'Print poster');
  expect(await decodeBarcodes(renderPdfPage(pdfPath, 72, testInfo.outputPath()))).toEqual([url]);
});
