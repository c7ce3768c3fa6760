import { book, makeSession } from '../../apps/api/test/classes/fixtures.js';
import { sync, workout } from '../../apps/api/test/training/fixtures.js';
import { clubForFile, expect, test } from '../support/journey.js';
import { sees, tab } from '../support/steps.js';
import { storageIsIdle } from '../support/storage.js';

const club = clubForFile();

test('a launch draws the tabs ahead and shows what changed, and a link waits for neither', async ({
  open,
}) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const spin = await makeSession(club, admin, { name: 'Spin' });
  await book(ana, spin);
  const page = await open(club, ana, '/home');
  await sees(page, 'Studio 1');

  async function closeApp() {
    await storageIsIdle(page);
    await page.goto('about:blank');
  }

  await test.step('on Home', async () => {
    await closeApp();
    await admin.patch(`/sessions/${spin.id}`, { room: 'Terrace' }).expect(200);
    await sync(ana, [workout({ title: 'Leg day' })]);
    await page.goto(`${club.url}/app/home`);
    await sees(page, 'Terrace');
    await expect(page.locator('h1')).toHaveText([/Ana/, 'Classes', 'Train', 'Progress', 'Club']);
    await expect(page.getByText('Leg day', { exact: true })).toBeAttached();
    await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  });

  await test.step('the keyboard passes over the tabs that lie under Home', async () => {
    await tab(page, 'Home').press('Shift+Tab');
    await expect(page.locator(':focus')).toBeVisible();
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  });

  await test.step('on a pushed screen', async () => {
    await closeApp();
    await admin.patch(`/sessions/${spin.id}`, { room: 'Garden' }).expect(200);
    // With no frame the tabs are never drawn, and with no long timer a hold would never end.
    await page.addInitScript(() => {
      const { setTimeout: later } = window;
      window.requestAnimationFrame = () => 0;
      window.setTimeout = (work, delay, ...rest) => (delay > 500 ? 0 : later(work, delay, ...rest));
    });
    await page.goto(`${club.url}/app/sessions/${spin.id}`);
    await sees(page, 'Garden');
  });
});

test("Home's first frame holds her program and her last workout", async ({ open }) => {
  const ana = await club.member();
  const [program] = (await ana.get('/programs')).body.items;
  await ana.post('/enrolments', { programId: program.id }).expect(201);
  await sync(ana, [workout({ title: 'Leg day' })]);
  const page = await open(club, ana, '/home');
  await sees(page, 'Last: Leg day');
  await sees(page, 'Start next session');
  await storageIsIdle(page);

  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.firstHome ??= document.querySelector('main:has(h1)')?.textContent;
    }).observe(document, { subtree: true, childList: true }),
  );
  await page.reload();
  await sees(page, 'Last: Leg day');
  expect(await page.evaluate(() => window.firstHome)).toMatch(/Start next session.*Last: Leg day/);
});
