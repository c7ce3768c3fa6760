import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@spotset/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PushCourier } from '../../src/notices/delivery/push-courier.service.js';
import { book, makeSession } from '../classes/fixtures.js';
import { openClub } from '../support/club.js';
import { inboxOf, info, noticeTools, NOW, pushToken, yoga } from './support.js';

const pushed = [];
const record = async (userIds, payload) => void pushed.push({ userIds, ...payload });
const channel = { send: record };
const club = await openClub({ now: NOW, pushChannel: channel });
const { tell, announce, jobsDone, startJobs, runJobs } = noticeTools(club);

const withPhone = (wish = {}) => club.member({ pushTokens: [pushToken()], ...wish });
const pushesTo = ({ id }) =>
  pushed
    .filter(({ userIds }) => userIds.includes(id))
    .map(({ announcement }) => announcement.title);
const mailsTo = ({ email }) =>
  club.mailbox.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
const tokensOf = async ({ id }) =>
  (await club.sql('SELECT "pushTokens" FROM users WHERE id = $1', id))[0].pushTokens;
const promotion = () => ({ type: 'promoted', session: yoga() });
const PROMOTED = 'You’re in: Yoga';

async function minutesLater(minutes) {
  await jobsDone();
  await club.clock.advance(minutes * MINUTE);
  await runJobs();
}

beforeEach(async () => {
  await jobsDone();
  await club.sql(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
  await club.clock.set(NOW);
  [channel.send, club.mailbox.behaviour] = [record, 'accept'];
});

describe('push', () => {
  test('goes to the tokens of those concerned who want it, each in her language', async () => {
    const [ana, ute] = [await withPhone(), await withPhone({ language: 'de' })];
    const [refusing, muting, bystander] = [
      await withPhone({ notificationConsent: false }),
      await withPhone(),
      await withPhone(),
    ];
    await muting.patch('/notification-settings', { mutedKinds: ['closure'] }).expect(200);
    await announce([ana, ute, refusing, muting], { type: 'cancelled', session: yoga() });
    await jobsDone();

    expect([ana, ute, refusing, muting, bystander].map(pushesTo)).toEqual([
      ['Yoga is cancelled'],
      ['Yoga fällt aus'],
      [],
      [],
      [],
    ]);
    expect(pushed.find(({ userIds }) => userIds.includes(ana.id)).tokens).toEqual({
      [ana.id]: ana.pushTokens,
    });
  });

  test('reaches each of a large audience once, also when a batch fails on the way', async () => {
    const members = await club.members(600, () => ({ pushTokens: [pushToken()] }));
    let calls = 0;
    channel.send = (...call) =>
      ++calls === 2 ? Promise.reject(new Error('down')) : record(...call);
    await tell(members, info('To all'));
    await runJobs();

    expect(new Set(members.map((member) => pushesTo(member).join()))).toEqual(new Set(['To all']));
  });

  test('a token belongs to whoever registered it last, until it is taken back or dead', async () => {
    const [ana, ben] = await club.members(2);
    const [token, other] = [pushToken(), pushToken()];
    for (const person of [ana, ana, ben]) await person.put('/push-tokens', { token }).expect(204);
    await ben.put('/push-tokens', { token: other }).expect(204);
    expect([await tokensOf(ana), await tokensOf(ben)]).toEqual([[], [other, token]]);

    await club.anonymous.delete('/push-tokens', { token }).expect(204);
    expect(await tokensOf(ben)).toEqual([other]);

    channel.send = async () => ({ deadTokens: [other] });
    await tell([ben], info('Hello'));
    await expect.poll(() => tokensOf(ben)).toEqual([]);
  });
});

describe('mail', () => {
  test('goes once, after two minutes, to those who have not seen the notice', async () => {
    const [away, inPocket, looking, optedOut] = await club.members(4);
    await optedOut.patch('/notification-settings', { email: false }).expect(200);
    const ids = [await tell([away, inPocket, looking, optedOut], promotion())];
    await inPocket.post('/announcements/receipts', { stage: 'received', ids });
    await looking.post('/announcements/receipts', { stage: 'seen', ids });

    await minutesLater(1.9);
    expect(mailsTo(away)).toEqual([]);
    await minutesLater(0.1);
    await minutesLater(10);
    expect([away, inPocket, looking, optedOut].map(mailsTo)).toEqual([
      [PROMOTED],
      [PROMOTED],
      [],
      [],
    ]);
    expect((await club.nextMail(away.email)).link).toBe(`${club.url}/app/inbox/${ids[0]}`);
  });

  test('a title with markup, quotes and a line break stays plain text', async () => {
    const [ada, ana] = [await club.admin(), await club.member()];
    const session = await makeSession(club, ada);
    await book(ana, session);
    const title = '<b>Big</b> "party"\r\nBcc: x@test.example';
    const broadcast = { id: randomUUID(), kind: 'event', title, body: '<i>Come</i>' };
    await ada
      .post('/broadcasts', { ...broadcast, audience: 'session', sessionId: session.id })
      .expect(201);
    await minutesLater(2);

    const plain = '<b>Big</b> "party" Bcc: x@test.example';
    const mail = await club.nextMail(ana.email);
    expect((await inboxOf(ana)).items.find(({ concernsMe }) => concernsMe).title).toBe(plain);
    expect(mail.subject).toBe(plain);
    expect(mail.headers.map(({ key }) => key)).not.toContain('bcc');
    expect(mail.text).toContain('<i>Come</i>');
    expect(mail.html).toContain('&lt;b&gt;Big&lt;/b&gt; &quot;party&quot;');
    expect(mail.html).not.toMatch(/<[bi]>/);
  });

  test('event mail needs her consent, and one click stops it and nothing else', async () => {
    const [ana, refusing] = [
      await club.member(),
      await club.member({ notificationConsent: false }),
    ];
    const event = (title) => ({ ...info(title), type: 'event' });
    await tell([ana, refusing], event('First party'));
    await minutesLater(2);
    const { headers } = await club.nextMail(ana.email);
    const header = (name) => headers.find(({ key }) => key === name).line;
    const path = /<(.*)>/.exec(header('list-unsubscribe'))[1].replace(club.url, '');
    expect(header('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click');

    await club.anonymous.get(path).expect(200, /<form method="post">/);
    await club.anonymous.post(path.replace(ana.id, refusing.id)).expect(404);
    expect((await ana.get('/notification-settings')).body.eventEmail).toBe(true);
    await club.anonymous.post(path).type('form').send('List-Unsubscribe=One-Click').expect(200);

    await tell([ana], event('Second party'));
    await tell([ana], promotion());
    await minutesLater(2);
    expect([ana, refusing].map(mailsTo)).toEqual([['First party', PROMOTED], []]);
  });

  test('a refused mail holds up no other, and is tried again unless the address is unknown', async () => {
    const refusals = [
      { at: 'RCPT TO', responseCode: 550, message: '5.1.1 No such user' },
      { at: 'RCPT TO', responseCode: 452, message: '4.2.2 Mailbox full' },
      { at: 'RCPT TO', responseCode: 554, message: '5.7.1 Relay access denied' },
      { at: 'DATA', responseCode: 554, message: 'Message rejected' },
    ];
    const members = (await club.members(5)).toSorted((a, b) => (a.id < b.id ? -1 : 1));
    refusals.forEach((refusal, index) => club.mailbox.refusals.set(members[index].email, refusal));
    const mailCounts = () => members.map((member) => mailsTo(member).length);
    await tell(members, promotion());
    await minutesLater(2);
    expect(mailCounts()).toEqual([0, 0, 0, 0, 1]);

    club.mailbox.refusals.clear();
    await minutesLater(10);
    expect(mailCounts()).toEqual([0, 1, 1, 1, 1]);
  });

  test('a place is not offered once its class has started', async () => {
    const ana = await club.member();
    await tell([ana], promotion());
    await minutesLater((2 * DAY) / MINUTE);
    expect(mailsTo(ana)).toEqual([]);
  });
});

test('quiet hours hold back everything but news of an early class', async () => {
  const ana = await withPhone();
  await ana
    .patch('/notification-settings', { quietHours: { from: '22:00', to: '07:00' } })
    .expect(200);
  await club.clock.set('2031-03-03T23:00+01:00');
  await tell([ana], { type: 'cancelled', session: yoga('2031-03-04T07:30:00+01:00') });
  await tell([ana], promotion());
  const [urgent, all] = [['Yoga is cancelled'], ['Yoga is cancelled', PROMOTED]];

  await minutesLater(8 * 60 - 1);
  expect([pushesTo(ana), mailsTo(ana)]).toEqual([urgent, urgent]);
  await minutesLater(3);
  expect([pushesTo(ana), mailsTo(ana)]).toEqual([all, all]);
});

describe('when a way out is broken', () => {
  async function promoteSomeone() {
    const [ada, holder, next] = [await club.admin(), await club.member(), await withPhone()];
    const session = await makeSession(club, ada, { name: 'Yoga', capacity: 1 });
    const held = await book(holder, session);
    await book(next, session);
    await holder.delete(`/bookings/${held.id}`);
    expect((await next.get('/bookings')).body.items[0].status).toBe('booked');
    return next;
  }

  test('a channel and an SMTP server that are down get the notice later', async () => {
    channel.send = () => Promise.reject(new Error('down'));
    club.mailbox.behaviour = 'refuse';
    const ana = await promoteSomeone();
    await minutesLater(2);
    expect([pushesTo(ana), mailsTo(ana)]).toEqual([[], []]);

    [channel.send, club.mailbox.behaviour] = [record, 'accept'];
    await minutesLater(30);
    expect([pushesTo(ana), mailsTo(ana)]).toEqual([[PROMOTED], [PROMOTED]]);
  });

  test('a call that the channel never answers fails after ten seconds', async () => {
    channel.send = () => new Promise(() => undefined);
    const parcel = { notice: promotion(), sentAt: NOW, language: 'en' };
    vi.useFakeTimers();
    const delivery = club.app.get(PushCourier).deliver([parcel]);
    vi.advanceTimersByTime(10_000).useRealTimers();
    await expect(delivery).rejects.toThrow('did not answer');
  });

  test('booking does not wait for those that hang, and they are tried again', async () => {
    const hangingCalls = [];
    channel.send = () => new Promise((_answer, fail) => hangingCalls.push(fail));
    club.mailbox.behaviour = 'hang';
    const ana = await promoteSomeone();
    await club.clock.advance(2 * MINUTE);
    await startJobs();
    const hanging = async () =>
      (
        await club.sql(`SELECT DISTINCT task_identifier AS name FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL AND last_error IS NULL`)
      ).map(({ name }) => name);
    await expect.poll(hanging).toEqual(expect.arrayContaining(['mail-notice', 'push-notice']));

    const ben = await promoteSomeone();
    expect(await hanging()).toEqual(expect.arrayContaining(['mail-notice', 'push-notice']));

    [channel.send, club.mailbox.behaviour] = [record, 'accept'];
    for (const fail of hangingCalls) fail(new Error('reset'));
    club.mailbox.hangUp();
    await minutesLater(2);
    expect([ana, ben].flatMap((member) => [...pushesTo(member), ...mailsTo(member)])).toEqual(
      Array(4).fill(PROMOTED),
    );
  });
});

test('it arrives live on one server when the admin moves the class on another', async () => {
  const [ada, ana] = [await club.admin(), await club.member()];
  const session = await makeSession(club, ada);
  await book(ana, session);
  const elsewhere = ana.at((await club.secondServer()).url);
  const { events } = await elsewhere.live();
  const { checkpoint: since } = await inboxOf(elsewhere);

  await ada.patch(`/sessions/${session.id}`, { startAt: '2031-03-04T18:00:00Z' }).expect(200);
  await expect.poll(() => events).toContainEqual({ topic: 'inbox' });
  expect((await inboxOf(elsewhere, { since })).items).toMatchObject([
    { kind: 'moved', concernsMe: true },
  ]);
});
