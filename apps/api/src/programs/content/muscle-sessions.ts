import { lift, superset, type BuiltInSessions } from './session-items.js';

export const muscleSessions = {
  'upper-body-heavy': {
    name: 'Upper body: heavy',
    items: [
      lift('bench-press', 4, 6, 150),
      lift('barbell-row', 4, 6, 150),
      lift('overhead-press', 3, 8, 120),
      lift('lat-pulldown', 3, 8, 120),
      ...superset(lift('ez-bar-curl', 3, 10, 60), lift('skull-crusher', 3, 10, 60)),
    ],
  },
  'lower-body-heavy': {
    name: 'Lower body: heavy',
    items: [
      lift('back-squat', 4, 6, 180),
      lift('romanian-deadlift', 3, 8, 150),
      lift('leg-press', 3, 10, 120),
      lift('standing-calf-raise', 4, 10, 60),
      lift('cable-crunch', 3, 12, 60),
    ],
  },
  'upper-body-volume': {
    name: 'Upper body: volume',
    items: [
      lift('incline-dumbbell-press', 3, 12, 90),
      lift('seated-cable-row', 3, 12, 90),
      lift('pec-deck-fly', 3, 15, 60),
      lift('close-grip-lat-pulldown', 3, 12, 90),
      lift('dumbbell-lateral-raise', 3, 15, 60),
      ...superset(lift('hammer-curl', 3, 12, 60), lift('rope-pushdown', 3, 12, 60)),
    ],
  },
  'lower-body-volume': {
    name: 'Lower body: volume',
    items: [
      lift('hack-squat', 3, 12, 120),
      lift('barbell-hip-thrust', 3, 10, 120),
      lift('seated-leg-curl', 3, 12, 75),
      lift('leg-extension', 3, 15, 60),
      lift('seated-calf-raise', 3, 15, 60),
      lift('hanging-knee-raise', 3, 12, 60),
    ],
  },
  'full-body-growth-a': {
    name: 'Full-body growth A',
    items: [
      lift('leg-press', 3, 10, 120),
      lift('dumbbell-bench-press', 3, 10, 120),
      lift('chest-supported-dumbbell-row', 3, 10, 90),
      lift('lying-leg-curl', 3, 12, 75),
      lift('cable-lateral-raise', 3, 15, 60),
      lift('cable-curl', 2, 12, 60),
    ],
  },
  'full-body-growth-b': {
    name: 'Full-body growth B',
    items: [
      lift('romanian-deadlift', 3, 8, 150),
      lift('lat-pulldown', 3, 10, 90),
      lift('incline-machine-press', 3, 10, 90),
      lift('bulgarian-split-squat', 3, 10, 90),
      lift('overhead-cable-extension', 2, 12, 60),
      lift('machine-crunch', 3, 12, 60),
    ],
  },
  'push-day': {
    name: 'Push day',
    items: [
      lift('bench-press', 4, 8, 150),
      lift('seated-dumbbell-shoulder-press', 3, 10, 120),
      lift('incline-dumbbell-press', 3, 10, 90),
      lift('cable-crossover', 2, 15, 60),
      lift('cable-lateral-raise', 3, 15, 60),
      lift('triceps-pushdown', 3, 12, 60),
    ],
  },
  'pull-day': {
    name: 'Pull day',
    items: [
      lift('pull-up', 4, 6, 150),
      lift('t-bar-row', 3, 10, 120),
      lift('straight-arm-pulldown', 3, 12, 60),
      lift('face-pull', 3, 15, 60),
      lift('dumbbell-shrug', 2, 12, 60),
      lift('incline-dumbbell-curl', 3, 10, 60),
    ],
  },
  'leg-day': {
    name: 'Leg day',
    items: [
      lift('back-squat', 4, 8, 180),
      lift('romanian-deadlift', 3, 10, 120),
      lift('walking-lunge', 2, 20, 90),
      lift('lying-leg-curl', 3, 12, 75),
      lift('standing-calf-raise', 4, 12, 60),
      lift('ab-wheel-rollout', 3, 8, 60),
    ],
  },
  'chest-and-back': {
    name: 'Chest and back',
    items: [
      lift('incline-bench-press', 4, 8, 150),
      lift('chin-up', 4, 6, 120),
      ...superset(
        lift('dumbbell-bench-press', 3, 10, 90),
        lift('single-arm-dumbbell-row', 3, 10, 90),
      ),
      ...superset(lift('dumbbell-fly', 2, 12, 60), lift('dumbbell-pullover', 2, 12, 60)),
    ],
  },
  'shoulders-and-arms': {
    name: 'Shoulders and arms',
    items: [
      lift('arnold-press', 4, 10, 120),
      lift('machine-lateral-raise', 3, 15, 60),
      lift('reverse-pec-deck', 3, 15, 60),
      lift('close-grip-bench-press', 3, 8, 120),
      lift('preacher-curl', 3, 10, 75),
      ...superset(lift('rope-hammer-curl', 2, 12, 60), lift('overhead-cable-extension', 2, 12, 60)),
    ],
  },
  'glutes-and-hamstrings': {
    name: 'Glutes and hamstrings',
    items: [
      lift('barbell-hip-thrust', 4, 8, 150),
      lift('romanian-deadlift', 3, 10, 120),
      lift('seated-leg-curl', 3, 12, 75),
      lift('cable-glute-kickback', 3, 12, 60),
      lift('hip-abduction-machine', 3, 15, 60),
    ],
  },
  'glutes-and-quads': {
    name: 'Glutes and quads',
    items: [
      lift('back-squat', 4, 8, 150),
      lift('bulgarian-split-squat', 3, 10, 90),
      lift('leg-press', 3, 12, 90),
      lift('leg-extension', 2, 15, 60),
      lift('hip-adduction-machine', 2, 15, 60),
      lift('leg-press-calf-raise', 3, 12, 60),
    ],
  },
  'back-and-shoulders': {
    name: 'Back and shoulders',
    items: [
      lift('lat-pulldown', 4, 10, 90),
      lift('seated-dumbbell-shoulder-press', 3, 10, 90),
      lift('machine-row', 3, 10, 90),
      lift('incline-dumbbell-press', 3, 10, 90),
      ...superset(
        lift('dumbbell-lateral-raise', 3, 15, 60),
        lift('bent-over-reverse-fly', 3, 15, 60),
      ),
    ],
  },
} satisfies BuiltInSessions;
