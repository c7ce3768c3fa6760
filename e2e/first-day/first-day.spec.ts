/** A club installs the release build on an empty database, then uses nothing but its screens. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PASSWORD, demoLogins } from '../../apps/api/dev/demo/logins.js';
import { openPremises, type Premises } from '../../apps/api/test/support/premises.js';
import { startServerProcess } from '../../apps/api/test/support/server-process.js';
import { typeSignIn } from '../accounts/steps.js';
import { scan } from '../card/read-card.js';
import { demoPerson, expect, look, test } from '../support/journey.js';
import { button, field, fill, press, sees, tab } from '../support/steps.js';

const OWNER = { email: 'olga@iron.example', password: 'the first of many days' };
const NORA = { email: 'nora@home.example', memberNo: '0042' };
const MEMBER_LIST = `Membership number;First name;Last name;E-mail;Valid until
${NORA.memberNo};Nora;Lefèvre;${NORA.email};31/12/2099
0043;Jörg;Groß;;30/06/2099
`;

const choose = (page, name) => page.getByRole('radio', { name }).click();

let club: Premises;
let server: Awaited<ReturnType<typeof startServerProcess>>;

test.beforeAll(async () => {
  club = await openPremises();
  const said = execFileSync('npm', ['run', 'create-admin', '--', OWNER.email], {
    env: { ...process.env, ...club.environment },
    input: `${OWNER.password}\n`,
    encoding: 'utf8',
  });
  expect(said).toContain(`${OWNER.email} is now an admin`);
  server = await startServerProcess(club, { release: true });
});

test.afterAll(async () => {
  await server?.stop();
  await club?.close();
});

test('the release holds no demo login, default secret or dev route', async () => {
  expect(await club.sql('SELECT email FROM users')).toEqual([{ email: OWNER.email }]);
  const { email, password } = demoPerson('admin');
  await club.anonymous.post('/auth/login', { email, password }).expect(401);
  await club.anonymous.post('/dev/push', {}).expect(404);

  const devWords = [DEMO_PASSWORD, demoLogins.admin.email, demoLogins.member.email, 'dev/push'];
  for (const folder of ['apps/api/dist', 'apps/mobile/dist', 'packages/core/dist']) {
    const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.js'))
      .map((name) => readFileSync(join(folder, name), 'utf8'));
    expect(scripts, folder).not.toHaveLength(0);
    const found = devWords.filter((word) => scripts.some((script) => script.includes(word)));
    expect(found, folder).toEqual([]);
  }

  const withoutSecret = { ...club, environment: { ...club.environment, JWT_SECRET: '' } };
  await expect(startServerProcess(withoutSecret, { release: true })).rejects.toThrow('JWT_SECRET');
});

test('the owner sets the club up, and its first member signs up, books, trains and writes', async ({
  open,
}) => {
  const desk = await open(club, null);

  await test.step('she signs in, names the club and sets its hours', async () => {
    await desk.goto(club.url);
    await typeSignIn(desk, OWNER);
    await fill(desk, { 'First name': 'Olga' });
    await press(desk, 'Get started');
    await sees(desk, 'Nobody can sign up');
    await look(desk, 'first-day/today', { staff: true });
    await press(desk, 'Name the club');
    await fill(desk, { 'Club name': 'Iron Works' });
    await press(desk, 'Save');
    await press(desk, 'Set the hours');
    await desk.getByRole('switch', { name: 'Monday' }).click();
    await fill(desk, { 'Monday, period 1: opens': '06:30', 'Monday, period 1: closes': '22:00' });
    await press(desk, 'Save');
  });

  await test.step('she imports the member list', async () => {
    await press(desk, 'Import members');
    const chooser = desk.waitForEvent('filechooser');
    await press(desk, 'Choose a file');
    const file = { name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(MEMBER_LIST) };
    await (await chooser).setFiles(file);
    await press(desk, /^Import 2/);
    await press(desk, 'Show members');
    await expect(button(desk, /Nora Lefèvre/)).toBeVisible();
    await tab(desk, 'Today').click();
    await expect(button(desk, 'Open the timetable')).toBeVisible();
    await expect(button(desk, /Name the club|Set the hours|Import members/)).toHaveCount(0);
  });

  await test.step('she makes a weekly class', async () => {
    await press(desk, 'Open the timetable');
    await press(desk, 'Next week');
    await press(desk, 'Add to timetable');
    await press(desk, 'Add a class type');
    await fill(desk, { Name: 'Kettlebell' });
    await press(desk, 'Save');
    await press(desk, /^Class:/);
    await choose(desk, 'Kettlebell');
    await desk.getByLabel('Start time').fill('18:30');
    await desk.getByRole('switch', { name: 'Repeat every week' }).click();
    await desk.getByLabel('Booking opens').fill('336');
    await press(desk, 'Add to timetable');
    await expect(button(desk, /18:30.*Kettlebell/)).toBeVisible();
    expect((await club.sql('SELECT FROM class_sessions')).length).toBeGreaterThan(8);
  });

  await test.step('she adds a machine and a partner', async () => {
    await tab(desk, 'Manage').click();
    await press(desk, /^Machines/);
    await press(desk, 'New machine');
    await fill(desk, { Name: 'Leg press' });
    await desk.getByLabel('How to use it').fill('Set the seat.');
    await desk.getByLabel('Why use it').fill('Strong legs.');
    await press(desk, 'Save');
    await expect(button(desk, /^Leg press/)).toBeVisible();
    await press(desk, 'Back');
    await press(desk, /^Partners/);
    await press(desk, 'Add partner');
    await fill(desk, { Name: 'Bike Shed', Offer: 'A free brake check' });
    await choose(desk, 'Sport');
    await press(desk, 'Save');
    await expect(button(desk, 'Make a PIN')).toBeVisible();
    await press(desk, 'Back');
    await expect(button(desk, /Bike Shed/)).toBeVisible();
    await press(desk, 'Back');
  });

  const phone = await open(club, null);

  await test.step('a member signs up with the code from her mail', async () => {
    await sees(phone, 'Iron Works');
    await press(phone, 'Create account');
    await sees(phone, 'For members of the club.');
    await fill(phone, {
      'Membership number': NORA.memberNo,
      'E-mail': NORA.email,
      Password: 'her own password',
    });
    await press(phone, 'Continue');
    const mail = await club.nextMail(NORA.email);
    expect(mail.text).toContain('Iron Works');
    await fill(phone, { 'Six-digit code': mail.code });
    await press(phone, 'Create account');
    await expect(field(phone, 'First name')).toHaveValue('Nora');
    await choose(phone, 'Female');
    await choose(phone, 'Build muscle');
    await fill(phone, { 'Birth year': '1994' });
    await press(phone, 'Get started');
    await sees(phone, 'Hi, Nora');
    await look(phone, 'first-day/home');
  });

  await test.step('she books', async () => {
    await tab(phone, 'Classes').click();
    await press(phone, 'Next week');
    await press(phone, /18:30.*Kettlebell/);
    await press(phone, 'Book');
    await press(phone.getByRole('dialog', { name: "You're booked" }), 'Done');
    await press(phone, 'Back');
    await tab(desk, 'Timetable').click();
    await expect(button(desk, /Kettlebell/)).toContainText(/1\/\d+/);
  });

  await test.step('she trains', async () => {
    await tab(phone, 'Train').click();
    await press(phone, /^Full-body growth/);
    await press(phone, 'Start program');
    await press(phone, 'Start next session');
    await field(phone, 'Weight').fill('20');
    for (const name of [/^Log set/, /^Finish/, 'Finish anyway']) await press(phone, name);
    await expect(phone.getByRole('group', { name: 'Set: 1' })).toBeVisible();
    await press(phone, 'Done');
    await expect.poll(() => club.sql('SELECT FROM history_entries')).toHaveLength(1);
  });

  await test.step('she shows her card', async () => {
    await phone.goto(club.url);
    await press(phone, 'Member card');
    const link = await scan(phone);
    await sees(phone, 'A free brake check');
    const till = await open(club, null);
    await till.goto(link);
    await expect(till.getByRole('heading', { level: 1 })).toHaveText('Valid');
    await sees(till, 'Iron Works');
    await press(phone, 'Back');
  });

  await test.step('she writes to the club, and is answered', async () => {
    await tab(phone, 'Club').click();
    await press(phone, 'Write to the club');
    await fill(phone, { Subject: 'Towels', Message: 'Do you lend them?' });
    await press(phone, 'Send');
    await tab(desk, 'Messages').click();
    await press(desk, /^Nora Lefèvre Towels/);
    await sees(desk, 'Do you lend them?');
    await desk.getByRole('textbox').fill('Yes, at the desk.');
    await press(desk, 'Send');
    await expect(phone.getByRole('log')).toContainText('Yes, at the desk.');
    await look(phone, 'first-day/answer');
  });

  expect(server.output()).not.toContain('ERROR');
});
