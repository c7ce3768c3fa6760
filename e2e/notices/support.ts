import type { Page } from '@playwright/test';
import { book, makeSession } from '../../apps/api/test/classes/fixtures.js';
import { expect } from '../support/journey.js';
import { button, confirm } from '../support/steps.js';

export const mayNotify = { permissions: ['notifications'] };
export const HOUR = 3_600_000;

export const bannerOf = (page: Page) => page.getByRole('alert', { name: 'New notification' });

/** Lists the real system notifications that the page raises from now on. */
export async function watchAlerts(page: Page) {
  await page.evaluate(() => {
    const raised = (window.raisedAlerts = []);
    window.Notification = class extends Notification {
      closed = false;
      constructor(title, options) {
        super(title, options);
        raised.push(this);
      }
      close() {
        this.closed = true;
        super.close();
      }
    };
  });
  const all = () =>
    page.evaluate(() =>
      window.raisedAlerts.map(({ title, body, closed }) => ({ title, body, closed })),
    );
  return {
    all,
    titles: async () => (await all()).map(({ title }) => title),
    tapLast: () =>
      page.evaluate(() => window.raisedAlerts.at(-1).dispatchEvent(new Event('click'))),
  };
}

/** A page under test is always visible, so this says what the browser says of a hidden tab. */
export function setInFront(page: Page, inFront: boolean) {
  return page.evaluate((visible) => {
    Object.defineProperties(document, {
      visibilityState: { value: visible ? 'visible' : 'hidden', configurable: true },
      hidden: { value: !visible, configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, inFront);
}

export function failCalls(page: Page, address: RegExp) {
  return page.route(address, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
}

/** Waits until the open inbox has been read from the server, so that what follows is news. */
export function inboxIsKnown(page: Page) {
  const anyDay = page.getByRole('heading', { name: /^(Today|Yesterday)$/ });
  return expect(page.getByText('Nothing yet').or(anyDay).first()).toBeVisible();
}

/** A class of one place, which another member holds while this one queues. */
export async function queueBehindSomeone(club, admin, member, name: string) {
  const session = await makeSession(club, admin, { name, capacity: 1, inHours: 3 });
  const holder = await club.member();
  const held = await book(holder, session);
  await book(member, session);
  return {
    session,
    holder,
    freeThePlace: () => holder.delete(`/bookings/${held.id}`).ok(({ ok }) => ok),
  };
}

/** On a class's screen. */
export async function cancelBooking(page: Page) {
  await button(page, 'Cancel booking').click();
  await confirm(page, 'Cancel booking');
}

export function moveBy(admin, session, hours: number) {
  const startAt = new Date(Date.parse(session.startAt) + hours * HOUR).toISOString();
  return admin.patch(`/sessions/${session.id}`, { startAt }).expect(200);
}

export const tokensOf = async (club, { id }) =>
  (await club.sql('SELECT "pushTokens" FROM users WHERE id = $1', id))[0].pushTokens;
