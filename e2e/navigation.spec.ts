import type { Page } from '@playwright/test';

import { getButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const ROW_COUNT = 30;

function getRow(page: Page, rowNumber: number) {
  return getButton(page, new RegExp(`^Job ${rowNumber},`));
}

async function scrollToRow(page: Page, rowNumber: number) {
  await getRow(page, 1).hover();
  // The scroll range grows as rows are measured, so one wheel event cannot reach the row.
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    expect(await getRow(page, rowNumber).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

test.describe('a long list', () => {
  test.beforeEach(async ({ page, plant: { manager, operator, siteId } }) => {
    for (let day = 1; day <= ROW_COUNT; day++) {
      const dueAt = new Date(Date.UTC(2099, 0, day)).toISOString();
      await manager.createWorkOrder({
        siteId,
        title: `Job ${day}`,
        dueAt,
        assigneeIds: [operator.member.id],
      });
    }
    await signIn(page, operator);
  });

  test('keeps its scroll position after a record is opened and closed', async ({ page }) => {
    await scrollToRow(page, 20);
    await getRow(page, 20).click();

    await getButton(page, 'Back').click();

    await expect(getRow(page, 20)).toBeInViewport();
  });

  test('returns to its first row on a search', async ({ page }) => {
    await scrollToRow(page, 20);
    await getButton(page, 'Search').click();

    await page.getByRole('searchbox').fill('job');

    await expect(getRow(page, 1)).toBeInViewport();
  });

  test('gives the Tab key every row in order', async ({ page }) => {
    await getRow(page, 1).focus();

    for (let rowNumber = 2; rowNumber <= ROW_COUNT; rowNumber++) {
      await getRow(page, rowNumber).waitFor();
      await page.keyboard.press('Tab');
      await expect(getRow(page, rowNumber)).toBeFocused();
    }
  });

  test('passes keyboard focus to the record that it opens', async ({ page }) => {
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.getByRole('navigation').waitFor();
    await page.keyboard.press('Tab');
    await getRow(page, 2).press('Enter');
    await getButton(page, 'Start').waitFor();

    await page.keyboard.press('Tab');

    await expect(getButton(page, 'Start')).toBeFocused();
  });
});

test('a link to the import screen highlights the settings item of the sidebar', async ({ page, plant }) => {
  await page.setViewportSize({ width: 1440, height: 900 });

  await signIn(page, plant.manager, '/import');

  await expect(getButton(page, 'Dana Okafor')).toHaveAttribute('aria-current', 'page');
});

test('an operator does not see the list pane of a manager’s screen', async ({ page, plant }) => {
  await page.setViewportSize({ width: 1440, height: 900 });

  await signIn(page, plant.operator, '/requests');

  await expect(page.getByText('This page is for managers')).toBeVisible();
  await expect(getButton(page, 'Links and posters')).toBeHidden();
});
