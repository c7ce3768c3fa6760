import type { ClockTime } from '@spotset/core';
import type { ClassIcon } from '@spotset/core/classes';
import type { DemoClip } from './media.js';

export interface DemoClass {
  name: string;
  description: string;
  icon: ClassIcon;
  clip: DemoClip;
  durationMin: number;
  kcal: number;
  room: string;
  capacity: number;
  /** Which of the club's coaches leads it, or a guest's name. */
  coach: number | string;
  bookingRequired?: boolean;
}

export const demoClasses = {
  ride: {
    name: 'Power Ride',
    description:
      'Climbs, sprints and flat road, all to the beat. You set your own resistance, so it suits a first ride as well as a hundredth. Come five minutes early to have your bike fitted.',
    icon: 'cycling',
    clip: 'cycle',
    durationMin: 45,
    kcal: 520,
    room: 'Cycle studio',
    capacity: 14,
    coach: 0,
  },
  barbell: {
    name: 'Barbell Club',
    description:
      'Squat, press and deadlift in a small group, with a coach watching every set. Technique comes first, then weight. Wear flat shoes.',
    icon: 'strength',
    clip: 'squat',
    durationMin: 50,
    kcal: 380,
    room: 'Weights room',
    capacity: 10,
    coach: 1,
  },
  hiit: {
    name: 'HIIT 30',
    description:
      'Thirty minutes of short, hard intervals with your own body weight. Every move has an easier version. Bring water and a towel.',
    icon: 'cardio',
    clip: 'jump',
    durationMin: 30,
    kcal: 360,
    room: 'Studio 1',
    capacity: 16,
    coach: 0,
  },
  yoga: {
    name: 'Vinyasa Yoga',
    description:
      'Postures linked by the breath, building to a few balances and ending in a long rest. Mats and blocks are provided.',
    icon: 'yoga',
    clip: 'stretch',
    durationMin: 60,
    kcal: 240,
    room: 'Studio 2',
    capacity: 16,
    coach: 2,
  },
  pilates: {
    name: 'Mat Pilates',
    description:
      'Slow, precise work for the deep muscles of the trunk and hips. A good answer to a day at a desk.',
    icon: 'pilates',
    clip: 'stretch',
    durationMin: 50,
    kcal: 210,
    room: 'Studio 2',
    capacity: 14,
    coach: 2,
  },
  boxing: {
    name: 'Boxing Basics',
    description:
      'Footwork, combinations and rounds on the bag, with no sparring. You can borrow gloves at the desk.',
    icon: 'boxing',
    clip: 'box',
    durationMin: 55,
    kcal: 600,
    room: 'Studio 1',
    capacity: 12,
    coach: 3,
  },
  dance: {
    name: 'Latin Dance',
    description:
      'Salsa, merengue and cumbia steps, taught one at a time and then danced through. No partner needed.',
    icon: 'dance',
    clip: 'jump',
    durationMin: 55,
    kcal: 430,
    room: 'Studio 1',
    capacity: 20,
    coach: 'Valeria Cruz',
  },
  row: {
    name: 'Crew Row',
    description:
      'Row in time with the whole room: drills for the stroke, then intervals. Hard on the lungs and easy on the knees.',
    icon: 'rowing',
    clip: 'row',
    durationMin: 40,
    kcal: 410,
    room: 'Cardio floor',
    capacity: 10,
    coach: 3,
  },
  circuit: {
    name: 'Full-Body Circuit',
    description:
      'Ten stations, three laps: kettlebells, sleds, ropes and pull-ups. Work at your own pace while the clock keeps everyone moving.',
    icon: 'fitness',
    clip: 'pull',
    durationMin: 45,
    kcal: 450,
    room: 'Studio 1',
    capacity: 18,
    coach: 1,
  },
  aqua: {
    name: 'Aqua Fit',
    description:
      'Strength and cardio in chest-deep water, which carries your joints. You need not be a swimmer, but you do need a cap.',
    icon: 'swimming',
    clip: 'jump',
    durationMin: 45,
    kcal: 320,
    room: 'Pool',
    capacity: 15,
    coach: 'Marc Olivier',
  },
  stretch: {
    name: 'Stretch & Unwind',
    description:
      'Long, easy holds for the hips, back and shoulders, with the lights low. Just turn up.',
    icon: 'stretching',
    clip: 'stretch',
    durationMin: 30,
    kcal: 90,
    room: 'Studio 2',
    capacity: 25,
    coach: 2,
    bookingRequired: false,
  },
  run: {
    name: 'Run Club',
    description:
      'Five to eight kilometres along the river, in two pace groups. Nobody is left behind.',
    icon: 'running',
    clip: 'run',
    durationMin: 50,
    kcal: 500,
    room: 'Front desk',
    capacity: 40,
    coach: 3,
    bookingRequired: false,
  },
} satisfies Record<string, DemoClass>;

export type DemoClassName = keyof typeof demoClasses;

export interface DemoSlot {
  /** The id of its series, which is the same in every demo club. */
  id: string;
  weekday: number;
  time: ClockTime;
  name: DemoClassName;
  demand: 'queue' | 'last place' | 'some';
}

/** A time, its demand, and the class that it holds on each day in turn. */
type Row = [ClockTime, DemoSlot['demand'], ...DemoClassName[]];

const mondayToFriday: Row[] = [
  ['07:00', 'some', 'hiit', 'row', 'ride', 'run', 'hiit'],
  ['08:00', 'some', 'yoga', 'barbell', 'pilates', 'circuit', 'yoga'],
  ['09:30', 'some', 'aqua', 'pilates', 'aqua', 'yoga', 'aqua'],
  ['10:45', 'some', 'pilates', 'dance', 'stretch', 'aqua', 'row'],
  ['12:15', 'last place', 'barbell', 'circuit', 'boxing', 'barbell', 'circuit'],
  ['13:15', 'some', 'ride', 'hiit', 'yoga', 'hiit', 'stretch'],
  ['16:00', 'some', 'stretch', 'aqua', 'circuit', 'stretch', 'pilates'],
  ['17:30', 'some', 'row', 'barbell', 'hiit', 'row', 'barbell'],
  ['18:30', 'queue', 'boxing', 'ride', 'barbell', 'ride', 'boxing'],
  ['18:45', 'some', 'yoga', 'pilates', 'dance', 'yoga', 'ride'],
  ['19:45', 'some', 'circuit', 'boxing', 'row', 'dance', 'dance'],
  ['20:45', 'some', 'stretch', 'yoga', 'stretch', 'pilates', 'yoga'],
];

const weekend: Row[] = [
  ['08:30', 'some', 'run', 'run'],
  ['09:00', 'some', 'pilates', 'aqua'],
  ['10:00', 'last place', 'circuit', 'barbell'],
  ['11:00', 'queue', 'ride', 'yoga'],
  ['11:15', 'some', 'aqua', 'ride'],
  ['12:15', 'some', 'boxing', 'row'],
  ['16:00', 'some', 'dance', 'circuit'],
  ['17:00', 'some', 'hiit', 'dance'],
  ['18:00', 'some', 'barbell', 'pilates'],
  ['19:00', 'some', 'yoga', 'stretch'],
];

const slotsOf = (rows: Row[], firstWeekday: number): Omit<DemoSlot, 'id'>[] =>
  rows.flatMap(([time, demand, ...names]) =>
    names.map((name, day) => ({ weekday: firstWeekday + day, time, name, demand })),
  );

export const demoSlots: DemoSlot[] = [...slotsOf(mondayToFriday, 1), ...slotsOf(weekend, 6)].map(
  (slot, index) => ({ ...slot, id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}` }),
);
