import { captureScreen, signInToDemo, test } from './capture';
import { getButton, getText, signIn } from '../../e2e/support/actions';

test('planner', async ({ page }) => {
  await signInToDemo(page, 'dana', '/planner');
  await getText(page, /^\d+ jobs? · /)
    .first()
    .waitFor();
  await captureScreen(page, 'planner');
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'planner-next-week');
  const backlogTab = page.getByRole('tab', { name: /^To plan/ });
  if (await backlogTab.isVisible()) await backlogTab.click();
  await captureScreen(page, 'planner-backlog');
  await getButton(page, /, #\d+/)
    .first()
    .click();
  await captureScreen(page, 'planner-sheet');
});

test('planner without work', async ({ page, plant }) => {
  await signIn(page, plant.manager, '/planner');
  await getText(page, 'Nothing planned').first().waitFor();
  await captureScreen(page, 'planner-empty');
});
