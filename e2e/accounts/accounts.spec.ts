import { readFile } from 'node:fs/promises';
import { book, makeSession } from '../../apps/api/test/classes/fixtures.js';
import { clubForFile, cutOff, expect, look, loseAnswer, test } from '../support/journey.js';
import { signIn } from '../support/sign-in.js';
import { confirm, field, fill, heading, press, sees, tab } from '../support/steps.js';
import { doubleTapAcross, signOut, typeSignIn } from './steps.js';

const club = clubForFile();
const HOUR = 3_600_000;

async function listMember(memberNo: string, email: string | null, firstName: string) {
  const admin = await club.admin();
  const membership = { memberNo, email, firstName, lastName: 'Listed', validUntil: '2099-12-31' };
  return { admin, ...(await admin.post('/memberships', membership).expect(201)).body };
}

test('a member signs up with a mailed code, and later recovers her number and password', async ({
  open,
}) => {
  await listMember('0042', 'nora@list.example', 'Nora');
  const page = await open(club, null);
  await sees(page, 'Hold your spot.');
  await look(page, 'accounts/sign-in', { staff: true });

  await press(page, 'Create account');
  await sees(page, 'For members of the club.');
  await fill(page, {
    'Membership number': '42',
    'E-mail': ' Nora@List.example ',
    Password: 'first password',
  });
  await press(page, 'Continue');
  await sees(page, "This number is not on the club's member list.");
  await look(page, 'accounts/sign-up');
  await fill(page, { 'Membership number': '0042' });
  await press(page, 'Continue');

  const { code } = await club.nextMail('nora@list.example');
  await sees(page, 'Check your mail');
  await page.goBack();
  await expect(field(page, 'Password')).toHaveValue('first password');
  await page.goForward();
  await fill(page, { 'Six-digit code': code === '000000' ? '111111' : '000000' });
  await press(page, 'Create account');
  await sees(page, 'That is not the code.');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('first password');
  await page.goto(`${club.url}/app/`);
  await fill(page, { 'Your password, once more': 'first password' });
  await look(page, 'accounts/code');
  await fill(page, { 'Six-digit code': `${code.slice(0, 3)} ${code.slice(3)}` });
  await press(page, 'Create account');

  await expect(field(page, 'First name')).toHaveValue('Nora');
  const first = { email: 'nora@list.example', memberNo: '0042', password: 'first password' };
  await club.anonymous.post('/auth/login', first).expect(200);
  await page.reload();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'Build muscle' }).click();
  await fill(page, { 'Birth year': '94' });
  await press(page, 'Get started');
  await sees(page, 'Must be between 1900 and');
  await look(page, 'accounts/setup');
  await fill(page, { 'Birth year': '1994' });
  await press(page, 'Get started');
  await sees(page, 'Hi, Nora');
  await look(page, 'accounts/home-new');

  await press(page, 'Profile');
  await signOut(page);
  await page.reload();
  await expect(field(page, 'Membership number')).toHaveValue('0042');
  await press(page, 'Forgot your password or number?');
  await sees(page, 'Get back in');
  await fill(page, { 'E-mail': 'nora@list.example' });
  await look(page, 'accounts/forgot');
  await press(page, 'Send the mail');
  await sees(page, 'Check your mail');
  await page.goBack();
  await sees(page, 'Get back in');
  await expect(field(page, 'E-mail')).toHaveValue('nora@list.example');
  await press(page, 'I have a code or an invitation');
  await page.reload();
  const mail = await club.nextMail('nora@list.example');
  expect(mail.text).toContain('0042');
  await fill(page, { 'Six-digit code': mail.code, 'New password': 'second password' });
  await press(page, 'Save and sign in');
  await sees(page, 'Hi, Nora');
  const login = { email: 'nora@list.example', memberNo: '0042', password: 'second password' };
  const { body } = await club.anonymous.post('/auth/login', login).expect(200);
  expect(body.user).toMatchObject({ sex: 'female', birthYear: 1994, goal: 'build_muscle' });
});

const waysIn = [
  { link: '/sign-up', title: 'Create account', send: 'Continue' },
  { link: '/forgot', title: 'Get back in', send: 'Send the mail' },
  { link: '/sign-in', title: 'Hold your spot. Count your set.', send: 'Send me a link' },
];

for (const [index, { link, title, send }] of waysIn.entries()) {
  test(`Back leads from the code to the form at ${link}, also after a restart`, async ({
    open,
  }) => {
    const [memberNo, email] = [`B-${index}`, `back${index}@list.example`];
    await listMember(memberNo, email, 'Bea');
    const page = await open(club, null, link);
    await expect(heading(page, title)).toBeVisible();
    if (link === '/sign-in') await tab(page, 'E-mail link').click();
    if (link !== '/forgot') await fill(page, { 'Membership number': memberNo });
    await fill(page, { 'E-mail': email });

    async function comesBackToForm() {
      await expect(heading(page, title)).toBeVisible();
      await expect(field(page, 'E-mail')).toHaveValue(email);
      await expect(page).toHaveURL(`${club.url}/app${link}`);
    }

    async function askForCode() {
      await press(page, send);
      await sees(page, 'Check your mail');
    }

    await askForCode();
    await page.goBack();
    await comesBackToForm();
    await page.goForward();
    await sees(page, 'Check your mail');
    await page.goBack();
    await comesBackToForm();

    await askForCode();
    await page.reload();
    await sees(page, 'Check your mail');
    await page.goBack();
    await comesBackToForm();

    await askForCode();
    await page.reload();
    await press(page, 'Back');
    await comesBackToForm();

    await askForCode();
    await page.goto(`${club.url}/app/`);
    await sees(page, 'Check your mail');
    await page.goBack();
    await comesBackToForm();

    await page.goto(`${club.url}/app/code`);
    await expect(page).toHaveURL(`${club.url}/app/sign-in`);
  });
}

test('a mailed link outlives a scanner, takes over from the first tab and works once', async ({
  open,
}) => {
  const ana = await club.member();
  const first = await open(club, null, '/profile');
  await first.getByRole('tab', { name: 'E-mail link' }).click();
  await fill(first, { 'E-mail': ana.email });
  await press(first, 'Send me a link');
  await sees(first, 'Go back and add your membership number');
  await press(first, 'Back');
  await fill(first, { 'Membership number': ana.memberNo });
  await press(first, 'Send me a link');
  await sees(first, 'Check your mail');
  const { link } = await club.nextMail(ana.email);

  const scanner = await open(club, null, link.replace(`${club.url}/app`, ''));
  await sees(scanner, 'Open in the phone app');
  await look(scanner, 'accounts/link');

  const second = await first.context().newPage();
  await second.goto(link);
  await sees(second, 'Already open in another tab');
  await look(second, 'accounts/second-tab');
  await press(second, 'Use here');
  await press(second, 'Continue here');
  await sees(second, `Member ${ana.memberNo}`);
  await expect(second).toHaveURL(`${club.url}/app/profile`);

  await press(first, 'Use here');
  await sees(first, 'Hi, Ana');
  await sees(second, 'Already open in another tab');

  await press(scanner, 'Continue here');
  await sees(scanner, 'This link no longer works');
  await look(scanner, 'accounts/link-dead');
  await press(scanner, 'Continue');
  await scanner.getByRole('tab', { name: 'E-mail link' }).click();
  await fill(scanner, { 'E-mail': ana.email, 'Membership number': ana.memberNo });
  await press(scanner, 'Send me a link');
  await fill(scanner, { 'Six-digit code': (await club.nextMail(ana.email)).code });
  await doubleTapAcross(scanner, 'Sign in', 'Hi, Ana');
  await expect(tab(scanner, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a member with no address joins with a desk code, and a coach with her invitation', async ({
  open,
}) => {
  const { admin, id } = await listMember('D-7', null, 'Dario');
  const page = await open(club, null, '/sign-up');
  await sees(page, 'For members of the club.');
  await fill(page, { 'Membership number': 'd-7', 'E-mail': 'dario@own.example' });
  await press(page, 'Continue');
  await sees(page, 'the front desk will give you your code');
  const { body } = await admin.post(`/memberships/${id}/desk-code`);
  await fill(page, { 'Six-digit code': body.code });
  await press(page, 'Create account');
  await expect(field(page, 'First name')).toHaveValue('Dario');
  await signOut(page);

  const coach = { email: 'kim@team.example', firstName: 'Kim', lastName: 'Sato', role: 'coach' };
  await admin.post('/staff', coach).expect(201);
  await page.goto((await club.nextMail(coach.email)).link);
  await sees(page, 'Join the team');
  await fill(page, { Password: 'coach password' });
  await look(page, 'accounts/invitation');
  await press(page, 'Save and sign in');
  await expect(page.getByRole('tab', { name: 'Train' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCount(0);

  await press(page, 'Profile');
  await signOut(page);
  await page.goto(`${club.url}/app/manage`);
  await typeSignIn(page, admin);
  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
  await look(page, 'accounts/manage', { staff: true });
});

test('a Japanese device gets English, and the language changes without a restart', async ({
  open,
}) => {
  const ana = await club.member();
  const page = await open(club, ana, '/', { locale: 'ja-JP' });
  await sees(page, 'Hi, Ana');
  await expect(page.getByRole('navigation').getByRole('tab')).toHaveText([
    /Home/,
    /Classes/,
    /Train/,
    /Progress/,
    /Club/,
  ]);
  await expect(page.locator('#root')).not.toContainText(/\b[a-z]+\.[a-z]\w+/, {
    useInnerText: true,
  });

  await test.step('at twice the size, no tab of a screen is out of sight', async () => {
    const size = page.viewportSize();
    await tab(page, 'Classes').click();
    await page.setViewportSize({ ...size, width: 180 });
    await expect(tab(page, 'My bookings')).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(size);
    await tab(page, 'Home').click();
  });

  await press(page, 'Profile');
  await look(page, 'accounts/profile');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await sees(page, 'Profil bearbeiten');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect.poll(async () => (await ana.get('/me')).body.language).toBe('de');
  await look(page, 'accounts/profile-de');
  await page.reload();
  await press(page, 'Abmelden');
  await confirm(page, 'Abmelden');
  await sees(page, 'Mitgliedsnummer');
  await look(page, 'accounts/sign-in-de');

  const second = await page.context().newPage();
  await second.goto(`${club.url}/app/`);
  await press(second, 'Hier verwenden');
  await sees(second, 'Mitgliedsnummer');
  await sees(page, 'Hier verwenden');
});

test('only a refused refresh signs out, and the next person sees nothing of the last', async ({
  open,
}) => {
  const [ana, ben] = [await club.member(), await club.member({ firstName: 'Ben' })];
  await book(ana, await makeSession(club, await club.admin(), { name: 'Aqua Fit' }));
  const page = await open(club, ana);
  await sees(page, 'Aqua Fit');
  await look(page, 'accounts/home');

  let reconnect = await cutOff(page);
  await page.reload();
  await sees(page, 'Aqua Fit');
  await sees(page, 'Your card, timetable and workouts still work.');
  await look(page, 'accounts/home-offline');

  await club.clock.advance(2 * HOUR);
  await loseAnswer(page, '**/auth/refresh');
  const lost = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/auth/refresh'),
  );
  await reconnect();
  await lost;
  await page.waitForResponse((answer) => answer.url().endsWith('/me') && answer.ok());
  await ana.patch('/me', { firstName: 'Anabel' }).expect(200);
  await sees(page, 'Hi, Anabel');

  await press(page, 'Profile');
  await ana.post('/me/password', { currentPassword: ana.password, password: 'changed elsewhere' });
  await sees(page, 'You have been signed out.');

  reconnect = await cutOff(page);
  await typeSignIn(page, ben);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await look(page, 'accounts/sign-in-offline');
  await reconnect();
  await typeSignIn(page, { ...ben, password: 'not his password' });
  await sees(page, 'The e-mail, membership number or password is wrong.');
  // With his own bookings never arriving, Home could show only what the phone still knew.
  await page.route('**/bookings*', (route) => route.abort());
  await typeSignIn(page, ben);
  await sees(page, 'Hi, Ben');
  await expect(page.locator('#root')).not.toContainText(/Anabel|Aqua Fit/);

  await press(page, 'Profile');
  const signIns = async () =>
    (await club.sql('SELECT FROM sign_ins WHERE "userId" = $1', ben.id)).length;
  const before = await signIns();
  reconnect = await cutOff(page);
  await signOut(page);
  await page.reload();
  await sees(page, 'Signing in needs a connection.');
  await reconnect();
  await expect.poll(signIns).toBe(before - 1);
  await club.clock.set(null);
});

test('she edits her profile, changes her password, exports her data and deletes her account', async ({
  open,
}) => {
  const ana = await club.member();
  const page = await open(club, ana, '/profile');
  await press(page, 'Edit profile');
  await fill(page, { 'First name': 'Anaïs' });
  await page.getByRole('radio', { name: 'Tone' }).click();
  await look(page, 'accounts/edit');
  await press(page, 'Save');
  await sees(page, `Anaïs ${ana.lastName}`);

  await press(page, 'Change password');
  await fill(page, { 'Current password': 'a wrong guess', 'New password': 'a better password' });
  await press(page, 'Save');
  await sees(page, 'That is not your password.');
  await look(page, 'accounts/password');
  await fill(page, { 'Current password': ana.password });
  await press(page, 'Save');
  await sees(page, 'Password saved');
  await expect.poll(async () => (await ana.get('/me')).status).toBe(401);

  const download = page.waitForEvent('download');
  await press(page, /^Export my data/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"firstName": "Anaïs"');

  await press(page, 'Delete my account');
  await sees(page, 'Your club membership is not cancelled.');
  await fill(page, { 'Current password': 'a better password' });
  await look(page, 'accounts/delete');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await sees(page, 'Your account has been deleted.');
  await expect(field(page, 'Membership number')).toHaveValue('');
  expect(await club.sql('SELECT 1 FROM users WHERE id = $1', ana.id)).toEqual([]);
});

test('a first start that was cut short mends itself, and the next one erases nothing', async ({
  browser,
}) => {
  const page = await browser.newPage();
  await signIn(page, club.url, await club.member());
  await page.goto(`${club.url}/health`);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('first-of-six', { create: true });
  });
  await page.goto(`${club.url}/app/contact/new`);
  await fill(page, { Subject: 'Lockers' });
  const files = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return (await Array.fromAsync((await root.getDirectoryHandle('expo-sqlite')).keys())).sort();
    });
  const before = await files();

  await page.reload();
  await expect(field(page, 'Subject')).toHaveValue('Lockers');
  expect(await files()).toEqual(before);
  await page.close();
});
