import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getField, getText, signIn } from '../../e2e/support/actions';
import { chooseImportFile } from '../../e2e/support/imports';

const HISTORY_FILE = `Maintenance log
WO #;Title;Machine;Status;Completed on;Downtime (h);Shift
1041;Replace leaking mechanical seal;Cooling water pump 2;Closed;03/04/2025;1,5;Early
1042;Check belt tracking;Conveyor 3;Closed;05/04/2025;0,5;Late
1043;Compressor trips on high temperature;Air compressor 1;Awaiting quote;n/a;n/a;Late
1044;Grease filler bearings;Filler line 1;Closed;last week;0;Early
1045;Replace photo-eye;Conveyor 3;Open;;;Night
`;

test('import start', async ({ page }) => {
  await signInToDemo(page, 'dana', '/import');
  await getField(page, 'Site').waitFor();
  await captureScreen(page, 'import-start');
  await getButton(page, 'Download a template').click();
  await captureScreen(page, 'import-template');
  await page.keyboard.press('Escape');
  await chooseImportFile(page, 'Parts', 'manual.csv', '%PDF-1.7');
  await getText(page, 'The file was not accepted.').waitFor();
  await captureScreen(page, 'import-refused');
});

test('import flow', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/import');
  await chooseImportFile(page, 'Work orders', 'Maintenance log 2025.csv', HISTORY_FILE);
  await getText(page, 'Date order').waitFor();
  await captureScreen(page, 'import-columns');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await getField(page, 'Add the assets that this file names').scrollIntoViewIfNeeded();
  await getButton(page, 'Preview import').click({ trial: true });
  await captureScreen(page, 'import-values');
  await getButton(page, 'Preview import').click();
  await captureScreen(page, 'import-preview');

  const heldCommit = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/commit', (route) => resolve(() => route.continue()));
  });
  await getButton(page, 'Import 3 rows').click();
  await captureScreen(page, 'import-confirmation');
  await getButton(page, 'Import now').click();
  const releaseCommit = await heldCommit;
  await captureScreen(page, 'import-running');
  await releaseCommit();
  await getText(page, '3 rows imported').waitFor();
  await captureScreen(page, 'import-done');
});

test('import failure', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/import');
  await chooseImportFile(page, 'Assets', 'Assets template.csv', 'Name,Code\n');
  await getText(page, 'Nothing was imported').waitFor();
  await captureScreen(page, 'import-error');
  await getButton(page, 'Choose another file').click();
  await getButton(page, /^Assets template/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-recent');
});
