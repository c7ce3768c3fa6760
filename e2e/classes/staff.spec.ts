import { clubForFile, expect, look, loseAnswer, tablet, test } from '../support/journey.js';
import { button, field, tab } from '../support/steps.js';
import { book, card, MONDAY_MORNING, schedule } from './support.js';

const club = clubForFile({ now: MONDAY_MORNING });

test.afterEach(() => club.clock.set(MONDAY_MORNING));

test('an admin moves a session, and its member is told and finds it in her inbox', async ({
  open,
}) => {
  const yoga = await schedule(club, 'Yoga', '2027-03-22T18:00', {
    capacity: 2,
    booked: 1,
    type: { icon: 'yoga' },
  });
  const [ana, ben] = await club.members(2);
  await book(ana, yoga);
  await book(ben, yoga);
  const anas = await open(club, ana, '/classes');
  await expect(card(anas, 'Yoga')).toContainText('18:00');

  const desk = await open(club, await club.admin(), '/today', tablet);
  await card(desk, 'Yoga').click();
  await button(desk, 'Edit or move').click();
  await desk.getByRole('textbox', { name: 'Places' }).fill('1');
  await button(desk, 'Save').click();
  await expect(desk.getByText("Can't be below the number already booked (2).")).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk.getByRole('dialog', { name: 'Discard your changes?' }), 'Keep editing').click();
  await desk.getByRole('textbox', { name: 'Places' }).fill('3');
  await desk.getByLabel('Start time').fill('19:30');
  await button(desk, 'Save').click();
  const question = desk.getByRole('dialog', { name: 'Move to Mon 22 Mar, 19:30?' });
  await expect(question).toContainText('3 members will be told.');
  await look(desk, 'classes/move', { staff: true });
  await button(question, 'Move class').click();

  await expect(anas.getByRole('button', { name: 'Yoga has moved' })).toBeVisible();
  await expect(card(anas, 'Yoga')).toContainText(/19:30.*Moved from 18:00/);
  await expect(desk.getByRole('region', { name: 'Yoga' }).getByLabel('Booked: 3')).toBeVisible();
  await anas.goto(`${club.url}/app/inbox`);
  await expect(anas.getByRole('button', { name: 'Yoga has moved' })).toContainText('19:30');
  const { items } = (await ana.get('/announcements')).body;
  expect(items).toContainEqual(expect.objectContaining({ kind: 'moved', sessionId: yoga.id }));
});

test('an admin adds a class with a video, runs it weekly, and ends the series', async ({
  open,
}) => {
  await club.coach({ firstName: 'Noor', lastName: 'Aziz' });
  const admin = await club.admin();
  const page = await open(club, admin, '/manage');
  await button(page, 'Class types').click();
  await button(page, 'Add a class type').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await field(page, 'Name').fill('Kettlebell');
  await page.getByLabel('Duration').fill('45');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload a video' }).click();
  await (await chooser).setFiles('apps/api/dev/demo/media/squat.mp4');
  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
  await look(page, 'classes/class-type', { staff: true });
  await button(page, 'Save').click();
  await expect(button(page, 'Kettlebell 45 min')).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Timetable').click();
  await tab(page, '24 March').click();
  await button(page, 'Add to timetable').click();
  await button(page, 'Class: Choose').click();
  await page.getByRole('radio', { name: 'Kettlebell' }).click();
  await page.getByLabel('Start time').fill('07:15');
  await page.getByLabel('Date').fill('2027-03-22');
  await button(page, 'Add to timetable').click();
  await expect(page.getByText('That time has passed.')).toBeVisible();
  await page.getByLabel('Date').fill('2027-03-24');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await button(page, 'Coach: Choose').click();
  await page.getByRole('radio', { name: 'Noor Aziz' }).click();
  await page.getByLabel('Booking opens').fill('0');
  await page.getByLabel('Booking opens').evaluate((input) => input.scrollIntoView(false));
  await button(page, 'Add to timetable').click();
  await expect(page.getByText('Must be between 1 and 8760.')).toBeInViewport({ ratio: 0.9 });
  await page.getByLabel('Booking opens').fill('72');
  await loseAnswer(page, '**/series');
  await button(page, 'Add to timetable').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await button(page, 'Add to timetable').click();
  await expect(card(page, 'Kettlebell')).toContainText(/07:15.*Noor\sAziz/);

  await button(page, 'Next week').click();
  await card(page, 'Kettlebell').click();
  await button(page, 'Cancel class').click();
  const sheet = page.getByRole('dialog', { name: 'Cancel Kettlebell?' });
  await sheet.getByRole('radio', { name: 'This and the following' }).click();
  await expect(sheet).toContainText('This affects 11 sessions.');
  await look(page, 'classes/cancel-series', { staff: true });
  await button(sheet, 'Cancel class').click();
  await expect(page.getByText('Anyone who had booked or was waiting has been told.')).toBeVisible();

  const anas = await open(club, await club.member(), '/classes');
  await tab(anas, '24 March').click();
  await button(anas, 'Next week').click();
  await expect(card(anas, 'Kettlebell')).toContainText('Cancelled');
  await button(anas, 'Previous week').click();
  await card(anas, 'Kettlebell').click();
  await anas.route('**/media/*', (route) => route.abort());
  await button(anas, 'Play video: Kettlebell').click();
  await expect(anas.getByText("The video didn't load")).toBeVisible();
  await anas.unroute('**/media/*');
  await button(anas, 'Try again').click();
  await expect(anas.locator('video')).toHaveJSProperty('paused', false);
});

test('a coach works through the roster of her own class', async ({ open }) => {
  const coach = await club.coach();
  const mine = { coachId: coach.id, capacity: 2, type: { icon: 'boxing' } };
  const boxing = await schedule(club, 'Boxing', '2027-03-22T10:00', mine);
  const sparring = await schedule(club, 'Sparring', '2027-03-23T10:00', mine);
  await schedule(club, 'Barre', '2027-03-22T11:00');
  const names = ['Iris', 'Jude', 'Kira', 'Walt'];
  const [iris, jude, kira] = await club.members(4, (n) => ({
    firstName: names[n],
    lastName: 'Moss',
  }));
  for (const member of [iris, jude, kira]) await book(member, boxing);
  await book(kira, sparring);

  const page = await open(club, coach, '/today');
  await expect(card(page, 'Boxing')).toContainText('2/2 · 1 waiting');
  await expect(card(page, 'Barre')).toBeHidden();
  await card(page, 'Boxing').click();
  const row = (name) => page.getByRole('button', { name: new RegExp(`^${name} Moss`) });
  await button(page, 'Mark attended: Iris Moss').click();
  await expect(row('Iris')).toContainText('Attended');
  await tab(page, 'Waitlist').click();
  await expect(row('Kira')).toContainText('no. 1');
  await tab(page, 'Booked').click();
  await row('Jude').click();
  await button(page, 'Remove from class').click();
  await look(page, 'classes/remove-question');
  await button(
    page.getByRole('dialog', { name: 'Remove Jude Moss?' }),
    'Remove from class',
  ).click();
  await expect(row('Kira')).toBeVisible();

  const underWay = '2027-03-22T09:05:00Z';
  await club.clock.set(underWay);
  await page.clock.setSystemTime(underWay);
  await page.reload();
  await row('Kira').click();
  await button(page, 'Mark no-show').click();
  await button(page, 'Add a walk-in').click();
  await page.getByRole('searchbox').fill('walt');
  await page.getByRole('radio', { name: 'Walt Moss' }).click();
  await expect(row('Walt')).toContainText('Attended');
  await look(page, 'classes/roster', { staff: true });

  await button(page, 'Back').click();
  await card(page, 'Sparring').click();
  await expect(row('Kira')).toContainText('1 no-show in 60 days');
});

test('an admin caps bookings and lifts the cap, and the button follows', async ({ open }) => {
  const ana = await club.member();
  await book(ana, await schedule(club, 'Core', '2027-03-23T08:00'));
  const stretch = await schedule(club, 'Stretch', '2027-03-23T20:00');
  const anas = await open(club, ana, `/sessions/${stretch.id}`);
  const desk = await open(club, await club.admin(), '/manage');
  const setLimit = async (limit: string) => {
    await desk.getByRole('button', { name: 'Booking limit' }).click();
    await desk.getByLabel('Upcoming bookings per member').fill(limit);
    await button(desk, 'Save').click();
  };

  await setLimit('1');
  await expect(button(anas, 'Booking limit reached')).toBeDisabled();
  await setLimit('');
  await expect(button(anas, 'Book')).toBeEnabled();

  await test.step("an untouched form takes up a colleague's change", async () => {
    await desk.getByRole('button', { name: 'Booking limit' }).click();
    await (await club.admin()).put('/booking-policy', { maxUpcomingBookings: 50 }).expect(200);
    await expect(desk.getByLabel('Upcoming bookings per member')).toHaveValue('50');
  });
});
