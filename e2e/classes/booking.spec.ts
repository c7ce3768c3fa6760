import { readFile } from 'node:fs/promises';
import { clubForFile, cutOff, expect, look, loseAnswer, test } from '../support/journey.js';
import { button, confirm, tab } from '../support/steps.js';
import { book, card, MONDAY_MORNING, schedule } from './support.js';

const club = clubForFile({ now: MONDAY_MORNING });

test('a member books the last place, and finds it in My bookings and on Home', async ({ open }) => {
  const spinning = await schedule(club, 'Spinning', '2027-03-23T12:15', {
    booked: 9,
    type: { icon: 'cycling' },
  });
  const ana = await club.member();
  const page = await open(club, ana, '/classes?tab=bookings');
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await button(page, 'Find a class').click();

  await tab(page, '23 March').click();
  await expect(card(page, 'Spinning')).toContainText('1 place left');
  await card(page, 'Spinning').click();
  await expect(page.getByText('Spinning for every level.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'kcal: 420' })).toBeVisible();
  await look(page, 'classes/detail');
  await button(page, 'Book').dblclick({ delay: 100 });

  const confirmation = page.getByRole('dialog', { name: "You're booked" });
  await expect(confirmation).toContainText('You can cancel until Tue 23 Mar, 10:15.');
  await look(page, 'classes/booked');
  await page.route('**/_expo/**', (route) => route.abort());
  const download = page.waitForEvent('download');
  await button(confirmation, 'Add to calendar').click();
  const entry = await readFile(await (await download).path(), 'utf8');
  expect(entry).toContain('DTSTART:20270323T111500Z');
  expect(entry).toContain('SUMMARY:Spinning');
  await page.unroute('**/_expo/**');
  await button(confirmation, 'Done').click();

  await expect(button(page, 'Cancel booking')).toBeEnabled();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();
  expect((await ana.get(`/sessions/${spinning.id}`)).body.bookedCount).toBe(10);
  await button(page, 'Back').click();
  await expect(card(page, 'Spinning')).toContainText('Booked');
  await tab(page, 'My bookings').click();
  await expect(card(page, 'Spinning')).toContainText('Tomorrow · 12:15');
  await tab(page, 'Home').click();
  await expect(page.getByRole('button', { name: 'Next class' })).toContainText('Spinning');
});

test('a cancellation three hours before promotes the first in the queue', async ({ open }) => {
  const boxing = await schedule(club, 'Boxing', '2027-03-22T12:00', {
    capacity: 1,
    type: { icon: 'boxing' },
  });
  const [ana, ben] = await club.members(2);
  const bens = await open(club, ben, `/sessions/${boxing.id}`);
  await expect(button(bens, 'Book')).toBeVisible();
  await book(ana, boxing);

  await button(bens, 'Join waitlist').click();
  await button(bens.getByRole('dialog', { name: "You're no. 1 on the waitlist" }), 'Done').click();
  await button(bens, 'Leave waitlist').click();

  const anas = await open(club, ana, '/classes?tab=bookings');
  await button(anas, 'Cancel: Boxing').click();
  await look(anas, 'classes/cancel-question');
  await confirm(anas, 'Cancel booking');
  await expect(anas.getByText('No bookings yet')).toBeVisible();

  await test.step('promoted while asked about leaving the queue, he is asked again', async () => {
    await expect(bens.getByText('Booked', { exact: true }).first()).toBeAttached();
    await confirm(bens, 'Leave waitlist');
    await confirm(bens, 'Keep my place');
  });
  await expect(bens.getByRole('button', { name: 'You’re in: Boxing' })).toBeVisible();
  await expect(button(bens, 'Cancel booking')).toBeEnabled();
  await anas.getByRole('radio', { name: 'Past' }).click();
  await expect(card(anas, 'Boxing')).toContainText('You cancelled');
  await card(anas, 'Boxing').click();
  await book(await club.member(), boxing);
  await expect(button(anas, 'Join waitlist · 1 ahead')).toBeVisible();
});

test('an hour before the start she cannot cancel, but can leave a queue', async ({ open }) => {
  const ana = await club.member();
  await book(ana, await schedule(club, 'Circuit', '2027-03-22T10:00'));
  const full = { capacity: 1, booked: 1, queued: 1 };
  await book(ana, await schedule(club, 'Step', '2027-03-22T10:15', full));
  const page = await open(club, ana, '/classes?tab=bookings');

  await expect(button(page, 'Cancel: Circuit')).toBeDisabled();
  await expect(card(page, 'Step')).toContainText('Waitlist · no. 2');
  await look(page, 'classes/my-bookings');
  await button(page, 'Leave: Step').click();
  await confirm(page, 'Leave waitlist');
  await expect(card(page, 'Step')).toBeHidden();

  await card(page, 'Circuit').click();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(page.getByRole('main')).toContainText('Cancelling closes 2 hours before the start.');
});

test('she switches to an overlapping class, and chooses when a move gives her two', async ({
  open,
}) => {
  const yoga = await schedule(club, 'Yoga', '2027-03-24T18:00', { type: { icon: 'yoga' } });
  const pilates = await schedule(club, 'Pilates', '2027-03-24T18:30', {
    type: { icon: 'pilates' },
  });
  const dance = await schedule(club, 'Dance', '2027-03-24T20:00', { type: { icon: 'dance' } });
  const ana = await club.member();
  await book(ana, yoga);
  await book(ana, dance);
  const held = async () =>
    (await ana.get('/bookings?when=upcoming')).body.items.map(({ session }) => session.className);

  const page = await open(club, ana, `/sessions/${pilates.id}`);
  await button(page, 'Switch to this class').click();
  await expect(page.getByRole('dialog')).toContainText('You give up Yoga (18:00)');
  await confirm(page, 'Switch');
  await button(page, 'Done').click();
  expect(await held()).toEqual(['Pilates', 'Dance']);

  await button(page, 'Back').click();
  const admin = await club.admin();
  await admin.patch(`/sessions/${dance.id}`, { startAt: '2027-03-24T18:00:00Z' }).expect(200);
  const prompt = page.getByRole('group', { name: 'Two classes at once' });
  await expect(prompt).toBeVisible();
  await look(page, 'classes/clash');
  await button(prompt, 'Give up Dance (19:00)').click();
  await confirm(page, 'Cancel booking');
  await expect(prompt).toBeHidden();
  expect(await held()).toEqual(['Pilates']);
});

test('a phone in New York shows a Paris series at 18:30, across the change of clocks', async ({
  open,
}) => {
  const admin = await club.admin();
  const { body: rowing } = await admin.post('/class-types', { name: 'Rowing', durationMin: 45 });
  await admin
    .post('/series', { classTypeId: rowing.id, startDate: '2027-03-23', time: '18:30' })
    .expect(201);
  const page = await open(club, await club.member(), '/classes', {
    timezoneId: 'America/New_York',
  });

  await tab(page, '23 March').click();
  await expect(card(page, 'Rowing')).toContainText('18:30');
  await expect(page.getByText('Shown in club time')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(tab(page, '30 March')).toHaveAttribute('aria-selected', 'true');
  await expect(card(page, 'Rowing')).toContainText('18:30');
  await look(page, 'classes/new-york');

  await card(page, 'Rowing').click();
  await expect(page.getByText('Tue 30 Mar · 18:30 – 19:15 club time')).toBeVisible();
  await expect(button(page, 'Opens Sat 17:30')).toBeDisabled();
  await page.getByRole('button', { name: 'Tomorrow · 18:30 club time' }).click();
  await expect(button(page, 'Book')).toBeEnabled();
});

test('the timetable remembers her filter, and opens offline with its age', async ({ open }) => {
  await schedule(club, 'Aqua', '2027-03-22T17:00', {
    type: { icon: 'swimming', bookingRequired: false },
  });
  const strength = await schedule(club, 'Strength', '2027-03-22T19:00', {
    type: { icon: 'strength' },
  });
  const page = await open(club, await club.member(), '/classes');
  await expect(card(page, 'Aqua')).toContainText('No booking needed');
  await page.getByRole('checkbox', { name: 'Strength' }).press('Space');
  await expect(card(page, 'Aqua')).toBeHidden();
  await tab(page, '28 March').click();
  await expect(page.getByText('No classes on this day')).toBeVisible();
  await look(page, 'classes/empty-day');

  const reconnect = await cutOff(page);
  await page.clock.setSystemTime('2027-03-22T11:30:00Z');
  await page.reload();
  await expect(card(page, 'Strength')).toContainText('10 places left');
  await expect(card(page, 'Aqua')).toBeHidden();
  await expect(page.getByText('Last updated 3 h ago')).toBeVisible();
  await look(page, 'classes/offline');

  await card(page, 'Strength').click();
  await expect(page.getByText('Strength for every level.')).toBeVisible();
  await button(page, 'Book').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await reconnect();

  await test.step('a lost answer still ends in the right confirmation', async () => {
    await loseAnswer(page, '**/sessions/*/bookings');
    await button(page, 'Book').click();
    await button(page.getByRole('dialog', { name: "You're booked" }), 'Done').click();
    await loseAnswer(page, '**/bookings/*');
    await button(page, 'Cancel booking').click();
    await confirm(page, 'Cancel booking');
    await expect(page.getByText('Booking cancelled')).toBeVisible();
  });

  await test.step('neither confirmation waits for the lists to be read again', async () => {
    const lists = /\/(timetable|bookings)\?/;
    const waiting = [];
    await page.route(lists, (route) => void waiting.push(route));
    await expect(page.getByText('Booking cancelled')).toBeHidden({ timeout: 10_000 });
    await button(page, 'Book').click();
    await button(page.getByRole('dialog', { name: "You're booked" }), 'Done').click();
    await button(page, 'Cancel booking').click();
    await confirm(page, 'Cancel booking');
    await expect(page.getByText('Booking cancelled')).toBeVisible();
    await expect(button(page, 'Book')).toBeEnabled();
    expect(waiting).not.toEqual([]);
    await page.unroute(lists);
  });

  await test.step('the confirmation goes when the booking does', async () => {
    await button(page, 'Book').click();
    await expect(page.getByRole('dialog', { name: "You're booked" })).toBeVisible();
    const admin = await club.admin();
    await admin.patch(`/sessions/${strength.id}`, { status: 'cancelled' }).expect(200);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test("once today's classes are over, the timetable leads on to the next", async ({ open }) => {
  const { classTypeId } = await schedule(club, 'Early', '2027-03-22T06:00');
  const admin = await club.admin();
  await admin.post('/series', { classTypeId, startDate: '2027-03-25', time: '06:00' }).expect(201);
  const page = await open(club, await club.member(), '/classes');
  await page.getByRole('checkbox', { name: 'Early' }).click();
  await expect(page.getByText('Nothing more today')).toBeVisible();
  await page.getByRole('button', { name: /^See Thursday/ }).click();
  await expect(tab(page, '25 March')).toHaveAttribute('aria-selected', 'true');

  await test.step('a week that leaves the timetable leaves her screen too', async () => {
    await button(page, 'Next week').click();
    await card(page, 'Early').click();
    await expect(page.getByText('Early for every level.')).toBeVisible();
    const { items } = (await admin.get(`/timetable?classTypeId=${classTypeId}`)).body;
    const end = { status: 'cancelled', scope: 'following' };
    await admin.patch(`/sessions/${items[1].id}`, end).expect(200);
    await expect(page.getByText('Early for every level.')).toBeHidden();
  });
});

test('a full weekly class says how often her rank got in', async ({ open }) => {
  const [admin, [first, second, ana]] = await Promise.all([club.admin(), club.members(3)]);
  const mondays = ['02-15', '02-22', '03-01', '03-08', '03-15', '03-22'].map(
    (day) => `2027-${day}`,
  );
  await club.clock.set(`${mondays[0]}T08:00:00Z`);
  const classTypeId = (await admin.post('/class-types', { name: 'HIIT', durationMin: 45 })).body.id;
  await admin
    .post('/series', { classTypeId, startDate: mondays[0], time: '20:00', capacity: 1 })
    .expect(201);
  for (const [week, monday] of mondays.entries()) {
    await club.clock.set(`${monday}T08:00:00Z`);
    const [session] = (await admin.get(`/timetable?classTypeId=${classTypeId}`)).body.items;
    const place = await book(first, session);
    if (week < 5) await book(second, session);
    if (week < 3) await first.delete(`/bookings/${place.body.id}`).expect(204);
  }

  const page = await open(club, ana, '/classes');
  const chance = page.getByRole('main').getByText('This rank got in 3 of the last 5 times');
  await card(page, 'HIIT').click();
  await expect(chance).toBeVisible();
  await button(page, 'Join waitlist').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await tab(page, 'My bookings').click();
  await expect(card(page, 'HIIT')).toContainText('Waitlist · no. 1');
  await expect(chance).toBeVisible();
});
