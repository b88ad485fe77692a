import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens beneath the current one stay in the document, so text is matched only where it is visible. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens `path` and signs in through the form. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  path = '/',
): Promise<void> {
  await page.goto(path);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'I have an invite code')).toBeHidden();
}
