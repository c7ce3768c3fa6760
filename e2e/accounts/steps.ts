import { expect, type Page } from '@playwright/test';
import { confirm, fill, press } from '../support/steps.js';

export async function typeSignIn(page: Page, { email, memberNo = '', password }) {
  await fill(page, { 'E-mail': email, 'Membership number': memberNo, Password: password });
  await press(page, 'Sign in');
}

/** From the profile. */
export async function signOut(page: Page) {
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
}
