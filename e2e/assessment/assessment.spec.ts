import { clubForFile, cutOff, expect, look, tablet, test } from '../support/journey.js';
import { signIn } from '../support/sign-in.js';
import { confirm, field, fill, press, sees } from '../support/steps.js';

const club = clubForFile({ now: '2027-01-07T08:00:00Z' });
const PANE = '/progress?tab=assessment';

const chart = (page, name) => page.getByRole('img', { name, exact: true });
const entry = (page, day) => page.getByRole('button', { name: new RegExp(`^\\w+,? ${day}`) });
const entriesOf = async (member) => (await member.get('/metrics')).body.items;

async function addEntry(page, values) {
  await press(page, 'Add entry');
  await fill(page, values);
  await press(page, 'Save');
}

/** The address follows a closed form a moment later. */
async function restart(page) {
  await expect(page).not.toHaveURL(/assessment\/entry/);
  await page.reload();
}

test('a member enters her weight, sees it by week, and edits it offline', async ({ open }) => {
  const ana = await club.member();
  const page = await open(club, ana, '/progress');
  await page.getByRole('tab', { name: 'Assessment' }).click();
  await sees(page, 'No entries yet');
  await look(page, 'assessment/empty');

  await addEntry(page, { Note: 'Before breakfast' });
  await sees(page, 'Enter at least one value.');
  await fill(page, { Weight: '400', Date: '2027-01-08' });
  await press(page, 'Save');
  await sees(page, 'Must be between 20 and 300.');
  await sees(page, 'The date cannot be in the future.');
  await look(page, 'assessment/form');
  expect(await entriesOf(ana)).toEqual([]);
  await fill(page, { Weight: '80', Date: '2026-12-31' });
  await press(page, 'Save');

  await addEntry(page, { Weight: '79', Date: '2027-01-03' });
  await expect(entry(page, '3 Jan')).toBeVisible();
  await sees(page, 'Add another entry to see a trend');
  await addEntry(page, { Weight: '78', Date: '2027-01-04' });
  const weights = chart(page, 'Weight: 3 Jan 79 kg; 4 Jan 78 kg');
  await expect(weights.locator('circle')).toHaveCount(2);
  await expect.poll(() => entriesOf(ana)).toHaveLength(3);

  const reconnect = await cutOff(page);
  await addEntry(page, { Waist: '81,5' });
  await expect(entry(page, '7 Jan')).toContainText('Pending');
  await expect(weights).toBeVisible();
  await look(page, 'assessment/chart');
  await entry(page, '4 Jan').click();
  await fill(page, { Weight: '77.5' });
  await press(page, 'Save');
  await entry(page, '3 Jan').click();
  await press(page, 'Delete entry');
  await confirm(page, 'Delete entry');
  await restart(page);
  await expect(chart(page, 'Weight: 31 Dec 80 kg; 4 Jan 77.5 kg')).toBeVisible();
  await page.getByRole('radio', { name: 'Waist' }).click();
  await sees(page, 'Add another entry to see a trend');
  await look(page, 'assessment/one-point');

  await reconnect();
  await restart(page);
  await expect
    .poll(() => entriesOf(ana))
    .toMatchObject([
      { waistCm: 81.5 },
      { weightKg: 77.5 },
      { weightKg: 80, note: 'Before breakfast' },
    ]);
  await expect(entry(page, '7 Jan')).not.toContainText(/Pending|by coach/);
});

test('her coach records an assessment and assigns a program, until she is replaced', async ({
  open,
}) => {
  const [admin, coach] = [await club.admin(), await club.coach()];
  const zoe = await club.member({ firstName: 'Zoe', lastName: 'Roy', coachId: coach.id });
  await club.member({
    firstName: 'Ben',
    lastName: 'Okafor',
    coachId: coach.id,
    validUntil: '2026-12-01',
  });
  await club.member({ firstName: 'Stranger' });
  await zoe.post('/metrics', { date: '2026-12-28', weightKg: 64 }).expect(201);

  const page = await open(club, coach, '/my-members');
  await sees(page, 'Ben Okafor');
  await expect(page.getByText('Stranger')).toHaveCount(0);
  await look(page, 'assessment/my-members');
  await press(page, /Zoe Roy/);
  await expect(entry(page, '28 Dec')).toBeVisible();
  let reconnect = await cutOff(page);
  await addEntry(page, {
    Weight: '63',
    Waist: '72',
    Hips: '96',
    'Resting heart rate': '61',
    Note: 'On track',
  });
  await expect(entry(page, '7 Jan')).toContainText('Pending');
  await reconnect();
  await restart(page);
  await expect(entry(page, '7 Jan')).not.toContainText('Pending');
  await look(page, 'assessment/coach');

  await page.getByRole('tab', { name: 'Program' }).click();
  await press(page, /^Assign/);
  await page.getByRole('radio', { name: /^First steps/ }).click();
  await press(page.getByRole('dialog', { name: /First steps/ }), 'Assign');
  await sees(page, /0 of \d+ sessions done/);

  const hers = await open(club, zoe, PANE, { locale: 'de-DE' });
  await expect(hers.getByRole('button', { name: /On track/ })).toContainText('vom Coach');
  await look(hers, 'assessment/german');

  await page.getByRole('tab', { name: 'Assessment' }).click();
  await expect(entry(page, '7 Jan')).toContainText('by coach');
  await admin.patch(`/memberships/${zoe.membershipId}`, { coachId: null }).expect(200);
  await sees(page, 'Not one of your members');
  await press(page, 'Show my members');
  await sees(page, 'Ben Okafor');
  await expect(page.getByText('Zoe Roy')).toHaveCount(0);

  // Given back to her without a signal, the member has no entries left on this phone.
  await admin.patch(`/memberships/${zoe.membershipId}`, { coachId: coach.id }).expect(200);
  await sees(page, 'Zoe Roy');
  reconnect = await cutOff(page);
  await press(page, /Zoe Roy/);
  await sees(page, "You're offline");
  await addEntry(page, { Weight: '99', Date: '2027-01-05' });
  await expect(entry(page, '5 Jan')).toBeVisible();
  await restart(page);
  await expect(entry(page, '5 Jan')).toContainText('Pending');
  await sees(page, 'Earlier entries and the charts appear once they have loaded.');
  await expect(entry(page, '28 Dec')).toHaveCount(0);

  await admin.patch(`/memberships/${zoe.membershipId}`, { coachId: null }).expect(200);
  await reconnect();
  await restart(page);
  await sees(page, 'An entry was not saved: you no longer coach that member.');
  await look(page, 'assessment/former-coach');
  expect(await entriesOf(zoe)).toHaveLength(2);

  const desk = await open(club, admin, `/members/${zoe.membershipId}`, tablet);
  await press(desk, /^Assessment/);
  await expect(chart(desk, 'Weight: 28 Dec 64 kg; 7 Jan 63 kg')).toBeVisible();
  await entry(desk, '28 Dec').click();
  await fill(desk, { Weight: '65' });
  await press(desk, 'Save');
  await expect(hers.getByRole('img', { name: /^Gewicht: 28.* 65 kg/ })).toBeVisible();
});

test('a new phone waits for her entries, and a chart of several years names them', async ({
  open,
}) => {
  const ana = await club.member();
  await ana.post('/metrics', { date: '2025-03-03', weightKg: 70 }).expect(201);
  await ana.post('/metrics', { date: '2026-12-28', weightKg: 64 }).expect(201);
  const page = await open(club, null);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/sync', (route) => held.then(() => route.continue()));
  await signIn(page, club.url, ana);
  await page.goto(`${club.url}/app${PANE}`);
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeVisible();
  await look(page, 'assessment/loading');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  answer();
  await expect(chart(page, 'Weight: 3 Mar 2025 70 kg; 28 Dec 2026 64 kg')).toBeVisible();
});

for (const [timezoneId, localTime, day] of [
  ['America/Los_Angeles', '2027-01-10T23:00:00-08:00', '10 Jan'],
  ['Pacific/Auckland', '2027-01-12T07:00:00+13:00', '12 Jan'],
]) {
  test(`today's entry in ${timezoneId} stands under the day that she picked`, async ({ open }) => {
    await club.clock.set(localTime);
    const date = localTime.slice(0, 10);
    const ana = await club.member();
    const page = await open(club, ana, PANE, { timezoneId });
    await press(page, 'Add entry');
    await expect(field(page, 'Date')).toHaveValue(date);
    await fill(page, { Weight: '70' });
    await press(page, 'Save');
    await expect.poll(() => entriesOf(ana)).toMatchObject([{ date }]);
    await expect(entry(page, day)).not.toContainText('Pending');
  });
}
