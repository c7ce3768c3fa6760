import { expect, type Locator, type Page } from '@playwright/test';

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();
export const sees = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function typeSignIn(page: Page, { email, memberNo = '', password }) {
  await fill(page, { 'E-mail': email, 'Membership number': memberNo, Password: password });
  await press(page, 'Sign in');
}

/** From the profile. */
export async function signOut(page: Page) {
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
}
