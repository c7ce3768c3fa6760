import { makeClassType, makeSession } from '../../apps/api/test/classes/fixtures.js';
import { clubForFile, cutOff, expect, look, tablet, test } from '../support/journey.js';
import { button, confirm, heading, shown } from '../support/steps.js';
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
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

test('a workout from a cold start with no signal is pending in History, then syncs', async ({
  open,
}) => {
  const ana = await club.member();
  const page = await open(club, ana, await sessionLink(ana, { 'push-up': { sets: 2 } }));
  await expect(button(page, /^Push-up/)).toBeVisible();
  await look(page, 'training/session');
  const reconnect = await cutOff(page);
  await page.reload();

  await tap(page, 'Start workout');
  await expect(beads(page, '0 of 2')).toBeVisible();
  // The worst case of a reload: it comes before SQLite's worker has heard of the set.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await tap(page, 'Log set');
  await page.reload();
  await expect(beads(page, '1 of 2')).toBeVisible();
  await tap(page, 'Log set', 'Finish workout');
  await expect(shown(page, 'It will sync when you are back online')).toBeVisible();

  await page.goto(`${club.url}/app/profile`);
  await tap(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent yet');
  await page.goto(`${club.url}/app/progress`);
  await expect(button(page, /^Upper body/)).toContainText('Pending');
  await look(page, 'training/history-pending');
  expect(await historyOf(ana)).toEqual([]);

  await reconnect();
  await expect(button(page, /^Upper body/)).not.toContainText('Pending');
  expect(await historyOf(ana)).toMatchObject([{ sets: [{ reps: 10 }, { reps: 10 }] }]);
  await expect(button(page, /^Running workout/)).toBeHidden();
});

test('a new member finds empty states, then builds, edits and deletes a session', async ({
  open,
}) => {
  const ana = await club.member();
  const ownSessions = async () => (await ana.get('/workout-sessions?owner=me')).body.items;
  const page = await open(club, ana, '/progress');
  await expect(button(page, 'Start your first workout')).toBeVisible();
  await look(page, 'training/history-empty');
  await page.goto(`${club.url}/app/train?tab=sessions`);
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  await look(page, 'training/sessions-empty');

  await tap(page, 'New session');
  await field(page, 'Name').fill('Monday');
  await tap(page, 'Save');
  await expect(shown(page, 'Add at least one exercise')).toBeVisible();
  await tap(page, 'Add exercises');
  await pickExercises(page, 'Deadlift', 'Plank', 'Barbell bench press');
  await doubleTap(page, /^Remove .*deadlift/i);
  await field(page.getByRole('group', { name: 'Barbell bench press' }), 'Sets').fill('5');
  await tap(page, 'Move Barbell bench press up');
  await look(page, 'training/builder');
  await tap(page, 'Save');
  await expect.poll(ownSessions).toMatchObject([
    {
      name: 'Monday',
      items: [
        { exerciseId: BENCH, sets: 5, reps: 10, restSec: 90 },
        { sets: 3, durationSec: 30 },
      ],
    },
  ]);

  await tap(page, /^Monday/, 'Edit session');
  await field(page, 'Name').fill('Tuesday');
  await tap(page, 'Save');
  await expect(heading(page, 'Tuesday')).toBeVisible();
  await tap(page, 'Delete session');
  await confirm(page, 'Delete session');
  await expect.poll(ownSessions).toEqual([]);
  await expect(heading(page, 'No sessions yet')).toBeVisible();

  const desk = await open(club, await club.admin(), '/manage/club-sessions', tablet);
  await tap(desk, 'New session');
  await field(desk, 'Name').fill('A quick one');
  await tap(desk, 'Add exercises');
  await pickExercises(desk, 'Deadlift');
  await look(desk, 'training/club-sessions');
  await tap(desk, 'Save', /^A quick one/, 'Archive session');
  await expect(desk.getByRole('dialog')).toBeVisible();
  await expect(desk.locator('[aria-busy=true]')).toHaveCount(0);
  await confirm(desk, 'Archive session');
  await desk.getByRole('tab', { name: 'Archived' }).click();
  await tap(desk, /^A quick one/, 'Restore');
  await expect(button(desk, 'Archive session')).toBeVisible();

  await page.getByRole('radio', { name: 'Club sessions' }).click();
  await tap(page, /^A quick one/);
  await expect(button(page, 'Edit session')).toBeHidden();
  await tap(page, 'Copy and edit', 'Save');
  await expect(button(page, 'Edit session')).toBeVisible();
  await expect.poll(ownSessions).toMatchObject([{ name: 'A quick one' }]);
});

test('History gathers a class, a run, a quick set and what her other phone wrote', async ({
  open,
}) => {
  const [ana, admin] = [await club.member(), await club.admin()];
  const yoga = await makeClassType(admin, { name: 'Yoga', bookingRequired: false });
  await club.clock.set(daysAgo(2));
  const held = await makeSession(club, admin, { classTypeId: yoga.id });
  await club.clock.set(null);

  const page = await open(club, ana, `/sessions/${held.id}`);
  await tap(page, 'I went');
  await expect(shown(page, 'This class is in your history')).toBeVisible();
  await page.goto(`${club.url}/app/progress`);
  await tap(page, 'Add activity');
  await field(page, 'Activity').fill('Run by the river');
  await field(page, 'Duration').fill('35');
  await look(page, 'training/manual-entry');
  await tap(page, 'Save');

  await sync(ana, [
    workout({ title: 'First try', date: daysAgo(20), sets: setsOf(BENCH, [30, 10]) }),
    workout({ date: daysAgo(10) }),
  ]);
  await expect(button(page, /^Yoga/)).toContainText('Class');
  await expect(button(page, /^Push day/)).toBeVisible();
  await look(page, 'training/history');
  await tap(page, /^Push day/, 'Edit set 3: 40 kg × 10');
  await field(page, 'Weight').fill('45');
  await look(page, 'training/set-sheet');
  await tap(page, 'Save set');
  await look(page, 'training/entry');

  await tap(page, 'Back', 'Records', /^Barbell bench press/, 'Log a set');
  await expect(field(page, 'Weight')).toHaveValue('45');
  await field(page, 'Weight').fill('60');
  await tap(page, 'Log set');
  await expect(page.getByRole('group', { name: 'Best set: 60 kg × 10' })).toBeVisible();
  await page
    .getByRole('img', { name: /^Est. 1RM: .* 40 kg; .* 60 kg; .* 80 kg$/ })
    .scrollIntoViewIfNeeded();
  await look(page, 'training/exercise-progress');

  await tap(page, 'Back');
  await look(page, 'training/records');
  await tap(page, 'Back', /^First try/, 'Delete entry');
  await confirm(page, 'Delete entry');
  await expect
    .poll(async () => (await historyOf(ana)).map(({ kind, title }) => `${kind}: ${title}`))
    .toEqual([
      'manual: Barbell bench press',
      'manual: Run by the river',
      'class: Yoga',
      'workout: Push day',
    ]);
});

test('a refused entry stays on the phone with its reason until she discards it', async ({
  open,
}) => {
  const [ana, admin] = [await club.member(), await club.admin()];
  const exercise = {
    name: 'Tyre flip',
    muscleGroupIds: ['glutes'],
    steps: ['Flip it.'],
    equipment: 'other',
    kind: 'weighted',
  };
  const { id } = (await admin.post('/exercises', exercise).expect(201)).body;
  const page = await open(club, ana, `/exercises/${id}`);
  await tap(page, 'Log a set');
  // As when the club restores a backup from before it added the exercise.
  await club.sql('DELETE FROM exercises WHERE id = $1', id);
  await tap(page, 'Log set');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`${club.url}/app/progress`);
  await tap(page, /^Tyre flip.*Not accepted/);
  await expect(page.getByRole('alert')).toContainText('not in the club’s library');
  await expect(page.getByRole('group', { name: /^(Set|Volume):/ })).toHaveText(['1Set']);
  await look(page, 'training/entry-refused');
  await tap(page, 'Discard change');
  await confirm(page, 'Discard change');
  await tap(page, 'Go back');
  await expect(button(page, 'Start your first workout')).toBeVisible();
});
