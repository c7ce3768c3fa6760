import { randomUUID } from 'node:crypto';
import { book, makeClassType, makeSession, seen } from '../../apps/api/test/classes/fixtures.js';
import { clubForFile, cutOff, expect, look, test } from '../support/journey.js';
import { button, confirm } from '../support/steps.js';
import {
  bannerOf,
  cancelBooking,
  failCalls,
  HOUR,
  inboxIsKnown,
  mayNotify,
  moveBy,
  queueBehindSomeone,
  setInFront,
  watchAlerts,
} from './support.js';

const club = clubForFile();

test('with no push channel, a promotion and a move alert her once each', async ({ open }) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const spin = await queueBehindSomeone(club, admin, ana, 'Spin');
  const page = await open(club, ana, '/inbox', mayNotify);
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await look(page, 'notices/inbox-empty');
  const alerts = await watchAlerts(page);

  await test.step('away from the app, by system notification', async () => {
    await setInFront(page, false);
    await cancelBooking(await open(club, spin.holder, `/sessions/${spin.session.id}`));
    await expect.poll(alerts.titles).toEqual(['You’re in: Spin']);
    await moveBy(admin, spin.session, 2);
    await expect.poll(alerts.titles).toEqual(['You’re in: Spin', 'Spin has moved']);

    await setInFront(page, true);
    await expect(button(page, /Spin has moved.*instead of.*Moved ·/)).toBeVisible();
    await expect(bannerOf(page)).toBeHidden();
    await alerts.tapLast();
    await expect(page).toHaveURL(new RegExp(`/sessions/${spin.session.id}`));
  });

  await test.step('in the app, by a banner that offers to give the place up', async () => {
    const boxing = await queueBehindSomeone(club, admin, ana, 'Boxing');
    await boxing.freeThePlace();
    await expect(bannerOf(page)).toContainText('You’re in: Boxing');
    await bannerOf(page).getByRole('button', { name: 'Give up my place' }).click();
    await button(page, 'Keep my place').click();
    await look(page, 'notices/promotion');
    await button(page, 'Give up my place').click();
    await confirm(page, 'Cancel booking');
    await expect(page.getByText('no longer among your upcoming bookings')).toBeVisible();
    expect((await seen(ana, boxing.session)).myBooking).toBeNull();
    expect(await alerts.titles()).toHaveLength(2);
  });

  await test.step('and not again after a restart', async () => {
    const caughtUp = page.waitForResponse(/\/announcements\?since=/);
    await page.goto(`${club.url}/app/inbox`);
    await (await caughtUp).finished();
    await expect(button(page, /You’re in: Boxing/)).toHaveCount(1);
    expect(await bannerOf(page).count()).toBe(0);
  });

  await test.step('news of her class leads the banner, which drops what she opens', async () => {
    await moveBy(admin, spin.session, 3);
    const audience = { audience: 'session', sessionId: spin.session.id };
    const broadcast = { id: randomUUID(), title: 'Bring water', body: 'It is hot.', ...audience };
    await admin.post('/broadcasts', broadcast).expect(201);
    await expect(bannerOf(page)).toContainText(/Spin has moved.*1 more/);
    await button(page, /Bring water.*Information ·/).press('Enter');
    await expect(bannerOf(page).filter({ hasNotText: '1 more' })).toBeVisible();
  });
});

test('the inbox catches up after a gap, and works offline without the permission', async ({
  open,
}) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const page = await open(club, ana, '/inbox', { permissions: [] });
  await inboxIsKnown(page);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  const unread = page.getByRole('img', { name: 'Unread' });

  let reconnect = await cutOff(page);
  const titles = ['Summer party', 'New towels', '<b>Bold</b> "news"\nfor all'];
  for (const [index, title] of titles.entries()) {
    const body = 'Come along and bring a friend.\nDoors open at seven.';
    const broadcast = { id: randomUUID(), kind: index ? 'info' : 'event', title, body };
    await admin.post('/broadcasts', broadcast).expect(201);
  }
  await reconnect();
  await bannerOf(page).getByRole('button', { name: '2 more' }).click();
  await expect(unread).toHaveCount(3);
  await expect(page.getByText('<b>Bold</b> "news" for all').filter({ visible: true })).toHaveCount(
    1,
  );
  await look(page, 'notices/inbox');

  reconnect = await cutOff(page);
  await button(page, /Summer party/).click();
  await expect(page.getByRole('heading', { name: 'Summer party' })).toBeVisible();
  await look(page, 'notices/event');
  await page.goto(`${club.url}/app/inbox`);
  await expect(unread).toHaveCount(2);
  await look(page, 'notices/inbox-offline');
  await button(page, 'Mark all read').click();
  await expect(unread).toHaveCount(0);

  await reconnect();
  const readCounts = async () =>
    (await admin.get('/broadcasts?limit=3')).body.items.map(({ read }) => read);
  await expect.poll(readCounts).toEqual([1, 1, 1]);
});

test('a reminder moves with its class, goes with its booking, and rings offline', async ({
  open,
}) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const yoga = await makeSession(club, admin, { name: 'Yoga', inHours: 4 });
  const rowing = await makeSession(club, admin, { name: 'Rowing', inHours: 6 });
  await book(ana, yoga);
  await book(ana, rowing);

  const page = await open(club, ana, '/profile/notifications', mayNotify);
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect
    .poll(async () => (await ana.get('/notification-settings')).body.reminderLeadMin)
    .toBe(30);
  await page.clock.install();
  await page.goto(`${club.url}/app/sessions/${rowing.id}`);
  const alerts = await watchAlerts(page);
  await cancelBooking(page);
  await button(page, 'Back').click();
  await moveBy(admin, yoga, 4);
  await expect(button(page, /Yoga.*Moved from/)).toBeVisible();

  await cutOff(page);
  await page.clock.fastForward(7.25 * HOUR);
  expect(await alerts.titles()).toEqual([]);
  await page.clock.fastForward(0.5 * HOUR);
  await expect.poll(alerts.all).toMatchObject([
    {
      title: 'Coming up: Yoga',
      body: expect.stringMatching(/Studio 1\nLast confirmed with the club: /),
    },
  ]);
});

test('the background check alerts her with no live connection, also after a server error', async ({
  open,
}) => {
  const [admin, ana] = [await club.admin(), await club.member()];
  const step = await queueBehindSomeone(club, admin, ana, 'Step');
  const page = await open(club, ana, '/', mayNotify);
  await page.clock.install();
  await page.routeWebSocket(/live/, () => undefined);
  await page.goto(`${club.url}/app/inbox`);
  await inboxIsKnown(page);
  const alerts = await watchAlerts(page);
  await setInFront(page, false);

  await failCalls(page, /\/(notification-settings|announcements)/);
  const failed = page.waitForResponse(/announcements/);
  await page.clock.fastForward(HOUR / 4);
  await failed;
  await page.unrouteAll();

  await step.freeThePlace();
  await page.clock.fastForward(HOUR / 4);
  await expect.poll(alerts.titles).toEqual(['You’re in: Step']);
});

test('she follows a weekly class and chooses what to hear', async ({ open }) => {
  const [admin, ana] = [await club.admin(), await club.member({ notificationConsent: false })];
  const classTypeId = (await makeClassType(admin, { name: 'Pilates' })).id;
  const startDate = new Date(Date.now() + 5 * 24 * HOUR).toISOString().slice(0, 10);
  await admin.post('/series', { classTypeId, startDate, time: '18:30' }).expect(201);
  const [session] = (await ana.get(`/timetable?classTypeId=${classTypeId}`)).body.items;

  const page = await open(club, ana, `/sessions/${session.id}`, mayNotify);
  await button(page, /Follow this class/).click();
  const weekly = page.getByRole('switch', { name: /Every \w+ at 18:30/ });
  await weekly.click();
  await expect(weekly).toBeChecked();
  await look(page, 'notices/follow');
  await button(page, 'Turn on notifications').click();
  await expect(page.getByText('Notifications are off')).toBeHidden();

  await page.goto(`${club.url}/app/profile/notifications`);
  await expect(page.getByRole('switch', { name: 'Allow notifications' })).toBeChecked();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await look(page, 'notices/settings');
  await button(page, /22:00 – 07:00/).click();
  await page.getByLabel('Until').fill('06:15');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'E-mail what I miss' }).click();
  await page.getByRole('switch', { name: 'Club events', exact: true }).click();
  await page.getByText('Classes I follow').scrollIntoViewIfNeeded();
  await look(page, 'notices/settings-kinds');
  await button(page, /Stop following Pilates/).click();
  await expect(page.getByText('Classes I follow')).toBeHidden();

  await expect
    .poll(async () => (await ana.get('/notification-settings')).body)
    .toMatchObject({
      mutedKinds: ['event'],
      email: false,
      quietHours: { from: '22:00', to: '06:15' },
    });
});
