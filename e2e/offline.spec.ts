import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/memberApi';

async function openAssignedWorkOrder(page: Page, plant: Plant) {
  const checklist = ['Isolate', 'Drain'].map((text) => ({ id: randomUUID(), text }));
  const id = await plant.manager.createWorkOrder({
    siteId: plant.siteId,
    title: 'Replace seal',
    assigneeIds: [plant.operator.member.id],
    checklist,
  });
  await signIn(page, plant.operator, `/work-orders/${id}`);
  await getButton(page, 'Start').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return id;
}

async function checkItem(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

function pollCheckedItems(plant: Plant) {
  return expect.poll(async () => {
    const [workOrder] = await plant.manager.listRecords('workOrders');
    return workOrder?.activity
      .filter(({ kind }) => kind === 'item_checked')
      .map(({ details }) => details.text);
  });
}

async function signOutWithUnsentMutation(page: Page) {
  await page.context().setOffline(true);
  await checkItem(page, 'Isolate');
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, /^1 change has not been sent/)).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(getText(page, /^This device has unsent changes/)).toBeVisible();
  await page.context().setOffline(false);
}

test('the app launches offline with its pending changes', async ({ page, plant }) => {
  await openAssignedWorkOrder(page, plant);
  await page.context().setOffline(true);
  await checkItem(page, 'Isolate');

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Isolate' })).toBeChecked();
});

test('two offline tabs send each change once', async ({ page, context, plant }) => {
  await openAssignedWorkOrder(page, plant);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await context.setOffline(true);
  await checkItem(page, 'Isolate');
  await checkItem(secondTab, 'Drain');
  await expect(page.getByRole('checkbox', { name: 'Drain' })).toBeChecked();

  await context.setOffline(false);

  await pollCheckedItems(plant).toEqual(['Isolate', 'Drain']);
});

test('changes left at sign-out are sent at the next sign-in', async ({ page, plant }) => {
  await openAssignedWorkOrder(page, plant);
  await signOutWithUnsentMutation(page);

  await signIn(page, plant.operator);

  await pollCheckedItems(plant).toEqual(['Isolate']);
});

test('a second member on the device sees none of the first one’s changes', async ({ page, plant }) => {
  const id = await openAssignedWorkOrder(page, plant);
  await signOutWithUnsentMutation(page);

  await signIn(page, plant.manager, `/work-orders/${id}`);

  await expect(page.getByRole('checkbox', { name: 'Isolate' })).not.toBeChecked();
});

test('an expired session asks for the password and keeps the queue', async ({ page, plant, request }) => {
  const pullRequest = page.waitForRequest(/sync\/pull/);
  await openAssignedWorkOrder(page, plant);
  await request.post('/api/v1/auth/sign-out', { headers: (await pullRequest).headers() });
  await checkItem(page, 'Isolate');
  await getButton(page, 'Back').click();

  await getButton(page, /^Your session has ended/).click();
  await getField(page, 'Password').fill(plant.operator.password);
  await getButton(page, 'Sign in').click();

  await pollCheckedItems(plant).toEqual(['Isolate']);
});

test('notes on a work order that was cancelled meanwhile can be saved as a comment', async ({
  page,
  context,
  plant,
}) => {
  const id = await openAssignedWorkOrder(page, plant);
  await context.setOffline(true);
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();
  await getField(page, 'What did you do?').fill('Fitted a new seal');
  await getButton(page, 'Sign and complete').click();
  await plant.manager.applyMutations({ type: 'work_order.cancel', payload: { id } });
  await context.setOffline(false);

  await getButton(page, /not applied yet/).click();
  await getButton(page, 'Save as a comment').click();

  await expect
    .poll(async () => (await plant.manager.listRecords('workOrders'))[0]?.activity.at(-1)?.details.text)
    .toBe('Fitted a new seal');
});
