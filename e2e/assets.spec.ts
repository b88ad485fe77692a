import { getButton, getField, getText, signIn } from './support/actions';
import { recordRepair } from './support/assetHistory';
import { decodeBarcodes } from './support/barcodes';
import { expect, test } from './support/cameraFixtures';
import { downloadFile } from './support/downloads';
import { addGalleryPhotos } from './support/media';
import { renderPdfPage } from './support/pdf';

test('the smallest PDF labels, rendered at 200 dpi, decode to their links', async ({
  page,
  plant,
}, testInfo) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump', code: 'PMP-014' });
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Fan', code: 'Lüfter 2/A&B' });
  await signIn(page, plant.manager, '/assets');
  await getButton(page, 'Print labels').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Print 2 labels').click();
  await getField(page, 'Label sheet').selectOption('letter_30');

  const pdfPath = await downloadFile(page, 'Create PDF');

  const linkPrefix = `tappet://scan?orgId=${plant.manager.member.orgId}&code=`;
  const links = await decodeBarcodes(renderPdfPage(pdfPath, 200, testInfo.outputPath()));
  expect(links.sort()).toEqual([`${linkPrefix}L%C3%BCfter%202%2FA%26B`, `${linkPrefix}PMP-014`]);
});

test('an asset created offline shares a label that decodes to its synced code', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/assets/new');
  await getField(page, 'Name').fill('Extractor fan');
  await page.context().setOffline(true);
  await addGalleryPhotos(page);
  await getButton(page, 'Photo 1').waitFor();
  await getButton(page, 'Create asset').click();
  await getButton(page, 'Show QR').click();

  const links = await decodeBarcodes(await downloadFile(page, 'Save or share label'));
  await page.context().setOffline(false);

  const listSyncedLinks = async () =>
    (await plant.manager.listRecords('assets')).map(
      ({ orgId, code }) => `tappet://scan?orgId=${orgId}&code=${code}`,
    );
  expect(links).toHaveLength(1);
  await expect.poll(listSyncedLinks).toEqual(links);
});

test('an operator goes from an existing barcode to a work order with a photo in three taps', async ({
  page,
  plant,
  showBarcode,
}) => {
  const assetId = await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump', code: 'INV-20417' });
  await showBarcode('INV-20417', 'Code128');
  await signIn(page, plant.operator, '/scan');

  await getButton(page, 'Report a problem').click();
  await expect(getField(page, 'What is wrong?')).toBeFocused();
  await page.keyboard.type('Oil leak');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Photo 1').waitFor();
  await getButton(page, 'Send report').click();

  await expect
    .poll(() => plant.manager.listRecords('workOrders'))
    .toMatchObject([
      { assetId, title: 'Oil leak', attachments: [{ kind: 'photo', uploadState: 'uploaded' }] },
    ]);
});

test('a manual downloads ahead for assigned work and opens offline', async ({ page, plant, openDevice }) => {
  const { manager, operator, siteId } = plant;
  const assetId = await manager.createAsset({ siteId, name: 'Pump' });
  const managerPage = await openDevice();
  await signIn(managerPage, manager, `/assets/${assetId}?section=documents`);
  const fileChooser = managerPage.waitForEvent('filechooser');
  const upload = managerPage.waitForResponse(/media$/);
  await getButton(managerPage, 'Add a document').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Manual.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await upload;
  await manager.createWorkOrder({ siteId, assetId, title: 'Service', assigneeIds: [operator.member.id] });
  const prefetch = page.waitForResponse('**/media/*');
  await signIn(page, operator, `/assets/${assetId}?section=documents`);
  await (await prefetch).finished();
  await page.context().setOffline(true);

  const [tab] = await Promise.all([page.waitForEvent('popup'), getButton(page, /^Manual.pdf/).click()]);

  await expect(tab).toHaveURL(/^blob:/);
});

test('the link of a label with a previous code opens its asset after sign-in', async ({ page, plant }) => {
  const id = await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump', code: 'Kühl/pump 2' });
  await plant.manager.applyMutations({ type: 'asset.update', payload: { id, fields: { code: 'PMP-014' } } });

  await signIn(page, plant.operator, `/scan?orgId=${plant.manager.member.orgId}&code=K%C3%BChl%2Fpump%202`);

  await expect(getText(page, 'PMP-014 · Riverside')).toBeVisible();
});

test('a long history scrolls to its oldest repair', async ({ page, plant }) => {
  const assetId = await plant.manager.createAsset({ siteId: plant.siteId, name: 'Pump' });
  for (let number = 1; number <= 20; number++)
    await recordRepair(plant, assetId, { completionNotes: `Repair ${number}` });
  await signIn(page, plant.operator, `/assets/${assetId}`);
  await page.getByRole('tab', { name: 'History' }).click();
  await getText(page, 'Repair 20').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getText(page, 'Repair 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 45_000 });
});
