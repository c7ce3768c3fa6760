import { book, makeSession, seen } from '../../apps/api/test/classes/fixtures.js';
import { clubForFile, expect, look, test } from '../support/journey.js';
import { button, confirm } from '../support/steps.js';
import { failCalls, HOUR, inboxIsKnown, mayNotify } from './support.js';

const club = clubForFile();
const dateIn = (days: number) => new Date(Date.now() + days * 24 * HOUR).toISOString().slice(0, 10);

test('an admin writes to a class, sees who read it, and withdraws a scheduled broadcast', async ({
  open,
}) => {
  const [admin, ana, ben] = [await club.admin(), ...(await club.members(3))];
  const session = await makeSession(club, admin, { name: 'Aqua' });
  for (const member of [ana, ben]) await book(member, session);
  const phone = await open(club, ana, '/inbox', mayNotify);
  await inboxIsKnown(phone);

  const desk = await open(club, admin, '/manage');
  await button(desk, 'Broadcasts').click();
  await expect(desk.getByText('No broadcasts yet')).toBeVisible();
  await button(desk, 'New broadcast').click();
  await expect(desk.getByText('Reaches 3 members')).toBeVisible();
  await desk.getByLabel('Title').fill('Bring a swimming cap');
  await desk
    .getByRole('textbox', { name: 'Message' })
    .fill('The pool asks for one from this week on.');
  await look(desk, 'notices/broadcast-form', { staff: true });
  await desk.getByRole('radio', { name: 'A session’s members' }).click();
  await failCalls(desk, /\/timetable\?/);
  await button(desk, /^Session/).click();
  const tryAgain = desk.getByRole('dialog').getByRole('button', { name: 'Try again' });
  await expect(tryAgain).toBeVisible();
  await desk.unrouteAll();
  await tryAgain.click();
  await desk.getByRole('radio', { name: /Aqua/ }).click();
  await expect(desk.getByText('Reaches 2 members')).toBeVisible();
  await expect(desk.getByRole('group', { name: 'Preview' })).toContainText('Bring a swimming cap');
  await button(desk, 'Send').click();
  await button(desk, 'Send now').dblclick();

  await button(phone, /Bring a swimming cap.*Information ·/).click();
  await button(desk, /Bring a swimming cap/).click();
  await expect(desk.getByRole('group', { name: 'Read it: 1' })).toBeVisible();
  await expect(desk.getByRole('group', { name: 'Got it: 1' })).toBeVisible();
  await expect(desk.getByRole('group', { name: 'Sent to: 2' })).toBeVisible();
  await look(desk, 'notices/broadcast', { staff: true });
  await button(desk, 'Back').click();

  await button(desk, 'New broadcast').click();
  await desk.getByRole('radio', { name: 'Event' }).click();
  await desk.getByLabel('Title').fill('Summer party');
  await desk.getByRole('textbox', { name: 'Message' }).fill('On the roof, from seven.');
  await desk.getByRole('radio', { name: 'Later' }).click();
  await desk.getByLabel('Date').fill(dateIn(3));
  await desk.getByRole('group', { name: 'Preview' }).scrollIntoViewIfNeeded();
  await look(desk, 'notices/broadcast-later');
  await button(desk, 'Send').click();
  await button(desk, 'Schedule').click();
  await expect(button(desk, /Summer party.*Scheduled/)).toBeVisible();
  await look(desk, 'notices/broadcasts', { staff: true });
  await button(desk, /Summer party/).click();
  await button(desk, 'Withdraw').click();
  await confirm(desk, 'Withdraw');
  await expect(desk.getByText('It will not be sent')).toBeVisible();
  const { items } = (await admin.get('/broadcasts')).body;
  expect(items.map(({ status }) => status)).toEqual(['withdrawn', 'sent']);
});

test('a closure shows what it will cancel, then cancels it and tells her', async ({ open }) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const session = await makeSession(club, admin, {
    name: 'Yoga',
    startAt: `${dateIn(4)}T10:00:00Z`,
    bookingOpensHours: 7 * 24,
  });
  await book(ana, session);

  const desk = await open(club, admin, '/manage/closures');
  await button(desk, 'New closure').click();
  await desk.getByLabel('First day').fill(dateIn(4));
  await desk.getByLabel('Reason').fill('Water damage');
  await expect(
    desk.getByText('1 class will be cancelled. 1 member loses a booking.'),
  ).toBeVisible();
  await look(desk, 'notices/closure-form', { staff: true });
  await button(desk, 'Close the club').click();
  await confirm(desk, 'Close the club');
  await expect(button(desk, /^Call off/)).toBeVisible();
  await look(desk, 'notices/closures', { staff: true });
  expect(await seen(ana, session)).toMatchObject({ status: 'cancelled', myBooking: null });

  await test.step('the link in her mail opens it once she has signed in, in her language', async () => {
    const [{ id }] = (await ana.get('/announcements')).body.items;
    const phone = await open(club, null, `/inbox/${id}`, { locale: 'de-DE' });
    await phone.getByLabel('E-Mail').fill(ana.email);
    await phone.getByLabel('Mitgliedsnummer').fill(ana.memberNo);
    await phone.getByLabel('Passwort', { exact: true }).fill(ana.password);
    await button(phone, 'Anmelden').click();
    await expect(phone.getByRole('heading', { name: /Club geschlossen am/ })).toBeVisible();
    await expect(phone.getByText(/entfällt deine Buchung für Yoga/).last()).toBeVisible();
    await look(phone, 'notices/closure-de');
  });

  await button(desk, /^Call off/).click();
  await button(desk, 'Call off').click();
  await expect(desk.getByText('No closures ahead')).toBeVisible();
  expect((await seen(ana, session)).status).toBe('scheduled');
});
