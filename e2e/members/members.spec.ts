import { book, makeSession } from '../../apps/api/test/classes/fixtures.js';
import { clubForFile, cutOff, expect, look, tablet, test } from '../support/journey.js';
import { confirm, field, sees, shown } from '../support/steps.js';

const club = clubForFile();
const staff = true;
const button = (within, name) => within.getByRole('button', { name });

async function chooseFile(page, label: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('an admin imports a list whose columns and dates need her word', async ({ open }) => {
  const admin = await club.admin();
  const page = await open(club, admin, '/members');
  await expect(page.getByText('No members yet')).toBeVisible();
  await look(page, 'members/empty', { staff });
  const ana = await club.member({ memberNo: '0007', lastName: 'Silva' });
  await book(ana, await makeSession(club, admin, { name: 'Pilates' }));

  await button(page, 'Import members').first().click();
  await look(page, 'members/import-start');
  await chooseFile(page, 'Choose a file', 'memberNo,firstName\n1,"Al\n');
  await expect(page.getByRole('alert')).toContainText('Row 2 has a quotation mark out of place');

  const rows = '0007;Ana;Silva;01/02/2020\n0008;Maëlle;Maçon;03/06/2090\n0009;Jörg;Groß;soon\n';
  await chooseFile(page, 'Choose another file', `Pas;Prénom;Nom;Fin\n${rows}`);
  await button(page, /^Membership number:/).click();
  await page.getByRole('radio', { name: 'Pas' }).click();
  await look(page, 'members/import-columns');
  await button(page, 'Check the file').click();
  await expect(page.getByText('Which date is 01/02/2020?')).toBeVisible();
  await look(page, 'members/import-dates');
  await button(page, 'Day first').click();

  await expect(page.getByText('Row 4 · No. 0009')).toBeVisible();
  await expect(page.getByText('“soon” is not a date.')).toBeVisible();
  await look(page, 'members/import-preview', { staff });
  await page.getByRole('radio', { name: 'Bookings' }).click();
  await expect(page.getByText(/^Pilates ·/)).toBeVisible();
  await page.getByRole('radio', { name: 'Changed' }).click();
  await expect(page.getByText('Valid until: 31 Dec 2099 → 1 Feb 2020')).toBeVisible();
  expect(await club.sql('SELECT FROM memberships')).toHaveLength(1);

  await button(page, 'Import the rest (2)').click();
  await expect(page.getByText('1 booking was released.')).toBeVisible();
  await button(page, 'Show members').click();
  await expect(button(page, /Maëlle Maçon.*3 Jun 2090/)).toBeVisible();
  await expect(button(page, /Ana Silva.*Expired/)).toBeVisible();
});

test('the desk adds a member, gives her a code and a coach, then ends, renews and erases her', async ({
  open,
}) => {
  const [admin] = await Promise.all([
    club.admin(),
    club.coach({ lastName: 'Roux' }),
    club.members(8),
  ]);
  const page = await open(club, admin, '/members');
  await button(page, 'Add member').click();
  await page.getByLabel('Membership number').fill('0042');
  await page.getByLabel('First name').fill('Zoé');
  await page.getByLabel('Last name').fill('Aubert');
  await page.getByLabel('Valid until').fill('2090-12-31');
  await look(page, 'members/form');
  await button(page, 'Save').click();
  await expect(button(page, /Zoé Aubert/)).toBeVisible();
  await look(page, 'members/directory');
  await page.getByRole('searchbox').fill('zoe');
  await expect(button(page, /Ana Test/)).toHaveCount(0);
  await button(page, /Zoé Aubert/).click();

  await button(page, /No coach/).click();
  await page.getByRole('radio', { name: 'Cleo Roux' }).click();
  await expect(button(page, /Cleo Roux/)).toBeVisible();
  await look(page, 'members/member');
  await button(page, 'Issue a desk code').click();
  const code = await page.getByText(/^\d{3}\s\d{3}$/).innerText();
  await look(page, 'members/desk-code');
  const login = { memberNo: '0042', email: 'zoe@test.example', password: 'her own password' };
  const zoe = (await club.anonymous.post('/auth/signup', { ...login, code }).expect(200)).body;
  await expect(page.getByText('Signs in as zoe@test.example')).toBeVisible();

  const session = await makeSession(club, admin, { name: 'Boxing' });
  await club.anonymous
    .post(`/sessions/${session.id}/bookings`, {})
    .auth(zoe.accessToken, { type: 'bearer' })
    .expect(201);
  await button(page, 'End membership').click();
  await confirm(page, 'End membership');
  await expect(page.getByRole('dialog', { name: 'Release 1 booking?' })).toContainText('Boxing');
  await button(page, 'Release and save').click();
  await expect(button(page, 'End membership')).toHaveCount(0);
  expect((await admin.get(`/sessions/${session.id}`)).body.bookedCount).toBe(0);

  await button(page, 'Renew membership').dblclick({ delay: 60 });
  await page.getByRole('radio', { name: '3 months' }).click();
  await look(page, 'members/renew');
  await confirm(page, 'Renew membership');
  await expect(button(page, 'End membership')).toBeVisible();

  await button(page, 'Edit member').click();
  await page.getByLabel('Last name').fill('Roy');
  await page.getByLabel('Sign-in e-mail').fill('zoe.roy@test.example');
  const reconnect = await cutOff(page);
  await button(page, 'Save').click();
  await expect(shown(page, "You're offline").first()).toBeVisible();
  await reconnect();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Zoé Roy' })).toBeVisible();
  await expect(page.getByText('Signs in as zoe.roy@test.example')).toBeVisible();

  const hers = await open(club, { ...login, email: 'zoe.roy@test.example' });
  await expect(hers.getByRole('heading').first()).toBeVisible();
  await button(page, 'Delete app account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Not signed up yet')).toBeVisible();
  await sees(hers, 'Your account has been deleted.');
  await expect(field(hers, 'Membership number')).toHaveValue('');
  await button(page, 'Remove from the list').click();
  await confirm(page, 'Remove');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(button(page, /Zoé/)).toHaveCount(0);
});

test('on a tablet, in German, an admin invites, promotes and deactivates staff', async ({
  open,
}) => {
  const [admin, coach] = await Promise.all([
    club.admin({ language: 'de' }),
    club.coach({ firstName: 'Tom', lastName: 'Becker' }),
  ]);
  await club.member({ firstName: 'Hanna', lastName: 'Abendroth', coachId: coach.id });
  const page = await open(club, admin, '/members', { ...tablet, locale: 'de-DE' });
  await button(page, /Hanna Abendroth/).click();
  await expect(button(page, /Tom Becker/)).toBeVisible();
  await look(page, 'members/tablet-de');

  await page.goto(`${club.url}/app/manage/staff`);
  await button(page, 'Ins Team einladen').click();
  await page.getByLabel('Vorname').fill('Sana');
  await page.getByLabel('Nachname').fill('Mirza');
  await page.getByLabel('E-Mail', { exact: true }).fill('sana@test.example');
  await look(page, 'members/invite-de');
  await button(page, 'Einladung senden').click();
  await expect(button(page, /Sana Mirza.*Eingeladen/)).toBeVisible();
  expect((await club.nextMail('sana@test.example')).subject).toMatch(/^Komm ins Team/);

  const his = await open(club, coach);
  await button(page, /Tom Becker/).click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Rolle ändern').click();
  await expect(his.getByRole('tab', { name: 'Manage' })).toBeVisible();
  await look(page, 'members/staff-de');

  await button(page, 'Deaktivieren').click();
  await confirm(page, 'Deaktivieren');
  await expect(button(page, 'Wieder aktivieren')).toBeVisible();
  await expect(button(his, /^Sign in$/)).toBeVisible();

  await club.sql(`UPDATE users SET role = 'coach' WHERE role = 'admin' AND id <> $1`, admin.id);
  await button(page, admin.email).click();
  await button(page, 'Deaktivieren').click();
  await expect(page.getByRole('dialog')).toContainText('Das ist dein eigenes Konto.');
  await confirm(page, 'Deaktivieren');
  await expect(page.getByRole('alert')).toContainText('mindestens einen Admin');
});
