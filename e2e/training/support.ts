import type { Page } from '@playwright/test';
import { exerciseIdOf } from '../../apps/api/src/library/content/index.js';
import { change, sync } from '../../apps/api/test/training/fixtures.js';
import { button } from '../support/steps.js';

export * from '../../apps/api/test/training/fixtures.js';
export { exerciseIdOf };

export const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });
export const beads = (page: Page, count: string) => page.getByRole('img', { name: `${count} set` });

export async function tap(page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

/** Two taps on one spot, whatever the first one brings there. */
export async function doubleTap(page, name: string | RegExp) {
  await button(page, name).dblclick();
}

/** Saves a session of hers and answers its link. Each item is an exercise's key with its targets. */
export async function sessionLink(person, items: Record<string, object>) {
  const session = change('workout_session', {
    name: 'Upper body',
    items: Object.entries(items).map(([key, target]) => ({
      exerciseId: exerciseIdOf(key),
      ...target,
    })),
  });
  await sync(person, [session]);
  return `/workout-sessions/${session.id}`;
}

export async function pickExercises(page: Page, ...names: string[]) {
  const picker = page.getByRole('dialog');
  for (const name of names) {
    await picker.getByRole('searchbox').fill(name);
    await picker.getByRole('checkbox', { name }).first().click();
  }
  await tap(picker, /^Add \d/);
}
