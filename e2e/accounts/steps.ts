import { expect, type Page } from '@playwright/test';
import { button, confirm, fill, press, sees } from '../support/steps.js';

/** The app's `motion.secondTapMs`. */
const SECOND_TAP_MS = 500;

export async function typeSignIn(page: Page, { email, memberNo = '', password }) {
  await fill(page, { 'E-mail': email, 'Membership number': memberNo, Password: password });
  await press(page, 'Sign in');
}

/** Taps a button, and the same spot again once the text shows. The app takes it for a double tap. */
export async function doubleTapAcross(page: Page, name: string, text: string) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  await page.evaluate((secondTapMs) => {
    const { setTimeout } = window;
    const held = (run, ms, ...rest) => setTimeout(run, ms === secondTapMs ? 60_000 : ms, ...rest);
    Object.assign(window, { setTimeout: held });
  }, SECOND_TAP_MS);
  await press(page, name);
  await sees(page, text);
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** From the profile. */
export async function signOut(page: Page) {
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
}
