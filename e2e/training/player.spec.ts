import { phone } from '../support/chromium.js';
import { clubForFile, expect, look, test } from '../support/journey.js';
import { signIn } from '../support/sign-in.js';
import { button, heading, shown } from '../support/steps.js';
import {
  beads,
  BENCH,
  doubleTap,
  field,
  historyOf,
  pickExercises,
  sessionLink,
  setsOf,
  sync,
  tap,
  workout,
} from './support.js';

const club = clubForFile();

test('she lifts what she lifted last time, one tap a set, and the rest survives a reload', async ({
  open,
}) => {
  const ana = await club.member();
  await sync(ana, [workout()]);
  const page = await open(
    club,
    ana,
    await sessionLink(ana, { 'bench-press': {}, 'lat-pulldown': {} }),
  );
  await tap(page, 'Start workout');
  await expect(field(page, 'Weight')).toHaveValue('40');
  await expect(field(page, 'Reps')).toHaveValue('10');
  await expect(button(page, 'Try 42.5 kg')).toBeVisible();
  await look(page, 'training/player-first-set');

  for (const [name, typed, range, right] of [
    ['Weight', '501', '0 and 500', '40'],
    ['Reps', '0', '1 and 100', '10'],
    ['Reps', '101', '1 and 100', '10'],
  ]) {
    await field(page, name).fill(typed);
    await tap(page, 'Log set');
    await expect(page.getByRole('alert')).toContainText(`Must be between ${range}`);
    await expect(field(page, name)).toHaveValue(typed);
    await field(page, name).fill(right);
  }

  const began = Date.now();
  await page.clock.setFixedTime(began);
  await doubleTap(page, 'Log set');
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await expect(button(page, 'Log set')).toBeEnabled();
  await page.clock.setFixedTime(began + 60_000);
  await page.reload();
  await expect(beads(page, '1 of 3')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await tap(page, '+15 s');
  await expect(page.getByRole('timer')).toHaveText('0:45');
  await look(page, 'training/player-resting');

  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, 'Weight: more', 'Log set');
  await expect(shown(page, 'New record!')).toBeInViewport();
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(phone.viewport);
  await tap(page, 'Undo last set');
  await field(page, 'Weight').fill('40');
  await tap(page, 'Log set', 'Weight: more', 'Log set');
  await expect(beads(page, '3 of 3')).toBeVisible();
  await expect(shown(page, /^Done$/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await expect(shown(page, 'Heaviest 42.5 kg')).toBeVisible();
  await expect(button(page, 'Next: Lat pulldown')).toBeVisible();
  await expect(button(page, 'Log set')).toBeHidden();
  await look(page, 'training/player-done');

  await tap(page, 'Extra set', 'No extra set', 'Extra set', 'Log set');
  await expect(beads(page, '4 of 3')).toBeVisible();
  await doubleTap(page, 'Next: Lat pulldown');
  await expect(beads(page, '0 of 3')).toBeVisible();
  await doubleTap(page, 'Undo last set');
  await expect(beads(page, '3 of 3')).toBeVisible();
  await doubleTap(page, 'Finish');
  await expect(page.getByRole('dialog')).toContainText('Lat pulldown: 3 sets left');
  await tap(page, 'Finish anyway');
  for (const name of ['Sets: 3', /^Volume: 1,?225\skg/, 'Records: 2', /^Duration: \d min/]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await look(page, 'training/summary');
  await expect
    .poll(async () => (await historyOf(ana))[0].sets)
    .toMatchObject(setsOf(BENCH, [40, 10], [40, 10], [42.5, 10]));
});

test('she warms up, repeats a pyramid in three taps, and bends the plan to the day', async ({
  open,
}) => {
  const ana = await club.member();
  await sync(ana, [workout({ sets: setsOf(BENCH, [100, 8], [90, 8], [80, 8]) })]);
  const page = await open(club, ana, '/home');
  await tap(page, /^Start a workout/);
  await expect(button(page, /^Push day/).first()).toBeVisible();
  await look(page, 'training/start');
  await button(page, /^Push day/)
    .first()
    .click();

  for (const weight of ['20', '60']) {
    await expect(field(page, 'Weight')).toHaveValue('80');
    await page.getByRole('checkbox', { name: 'Warm-up' }).click();
    await field(page, 'Weight').fill(weight);
    await tap(page, 'Log warm-up');
  }
  await expect(shown(page, 'Each side: 25 + 5 kg')).toBeVisible();
  await tap(page, 'Last time: 100 kg × 8');
  await expect(beads(page, '1 of 3')).toBeVisible();
  await tap(page, 'Last time: 90 kg × 8', 'Last time: 80 kg × 8');
  await expect(beads(page, '3 of 3')).toBeVisible();

  await tap(page, 'Edit warm-up: 20 kg × 8', 'Delete set', 'Edit set 3: 80 kg × 8');
  await tap(page.getByRole('dialog'), 'Reps: less', 'Save set');
  await tap(page, 'Note');
  await field(page, 'Note').fill('Bench on 4');
  await tap(page, 'Save', 'Add exercises');
  await pickExercises(page, 'Lat pulldown', 'Plank', 'Leg press');
  await tap(page, 'Swap');
  await page.getByRole('searchbox').fill('assisted pull up');
  await tap(page, /^Assisted pull-up/);
  await field(page, 'Assistance').fill('25');
  await tap(page, 'More', 'Sets, reps and rest');
  await page.getByRole('switch', { name: 'Superset with next' }).click();
  await tap(page, 'Save', 'Log set');

  await expect(heading(page, 'Plank')).toBeVisible();
  const began = Date.now();
  await page.clock.setFixedTime(began);
  await tap(page, 'Timer');
  await page.clock.setFixedTime(began + 22_000);
  await expect(page.getByRole('timer')).toHaveText('0:22');
  await look(page, 'training/player-timed');
  await tap(page, 'Stop and log', 'Skip', 'Overview', 'Move Leg press up');
  await look(page, 'training/overview');
  await tap(page, /^Barbell bench press/);
  await expect(shown(page, 'Bench on 4')).toBeVisible();
  await tap(page, 'Back');
  await look(page, 'training/strip');

  await page.clock.setFixedTime(began + 14 * 3600_000);
  await tap(page, 'Running workout: Push day');
  await look(page, 'training/forgotten');
  await tap(page, 'Finish at last set');
  await expect.poll(() => historyOf(ana)).toHaveLength(2);
  const [{ sets, durationMin }] = await historyOf(ana);
  expect(durationMin).toBeLessThan(10);
  expect(sets.map((set) => [set.weightKg, set.reps, set.durationSec])).toEqual([
    [60, 8, null],
    [100, 8, null],
    [90, 8, null],
    [80, 7, null],
    [25, 10, null],
    [0, null, 22],
  ]);
});

test('62,5 is 62.5, and 135 lb is still 135 lb on her next phone', async ({ open }) => {
  const ana = await club.member();
  await sync(ana, [workout({ sets: setsOf(BENCH, [102.5, 10], [102.5, 10]) })]);
  const link = await sessionLink(ana, { 'bench-press': {} });
  const page = await open(club, ana, link, { locale: 'de-DE' });
  await tap(page, 'Training starten');
  await field(page, 'Gewicht').fill('62,5');
  await tap(page, 'Satz eintragen');
  await expect(button(page, 'Satz eintragen')).toBeEnabled();
  await look(page, 'training/player-de');
  await field(page, 'Gewicht').fill('62.5');
  await tap(page, 'Satz eintragen', 'Mehr', 'Optionen fürs Training');
  await page.getByRole('radio', { name: 'Pfund' }).click();
  await expect(page.getByRole('radio', { name: '45 lb' })).toBeChecked();
  await look(page, 'training/settings-de');
  await tap(page, 'Schließen');
  await field(page, 'Gewicht').fill('135');
  await tap(page, 'Satz eintragen', 'Training beenden');
  await expect
    .poll(async () => (await historyOf(ana))[0].sets.map((set) => set.weightKg))
    .toEqual([62.5, 62.5, 61.235]);

  // Her next phone does not call the session gone before it has synced.
  const nextPhone = await open(club, null);
  await nextPhone.route('**/sync', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed.' } }),
  );
  await signIn(nextPhone, club.url, ana);
  await nextPhone.goto(`${club.url}/app${link}`);
  await expect(button(nextPhone, 'Try again')).toBeVisible();
  await nextPhone.unroute('**/sync');
  await tap(nextPhone, 'Start workout');
  await expect(field(nextPhone, 'Weight')).toHaveValue('135');
  await expect(shown(nextPhone, 'Previous: 135 lb × 10')).toBeVisible();
});

test('the end of a rest is announced on any tab, and by the system when the app is away', async ({
  open,
}) => {
  const ana = await club.member();
  const link = await sessionLink(ana, { 'bench-press': {} });
  const page = await open(club, ana, link, { permissions: ['notifications'] });
  await page.clock.install();
  await page.reload();
  const heard = await page.evaluateHandle(() => {
    const heard: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      heard.push('sound');
      return play.call(this);
    };
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => (heard.push(title), new Real(title, options)),
    });
    return heard;
  });

  await tap(page, 'Start workout', 'Log set', 'Back');
  await page.clock.fastForward(60_000);
  await page.clock.runFor(31_000);
  await expect.poll(() => heard.jsonValue()).toEqual(['sound']);

  await tap(page, 'Start workout', 'Resume workout', 'Log set');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  });
  await page.clock.fastForward(91_000);
  await expect.poll(() => heard.jsonValue()).toEqual(['sound', 'Rest is over']);
});
