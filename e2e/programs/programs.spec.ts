import { exerciseIdOf } from '../../apps/api/src/library/content/index.js';
import { programIdOf } from '../../apps/api/src/programs/content/programs.js';
import { clubForFile, cutOff, expect, look, tablet, test } from '../support/journey.js';
import { signIn } from '../support/sign-in.js';
import { button, confirm, field, sees, shown } from '../support/steps.js';

const club = clubForFile();
const programRows = (page) => page.getByRole('button').filter({ hasText: '× a week' });
const card = (page) => page.getByRole('group', { name: 'Your program' });

test('she starts a program, and a session finished offline advances it once', async ({ open }) => {
  const ana = await club.member({ sex: 'female', goal: 'tone' });
  const page = await open(club, ana, '/train');
  await expect(programRows(page)).toContainText([
    'Bands and mat',
    'Cables and core',
    'Sculpt and shape',
    'Total tone',
  ]);
  await expect(programRows(page)).toHaveCount(4);
  await look(page, 'programs/for-me');
  await page.getByRole('radio', { name: 'All programs' }).click();
  await expect(programRows(page).first()).toContainText('For men');
  await page.getByRole('radio', { name: 'For me' }).click();

  await button(page, /^Bands and mat/).click();
  await look(page, 'programs/detail');
  await button(page, 'Start program').click();
  await expect(button(page, 'Start next session')).toBeEnabled();
  await button(page, 'Back').click();
  await look(page, 'programs/enrolled');

  const reconnect = await cutOff(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card(page)).toContainText('Bands and mat: lower');
  await button(card(page), 'Start next session').click();
  await button(page, /^Log set/).click();
  await button(page, /^Finish/).click();
  await button(page, 'Finish anyway').click();
  await sees(page, 'Workout complete');
  await expect(shown(page, 'Program complete')).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(card(page)).toContainText('Bands and mat: upper and core');
  await page.reload();
  await expect(card(page)).toContainText('1 of 12 sessions done');
  await look(page, 'programs/home');

  await reconnect();
  await page.reload();
  await expect
    .poll(async () => (await ana.get('/enrolments')).body.items)
    .toMatchObject([{ currentIndex: 1 }]);
  await page.reload();
  await expect(card(page)).toContainText('1 of 12 sessions done');

  await page.getByRole('tab', { name: 'Progress' }).click();
  await button(page, /^Bands and mat: lower/).click();
  await button(page, 'Delete entry').click();
  await confirm(page, 'Delete entry');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card(page)).toContainText('0 of 12 sessions done');
});

test('Start asks before it ends a program that this phone has not heard of', async ({ open }) => {
  const ana = await club.member();
  await ana.post('/enrolments', { programId: programIdOf('first-steps') }).expect(201);
  const page = await open(club, null);
  await page.route('**/enrolments?*', (route) =>
    route.fulfill({ json: { items: [], next: null } }),
  );
  await signIn(page, club.url, ana);
  await page.goto(`${club.url}/app/programs/${programIdOf('total-tone')}`);
  await expect(button(page, /^Total tone B/)).toBeVisible();
  await page.unroute('**/enrolments?*');
  await button(page, 'Start program').click();
  await expect(page.getByRole('dialog')).toContainText('This ends “First steps”');
});

test('an admin builds a program and assigns it, and the member completes it', async ({ open }) => {
  const [admin, ana] = [await club.admin(), await club.member({ firstName: 'Zoe' })];
  const items = [{ exerciseId: exerciseIdOf('push-up'), sets: 1 }];
  await admin.post('/workout-sessions', { name: 'Taster set', items }).expect(201);

  const desk = await open(club, admin, '/manage/programs', tablet);
  await button(desk, 'New program').click();
  await field(desk, 'Name').fill('Taster');
  await desk.getByRole('radio', { name: 'Lose weight' }).click();
  await desk.getByLabel('Weeks').fill('1');
  await desk.getByLabel('Sessions a week').fill('1');
  await button(desk, 'Add a session').click();
  await desk.getByRole('dialog').getByRole('searchbox').fill('taster');
  await desk.getByRole('radio', { name: /^Taster set/ }).click();
  await look(desk, 'programs/form', { staff: true });
  await button(desk, 'Save').click();
  await expect(button(desk, /^Taster 1 week/)).toBeVisible();

  const page = await open(club, null);
  await page.route('**/workout-sessions?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed.' } }),
  );
  await signIn(page, club.url, ana);
  await page.goto(`${club.url}/app/home`);
  await desk.goto(`${club.url}/app/members`);
  await button(desk, /Zoe/).click();
  await button(desk, 'Assign a program').click();
  await desk.getByRole('radio', { name: /^Taster/ }).click();
  await button(desk, 'Assign').click();
  await expect(desk.getByText('0 of 1 session done')).toBeVisible();
  await look(desk, 'programs/assigned', { staff: true });

  await expect(card(page)).toContainText('Assigned by Ada');
  await button(card(page), 'Start next session').click();
  await expect(page.getByRole('alert').filter({ hasText: 'went wrong' })).toBeVisible();
  await page.unroute('**/workout-sessions?*');
  await button(card(page), 'Start next session').click();
  await button(page, 'Back').click();
  await button(card(page), /Taster set/).click();
  await button(page, /^Taster set.*Next/).click();
  await button(page, 'Start workout').click();
  await button(page, /^Log set/).click();
  await button(page, 'Finish workout').last().click();
  await expect(page.getByRole('status').filter({ hasText: 'Program complete' })).toContainText(
    'That was the last session of “Taster”.',
  );
  await look(page, 'programs/complete');
  await button(page, 'Done').click();
  await page.goto(`${club.url}/app/home`);
  await expect(card(page)).toContainText('Program complete');
});

test('in German, switching programs and leaving one ask first', async ({ open }) => {
  const ben = await club.member({ sex: 'other', goal: 'build_muscle' });
  const page = await open(club, ben, '/train', { locale: 'de-DE' });
  await button(page, /^Full-body growth/).click();
  await button(page, 'Programm starten').click();
  await expect(button(page, 'Programm beenden')).toBeVisible();
  await button(page, 'Zurück').click();
  await look(page, 'programs/enrolled-de');

  await button(page, /^Upper and lower split/).click();
  await button(page, 'Programm starten').click();
  await expect(page.getByRole('dialog')).toContainText('Damit endet „Full-body growth“');
  await button(page, 'Programm wechseln').click();
  await expect(page.getByText('0 von 40 Einheiten erledigt').last()).toBeVisible();
  await look(page, 'programs/detail-de');
  await button(page, 'Programm beenden').click();
  await confirm(page, 'Programm beenden');
  await expect(button(page, 'Programm starten')).toBeVisible();
  expect((await ben.get('/enrolments')).body.items).toMatchObject([
    { active: false },
    { active: false },
  ]);
});
