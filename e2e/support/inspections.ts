import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getButton, getText } from './actions';
import type { Plant } from './memberApi';

export const FORKLIFT_CODE = 'FLT-002';

/** Creates a forklift with a daily inspection of two pass/fail items. */
export async function createForkliftCheck({ manager, siteId }: Plant): Promise<void> {
  const assetId = await manager.createAsset({ siteId, name: 'Forklift 2', code: FORKLIFT_CODE });
  const items = ['Brakes hold', 'Hoses are free of leaks'].map((label) => ({
    id: randomUUID(),
    label,
    type: 'pass_fail' as const,
  }));
  const body = { siteId, name: 'Forklift check', intervalDays: 1, assetIds: [assetId], items };
  await manager.api.sendRequest('post', '/inspection-templates', { body });
}

export async function passFirstItemAndFailSecond(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Pass' }).click();
  await getText(page, 'Hoses are free of leaks').waitFor();
  await page.getByRole('radio', { name: 'Fail' }).click();
}

export async function submitRun(page: Page): Promise<void> {
  await getButton(page, 'Review').click();
  await getButton(page, 'Submit').click();
}
