import { getButton, getField, getText, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createForkliftCheck, passFirstItemAndFailSecond, submitRun } from '../support/inspections';

test('9: a failed item blocks submission until it has a comment', async ({ page, plant }) => {
  await createForkliftCheck(plant);
  await signIn(page, plant.operator, '/inspections');
  await getButton(page, /^Forklift check, Forklift 2, Due today/).click();
  await passFirstItemAndFailSecond(page);

  await getButton(page, 'Review').click();

  await expect(getText(page, 'A failed item needs a comment')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeHidden();

  await getField(page, 'What is wrong?').fill('The left hose is split');
  await submitRun(page);

  await expect
    .poll(() => plant.manager.listRecords('inspectionRuns'))
    .toMatchObject([
      {
        result: 'fail',
        byUserId: plant.operator.member.id,
        results: [{}, { comment: 'The left hose is split' }],
      },
    ]);
});
