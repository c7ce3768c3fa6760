import type { NewProgram, Program } from '@spotset/core/programs';
import { builtInId } from '../../library/built-in-id.js';
import type { SessionKey } from './sessions.js';

type BuiltInProgram = Omit<NewProgram, 'id' | 'sessionIds'> & { sessions: SessionKey[] };

/** They are model-written. A program's id is made from its key, so a key never changes. */
const byKey = {
  'first-steps': {
    name: 'First steps',
    description:
      'New to the gym? Two short sessions a week teach you the main machines. Pick weights that leave three or four reps in reserve.',
    sex: 'any',
    goal: 'general_fitness',
    weeks: 4,
    sessionsPerWeek: 2,
    sessions: ['machine-basics-a', 'machine-basics-b'],
  },
  'barbell-foundations': {
    name: 'Barbell foundations',
    description:
      'Alternate two sessions built on the big barbell lifts, with a day off between them. Ask a coach to show you each one, warm up with the empty bar, and add the smallest plates whenever you complete every rep.',
    sex: 'any',
    goal: 'general_fitness',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['barbell-strength-a', 'barbell-strength-b'],
  },
  'move-well': {
    name: 'Move well',
    description:
      'Strength, balance and easy cardio for everyday life, with no jumping and no barbells. A good way back after a long break.',
    sex: 'any',
    goal: 'general_fitness',
    weeks: 6,
    sessionsPerWeek: 3,
    sessions: ['move-well-legs-and-balance', 'steady-cardio-mix', 'move-well-back-and-posture'],
  },
  'strong-for-life': {
    name: 'Strong for life',
    description:
      'Two whole-body strength days and one day of easy running. Raise the weight once the last set feels comfortable.',
    sex: 'female',
    goal: 'general_fitness',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['strong-all-over-a', 'run-and-walk-intervals', 'strong-all-over-b'],
  },
  'your-first-pull-up': {
    name: 'Your first pull-up',
    description:
      'Hangs, slow lowering and assisted reps build towards a full pull-up, while the legs and chest keep up. Take a little assistance off every week or two.',
    sex: 'female',
    goal: 'general_fitness',
    weeks: 8,
    sessionsPerWeek: 2,
    sessions: ['pull-up-practice-hang-and-lower', 'pull-up-practice-volume'],
  },
  'all-round-athlete': {
    name: 'All-round athlete',
    description:
      'Jumps, heavy lifts and short sprints for people who already know the basic lifts. Do the fast work fresh, and end a set when it slows down.',
    sex: 'male',
    goal: 'general_fitness',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['athletic-power', 'bike-intervals', 'athletic-strength'],
  },
  'fit-on-a-busy-week': {
    name: 'Fit on a busy week',
    description:
      'Two sessions of about half an hour. One needs a kettlebell or two, and the other only a bench or a chair.',
    sex: 'male',
    goal: 'general_fitness',
    weeks: 6,
    sessionsPerWeek: 2,
    sessions: ['kettlebell-essentials', 'bodyweight-anywhere'],
  },
  'full-body-growth': {
    name: 'Full-body growth',
    description:
      'Every major muscle three times a week: the simplest way to start building. Finish each set one or two reps short of failure.',
    sex: 'any',
    goal: 'build_muscle',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['full-body-growth-a', 'full-body-growth-b'],
  },
  'upper-and-lower-split': {
    name: 'Upper and lower split',
    description:
      'Two heavy days and two lighter, longer ones, for lifters with some months behind them. Rest a day after each pair.',
    sex: 'any',
    goal: 'build_muscle',
    weeks: 10,
    sessionsPerWeek: 4,
    sessions: ['upper-body-heavy', 'lower-body-heavy', 'upper-body-volume', 'lower-body-volume'],
  },
  'glute-builder': {
    name: 'Glute builder',
    description:
      'Two lower-body days led by hip thrusts and squats, with an upper-body day between them. Aim to beat last week by one rep or one small plate.',
    sex: 'female',
    goal: 'build_muscle',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['glutes-and-hamstrings', 'back-and-shoulders', 'glutes-and-quads'],
  },
  'strong-legs-strong-back': {
    name: 'Strong legs, strong back',
    description:
      'A four-day split with extra work for the glutes, back and shoulders. Best once you are at ease with a barbell.',
    sex: 'female',
    goal: 'build_muscle',
    weeks: 10,
    sessionsPerWeek: 4,
    sessions: [
      'lower-body-heavy',
      'back-and-shoulders',
      'glutes-and-hamstrings',
      'upper-body-volume',
    ],
  },
  'push-pull-legs': {
    name: 'Push, pull, legs',
    description:
      'The classic split: pressing muscles, pulling muscles, then legs. Each day opens with its heaviest lift, so warm up to it in two or three lighter sets.',
    sex: 'male',
    goal: 'build_muscle',
    weeks: 10,
    sessionsPerWeek: 3,
    sessions: ['push-day', 'pull-day', 'leg-day'],
  },
  'classic-physique': {
    name: 'Classic physique',
    description:
      'High-volume bodybuilding for experienced lifters. In weeks 6 and 12, take a fifth off the weights to recover.',
    sex: 'male',
    goal: 'build_muscle',
    weeks: 12,
    sessionsPerWeek: 4,
    sessions: ['chest-and-back', 'lower-body-heavy', 'shoulders-and-arms', 'lower-body-volume'],
  },
  'total-tone': {
    name: 'Total tone',
    description:
      'Whole-body sessions with moderate weights and short rests. The last two reps of a set should be hard but tidy.',
    sex: 'any',
    goal: 'tone',
    weeks: 6,
    sessionsPerWeek: 3,
    sessions: ['total-tone-a', 'total-tone-b'],
  },
  'cables-and-core': {
    name: 'Cables and core',
    description:
      'Smooth, steady tension from the cable station, and one day for the middle of the body. Take two seconds each way.',
    sex: 'any',
    goal: 'tone',
    weeks: 6,
    sessionsPerWeek: 3,
    sessions: ['cable-sculpt-upper', 'cable-sculpt-lower-and-core', 'core-control'],
  },
  'sculpt-and-shape': {
    name: 'Sculpt and shape',
    description:
      'A day for the legs and glutes, a day for the upper body and a day for everything. Go heavier when you could do three more reps.',
    sex: 'female',
    goal: 'tone',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['legs-and-glutes-sculpt', 'arms-shoulders-and-back-sculpt', 'total-tone-a'],
  },
  'bands-and-mat': {
    name: 'Bands and mat',
    description:
      'A quiet start that needs only bands and a mat, in the studio or at home. Move to a stronger band in week 3.',
    sex: 'female',
    goal: 'tone',
    weeks: 4,
    sessionsPerWeek: 3,
    sessions: ['bands-and-mat-lower', 'bands-and-mat-upper-and-core'],
  },
  'lean-definition': {
    name: 'Lean definition',
    description:
      'Paired exercises keep the sessions brisk, and a weekly circuit adds conditioning. For those who can already do dips and pull-ups.',
    sex: 'male',
    goal: 'tone',
    weeks: 8,
    sessionsPerWeek: 4,
    sessions: [
      'upper-body-supersets',
      'lower-body-supersets',
      'cable-sculpt-upper',
      'conditioning-circuit',
    ],
  },
  'arms-abs-and-the-rest': {
    name: 'Arms, abs and the rest',
    description:
      'Two balanced whole-body days around one for the arms and stomach. Keep the rests as short as written.',
    sex: 'male',
    goal: 'tone',
    weeks: 6,
    sessionsPerWeek: 3,
    sessions: ['total-tone-a', 'arms-and-abs', 'total-tone-b'],
  },
  'gentle-start': {
    name: 'Gentle start',
    description:
      'Easy cardio before and after a few simple lifts. Stay at a pace at which you can talk: turning up three times a week is the goal.',
    sex: 'any',
    goal: 'lose_weight',
    weeks: 4,
    sessionsPerWeek: 3,
    sessions: ['gentle-start-a', 'gentle-start-b'],
  },
  'lift-and-burn': {
    name: 'Lift and burn',
    description:
      'Strength pairs help you keep muscle while you lose weight, and cardio finishes each day. It works best beside a modest change in what you eat.',
    sex: 'any',
    goal: 'lose_weight',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['lift-and-burn-a', 'bike-intervals', 'lift-and-burn-b'],
  },
  'lean-and-strong': {
    name: 'Lean and strong',
    description:
      'Three lifting days that end with cardio, and one day of cardio alone. Add a minute or a level to the cardio every other week.',
    sex: 'female',
    goal: 'lose_weight',
    weeks: 8,
    sessionsPerWeek: 4,
    sessions: [
      'lower-body-and-stairs',
      'upper-body-and-hill-walk',
      'steady-cardio-mix',
      'lift-and-burn-a',
    ],
  },
  'low-impact-burn': {
    name: 'Low-impact burn',
    description:
      'Raises your pulse with no running and no jumping, so it is kind to knees and hips. Shorten the rests as it gets easier.',
    sex: 'female',
    goal: 'lose_weight',
    weeks: 6,
    sessionsPerWeek: 3,
    sessions: ['low-impact-circuit', 'steady-cardio-mix', 'gentle-start-b'],
  },
  'strength-and-sweat': {
    name: 'Strength and sweat',
    description:
      'For people who already squat and deadlift: heavy basics first, hard intervals after, and an easy day in between. Holding your lifts steady while your weight falls is success.',
    sex: 'male',
    goal: 'lose_weight',
    weeks: 8,
    sessionsPerWeek: 3,
    sessions: ['heavy-lifts-and-sled', 'steady-cardio-mix', 'heavy-lifts-and-rower'],
  },
  'engine-builder': {
    name: 'Engine builder',
    description:
      'Four varied, fast-moving days for people who already exercise. Start each interval at a pace that you can repeat in the last one.',
    sex: 'male',
    goal: 'lose_weight',
    weeks: 6,
    sessionsPerWeek: 4,
    sessions: [
      'lift-and-burn-a',
      'run-and-walk-intervals',
      'lift-and-burn-b',
      'conditioning-circuit',
    ],
  },
} satisfies Record<string, BuiltInProgram>;

export function programIdOf(key: keyof typeof byKey): string {
  return builtInId('program', key);
}

/** The programs that a new club starts with. */
export const builtInPrograms: readonly Program[] = Object.entries<BuiltInProgram>(byKey).map(
  ([key, { sessions, ...fields }]) => ({
    id: builtInId('program', key),
    ...fields,
    sessionIds: sessions.map((session) => builtInId('session', session)),
    createdBy: null,
    archived: false,
  }),
);
