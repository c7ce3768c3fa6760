import { exerciseIdOf } from '../../apps/api/src/library/content/index.js';
import { clubForFile, cutOff, expect, look, test } from '../support/journey.js';
import { signIn } from '../support/sign-in.js';
import { button, confirm, field, heading } from '../support/steps.js';
import { musclePoints, tapMuscle } from './chart.js';

const club = clubForFile();
const rows = (page) => page.getByRole('button').filter({ hasText: ' · ' });

test('the chart, the search and the detail work offline, also after a cold start', async ({
  open,
}) => {
  const page = await open(club, await club.member(), '/train?tab=exercises');
  await button(page, 'Lats').click();
  await expect(rows(page).first()).toContainText('Assisted pull-up');
  await look(page, 'library/muscle');
  await page.goBack();
  await expect(page.getByTestId('body-front')).toBeVisible();
  await cutOff(page);

  for (const name of Object.keys(musclePoints)) {
    await tapMuscle(page, name);
    await expect(heading(page, name)).toBeVisible();
    await expect(rows(page).nth(5)).toContainText(name);
    await button(page, 'Back').click();
  }
  const buttons = page.getByRole('group', { name: 'Muscle groups' }).getByRole('button');
  await expect(buttons).toContainText(Object.keys(musclePoints));
  await look(page, 'library/chart');

  await tapMuscle(page, 'Calves');
  await page.getByRole('searchbox').fill('ÚP pull');
  await expect(page.getByText('No exercise found')).toBeVisible();
  await look(page, 'library/no-match');
  await button(page, 'Search all muscles').click();
  await rows(page).first().click();
  await expect(heading(page, 'Pull-up')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(4);
  await expect(page.getByText('Kicking the legs')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Muscles worked' })).toContainText(
    'Biceps, Upper back',
  );
  await look(page, 'library/exercise');

  // The phone writes in order, so once this set is saved the library is too.
  await button(page, 'Log a set').click();
  await button(page, 'Log set').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto(`${club.url}/app/train?tab=exercises`);
  await tapMuscle(page, 'Biceps');
  await expect(rows(page).first()).toContainText('Band curl');
});

test('in German, a failed first load offers a retry, and muscles are searched in German', async ({
  open,
}) => {
  const page = await open(club, null, '/', { locale: 'de-DE' });
  await page.route('**/exercises?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed.' } }),
  );
  await signIn(page, club.url, await club.member());
  await page.goto(`${club.url}/app/train?tab=exercises`);
  await expect(page.getByTestId('body-front')).toBeVisible();
  await look(page, 'library/chart-de');
  await page.getByRole('searchbox').fill('gesass langhantel');
  const retry = page.getByRole('button', { name: /versuchen/ });
  await expect(retry).toBeVisible();
  await look(page, 'library/failed-de');

  await page.unroute('**/exercises?*');
  // The app may try again by itself first, when its live connection comes up.
  await expect(async () => {
    if (await retry.isVisible()) await retry.click({ timeout: 1000 });
    await expect(rows(page).first()).toBeVisible({ timeout: 2000 });
  }).toPass();
  await rows(page).filter({ hasText: 'Barbell hip thrust' }).click();
  await expect(page.getByText('Häufiger Fehler')).toBeVisible();
  await look(page, 'library/exercise-de');
});

test('a picture that does not load gives way to the body figure', async ({ open }) => {
  const id = exerciseIdOf('plank');
  const admin = await club.admin();
  await admin.patch(`/exercises/${id}`, { mediaUrl: `/media/${id}.jpg` }).expect(200);
  const page = await open(club, await club.member(), `/exercises/${id}`);
  await expect(heading(page, 'Plank')).toBeVisible();
  await expect(heading(page, 'Muscles worked')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Muscles worked' })).toBeInViewport({ ratio: 1 });
});

test("an admin's new exercise reaches an open app, and leaves it when removed", async ({
  open,
}) => {
  const page = await open(club, await club.member(), '/train?tab=exercises');
  await page.getByRole('searchbox').fill('tyre');
  await expect(page.getByText('No exercise found')).toBeVisible();

  const desk = await open(club, await club.admin(), '/manage/exercises');
  await button(desk, 'New exercise').click();
  await field(desk, 'Name').fill('Tyre flip');
  await button(desk, /^Primary muscles/).click();
  await desk.getByRole('checkbox', { name: 'Quadriceps' }).click();
  await button(desk, 'Done').click();
  await button(desk, /^Equipment/).click();
  await desk.getByRole('radio', { name: 'Other equipment' }).click();
  await desk.getByLabel('Name of the equipment').fill('Tractor wheel');
  const step = (number) => desk.getByRole('textbox', { name: `Step ${number}` });
  await step(1).fill(
    'Squat and get your fingers under the tread, with your chest against the tyre.',
  );
  await button(desk, 'Add a step').click();
  await button(desk, 'Add a step').click();
  await step(3).fill('Drive forwards and push it over.');
  await button(desk, 'Save').click();
  await expect(step(2)).toHaveAttribute('aria-invalid', 'true');
  await look(desk, 'library/exercise-form', { staff: true });
  await button(desk, 'Remove step 2').click();
  const choosing = desk.waitForEvent('filechooser');
  await button(desk, 'Upload a video or picture').click();
  await (await choosing).setFiles('apps/api/dev/demo/media/squat.mp4');
  await expect(button(desk, /^Play video/)).toBeVisible();
  await button(desk, 'Save').click();

  await button(page, 'Tyre flip Quadriceps · Tractor wheel').click();
  await expect(page.getByRole('listitem')).toHaveText([/^1Squat/, /^2Drive/]);
  await expect(button(page, 'Play video: Tyre flip')).toBeVisible();

  await desk.getByRole('searchbox').fill('tyre');
  await button(desk, /^Tyre flip/).click();
  await button(desk, 'Move to archive').click();
  await confirm(desk, 'Move to archive');
  await expect(page.getByText('The club no longer offers this exercise')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No exercise found')).toBeVisible();

  await desk.getByRole('tab', { name: 'Archived' }).click();
  await look(desk, 'library/manage-exercises', { staff: true });
  await button(desk, /^Tyre flip/).click();
  await button(desk, 'Restore').click();
  await expect(button(page, /^Tyre flip/)).toBeVisible();
});
