import { clubForFile, cutOff, expect, test } from '../support/journey.js';
import { button, confirm } from '../support/steps.js';
import {
  HOUR,
  inboxIsKnown,
  mayNotify,
  moveBy,
  queueBehindSomeone,
  setInFront,
  tokensOf,
  watchAlerts,
} from './support.js';

const club = clubForFile({ dev: true });

test('the local channel alerts her once, and nothing of hers stays on a shared phone', async ({
  open,
}) => {
  const [admin, ana, ben] = [await club.admin(), ...(await club.members(2))];
  const spin = await queueBehindSomeone(club, admin, ana, 'Spin');
  const page = await open(club, ana, '/', mayNotify);

  await page.clock.install();
  let suspended = false;
  await page.routeWebSocket(/live/, (socket) =>
    socket.connectToServer().onMessage((message) => suspended || socket.send(message)),
  );
  await page.goto(`${club.url}/app/inbox`);
  await inboxIsKnown(page);
  await expect.poll(() => tokensOf(club, ana)).toHaveLength(1);
  const [token] = await tokensOf(club, ana);
  const alerts = await watchAlerts(page);
  await setInFront(page, false);

  await test.step('by push alone, while the live connection is suspended', async () => {
    suspended = true;
    await spin.freeThePlace();
    await expect.poll(alerts.titles).toEqual(['You’re in: Spin']);
  });

  await test.step('by push and live together', async () => {
    suspended = false;
    const pushed = page.waitForResponse(
      async (answer) => answer.url().endsWith('/dev/push') && /has moved/.test(await answer.text()),
    );
    await moveBy(admin, spin.session, 1);
    await pushed;
    await expect.poll(alerts.titles).toEqual(['You’re in: Spin', 'Spin has moved']);
    await button(page, 'Back').click();
    await setInFront(page, true);
    await expect(button(page, 'Notifications, 2 unread')).toBeVisible();
  });

  await test.step('after a change of password, only the device that made it gets pushes', async () => {
    await ana.put('/push-tokens', { token: 'the token of her lost phone' }).expect(204);
    await button(page, /Profile/).click();
    await button(page, 'Change password').click();
    await page.getByLabel('Current password', { exact: true }).fill(ana.password);
    await page.getByLabel('New password', { exact: true }).fill('a better password');
    await button(page, 'Save').click();
    await expect.poll(() => tokensOf(club, ana)).toEqual([token]);
  });

  await test.step('she signs out offline', async () => {
    const reconnect = await cutOff(page);
    await button(page, 'Sign out').click();
    await confirm(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
    await reconnect();
    await expect.poll(() => tokensOf(club, ana)).toEqual([]);
  });

  await page.getByLabel('E-mail').fill(ben.email);
  await page.getByLabel('Membership number').fill(ben.memberNo);
  await page.getByLabel('Password', { exact: true }).fill(ben.password);
  await button(page, 'Sign in').click();
  await button(page, 'Notifications').click();
  await expect(button(page, /Spin has moved.*Moved ·/)).toBeVisible();
  await expect(page.getByText('You’re in: Spin')).toHaveCount(0);
  await expect.poll(() => tokensOf(club, ben)).toEqual([token]);

  await page.clock.fastForward(3.5 * HOUR);
  expect(await alerts.all()).toMatchObject([{ closed: true }, { closed: true }]);
});
