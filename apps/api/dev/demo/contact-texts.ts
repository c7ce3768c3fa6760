import type { FaqInput, SavedReplyInput, ThreadTopic } from '@spotset/core/contact';
import type { DemoLoginName } from './logins.js';

export const demoFaq: FaqInput[] = [
  {
    question: 'Can I freeze my membership?',
    answer: 'Yes, for up to two months a year. Write to us a week ahead with the dates.',
  },
  {
    question: 'How late can I cancel a class booking?',
    answer:
      'Until two hours before it starts, under Classes → My bookings. Your place goes to the next person on the waitlist.',
  },
  {
    question: 'Can I bring a friend as a guest?',
    answer: 'One guest trains free on Saturdays and Sundays. Sign in together at the desk.',
  },
  {
    question: 'Do I need a padlock for the lockers?',
    answer: 'Yes. Bring your own, or buy one at the desk for €5. Lockers are emptied every night.',
  },
  {
    question: 'Do you lend towels?',
    answer: 'Small towels are free at the desk. A shower towel costs €2.',
  },
  {
    question: 'Is there parking for cars and bikes?',
    answer:
      'Bike racks are in the courtyard. The car park on Demo Quay is free for two hours with your member card.',
  },
  {
    question: 'I lost something. Where is lost property?',
    answer: 'At the desk. We keep what is found for a month.',
  },
];

export const demoSavedReplies: SavedReplyInput[] = [
  {
    title: 'Equipment: reported',
    body: 'Thank you for telling us, {name}. We have put a sign on it and called the technician.',
  },
  {
    title: 'Suggestion: thanks',
    body: 'Thanks for the idea, {name}! We will bring it to the next team meeting.',
  },
  {
    title: 'Renewal',
    body: 'Hello {name}, you can renew at the desk whenever we are open. Your card updates at once.',
  },
  { title: 'Lost property: found', body: 'Good news, {name}: it is waiting for you at the desk.' },
];

export interface DemoThread {
  /** By default, someone of the crowd. */
  member?: DemoLoginName;
  topic: ThreadTopic;
  subject: string;
  machine?: string;
  /** A drawing that stands in for the first message's photo. */
  photo?: string;
  lines: [by: 'member' | 'desk' | 'note', hoursAgo: number, body: string][];
  closed?: { helped: boolean };
}

const frayedCable = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#39404d"/><rect x="120" width="70" height="600" fill="#1b1f27"/>
  <rect x="120" y="90" width="420" height="50" fill="#1b1f27"/>
  <circle cx="470" cy="170" r="90" fill="#11141a" stroke="#9aa3b2" stroke-width="14"/>
  <circle cx="470" cy="170" r="18" fill="#9aa3b2"/>
  <path d="M560 170V340M560 410V600" stroke="#9aa3b2" stroke-width="14"/>
  <path d="M560 335v80M556 340l-34 44M564 340l38 36M555 410l-28-38M565 410l30-46" stroke="#e8ecf2" stroke-width="4"/>
  <circle cx="560" cy="375" r="85" fill="none" stroke="#f87171" stroke-width="8"/></svg>`;

export const demoThreads: DemoThread[] = [
  {
    member: 'member',
    topic: 'question',
    subject: 'Blue water bottle left in Studio 1',
    closed: { helped: true },
    lines: [
      [
        'member',
        220,
        'I think I left my bottle after the evening class. Blue, with a fox sticker.',
      ],
      ['desk', 219.6, 'Good news, Maya: it is waiting for you at the desk.'],
    ],
  },
  {
    topic: 'membership',
    subject: 'Invoice for my employer',
    closed: { helped: true },
    lines: [
      ['member', 170, 'Could I have an invoice for last year? My employer pays half.'],
      ['desk', 169, 'Of course. It is printed and ready at the desk.'],
    ],
  },
  {
    topic: 'suggestion',
    subject: 'Open earlier on Sundays',
    closed: { helped: false },
    lines: [
      ['member', 140, '08:30 is late for those of us with small children!'],
      ['desk', 137, 'We understand, but we cannot staff an earlier start this season.'],
    ],
  },
  {
    topic: 'question',
    subject: 'Classes during pregnancy',
    closed: { helped: true },
    lines: [
      ['member', 100, 'Who can tell me which classes I can keep up?'],
      [
        'desk',
        99.5,
        'Congratulations! Camille will gladly go through the timetable with you. Just ask for her.',
      ],
    ],
  },
  {
    member: 'member',
    topic: 'suggestion',
    subject: 'An early yoga class?',
    lines: [
      ['member', 52, 'Any chance of yoga before work? The evening class is always full 🧘'],
      ['note', 51.5, 'Third request this month. Asking Camille about Tuesdays.'],
      ['desk', 51.2, 'Thanks for the idea, Maya! Which time would suit you?'],
      ['member', 28, '07:00 would be perfect.'],
      ['member', 27.99, 'Two colleagues would come too.'],
      ['desk', 2, 'We will try Tuesdays at 07:00 next month. Watch the timetable!'],
    ],
  },
  {
    member: 'expiredMember',
    topic: 'membership',
    subject: 'Renewing after a break',
    lines: [
      ['member', 19, 'My card has run out. Do I pay the joining fee again if I renew this week?'],
    ],
  },
  {
    topic: 'equipment',
    subject: 'Treadmill belt slips',
    machine: 'Treadmill',
    lines: [
      ['member', 9, 'The one by the window slips above 12 km/h.'],
      [
        'desk',
        8.7,
        'Thank you for telling us. We have put a sign on it and called the technician.',
      ],
    ],
  },
  {
    member: 'secondMember',
    topic: 'equipment',
    subject: 'Frayed cable',
    machine: 'Lat pulldown',
    photo: frayedCable,
    lines: [
      ['member', 3, 'The cable is fraying just under the top pulley. I did not use it.'],
      ['note', 2.5, 'Sign is up. Waiting for the technician to confirm a day.'],
    ],
  },
  {
    topic: 'question',
    subject: 'Can my son train with me?',
    lines: [['member', 0.4, 'He is 16 next month. Is that old enough for the weights room?']],
  },
];
