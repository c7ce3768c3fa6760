import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openingState } from '../../src/club/index.ts';
import {
  afterMessage,
  fillSavedReply,
  matchFaq,
  reminderDueAt,
  searchWords,
  withStatus,
  wordsOf,
  writtenSince,
} from '../../src/contact/index.ts';

const paris = (time: string) => new Date(`2027-01-${time}:00+01:00`);

test('whatever is written and closed, status, wait and first reply follow the messages', () => {
  const steps = fc.array(fc.constantFrom('member', 'desk', 'close'), { maxLength: 12 });
  fc.assert(
    fc.property(steps, (later) => {
      const all = ['member', ...later];
      const at = (index: number) => new Date(index * 60_000);
      const blank = {
        startedBy: 'member',
        createdAt: at(0),
        waitingSince: null,
        reminded: false,
        messageCount: 0,
        memberSeen: 0,
        deskSeen: 0,
        firstReplySec: null,
      };
      const thread = all.reduce(
        (before, step, index) => ({
          ...before,
          ...(step === 'close'
            ? withStatus(before, 'closed', at(index))
            : afterMessage(before, step, at(index))),
        }),
        blank,
      );
      const waitBegan = all.findLastIndex((step) => step !== 'member') + 1;
      expect(thread).toMatchObject({
        status: { member: 'open', desk: 'answered', close: 'closed' }[all.at(-1)],
        waitingSince: waitBegan < all.length ? at(waitBegan) : null,
        firstReplySec: all.includes('desk') ? all.indexOf('desk') * 60 : null,
        // Writing never marks the other side's messages as seen.
        deskSeen: 0,
      });
    }),
  );
});

test('only what others wrote after the known message counts as missed', () => {
  const messages = ['ana', 'me', 'bob'].map((authorId, index) => ({ id: `m${index}`, authorId }));
  expect(writtenSince(messages, 'm0', 'me')).toEqual([messages[2]]);
  expect(writtenSince(messages, 'm2', 'me')).toEqual([]);
  expect(writtenSince(messages, 'older', 'me')).toEqual([messages[0], messages[2]]);
});

describe('a whole opening day', () => {
  const club = {
    timeZone: 'Europe/Paris',
    hours: [
      ...[1, 2, 3].map((day) => ({ day, open: '08:00', close: '20:00' })),
      { day: 4, open: '08:00', close: '12:00' },
      { day: 4, open: '16:00', close: '20:00' },
      { day: 5, open: '18:00', close: '01:00' },
    ],
    closures: [{ date: '2027-01-19', lastDate: '2027-01-19' }],
  };

  test.each([
    ['on a Monday morning', '04T10:00', '05T10:00'],
    ['on a closed Sunday', '03T15:00', '04T20:00'],
    ['before a split day', '06T13:00', '07T17:00'],
    ["in Friday's small hours", '09T00:30', '11T14:30'],
    ['before a closure', '18T10:00', '20T10:00'],
  ])('asked %s', (_, asked, due) => {
    expect(reminderDueAt(club, paris(asked))).toEqual(paris(due));
  });

  test('is 24 hours in a club without hours', () => {
    expect(reminderDueAt({ ...club, hours: [] }, paris('04T10:00'))).toEqual(paris('05T10:00'));
  });

  test('always ends while the club is open', () => {
    const dates = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, (asked) => {
        const due = reminderDueAt(club, asked);
        expect(due - asked).toBeGreaterThanOrEqual(7 * 3_600_000);
        expect(openingState(club, new Date(due - 1)).status).toBe('open');
      }),
    );
  });
});

describe('words', () => {
  test.each([
    ['Crème BRÛLÉE, Straße!', ['creme', 'brulee', 'strasse']],
    ['50%', ['50', '%']],
    ['l’œil', ['l', "'", 'oeil']],
    ['مَرحبا 🏋️', ['مرحبا', '🏋']],
    ['?', ['?']],
  ])('of the search %s', (typed, words) => {
    expect(searchWords(typed)).toEqual(words);
  });

  test('any part of a text between spaces finds it', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(text, text, text, (before, part, after) => {
        expect(wordsOf(`${before} ${part} ${after}`)).toEqual(
          expect.arrayContaining(searchWords(part)),
        );
      }),
    );
  });
});

test.each([
  ['lock', ['Do I need a padlock for the lockers?']],
  ['Freezing my MEMBERSHIP', ['Can I freeze my membership?']],
  ['creche', ['Y a-t-il une crèche ?']],
  ['Can I get the', []],
  ['desk', []],
  ['', []],
])('the subject "%s" finds its answers', (subject, questions) => {
  const faq = [
    { question: 'Do I need a padlock for the lockers?', answer: 'Yes. The desk sells them.' },
    { question: 'Can I freeze my membership?', answer: 'For two months a year.' },
    { question: 'Y a-t-il une crèche ?', answer: 'Le samedi.' },
  ];
  expect(matchFaq(faq, subject).map(({ question }) => question)).toEqual(questions);
});

test('a saved reply takes any name as it is', () => {
  expect(fillSavedReply('Hi {name}. Bye {name}', 'A$&a')).toBe('Hi A$&a. Bye A$&a');
});
