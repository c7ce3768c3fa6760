import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();
export const confirm = (page: Page, name: string) => press(page.getByRole('dialog'), name);
export const sees = (page: Page, text: string | RegExp) =>
  expect(shown(page, text).first()).toBeVisible();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
