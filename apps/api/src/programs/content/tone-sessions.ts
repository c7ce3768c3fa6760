import { lift, steady, superset, timed, type BuiltInSessions } from './session-items.js';

export const toneSessions = {
  'total-tone-a': {
    name: 'Total tone A',
    items: [
      steady('elliptical-trainer', 5),
      lift('goblet-squat', 3, 12, 60),
      ...superset(
        lift('dumbbell-bench-press', 3, 12, 60),
        lift('single-arm-dumbbell-row', 3, 12, 60),
      ),
      lift('stability-ball-leg-curl', 3, 12, 45),
      lift('dumbbell-lateral-raise', 2, 15, 45),
      timed('plank', 3, 30, 30),
    ],
  },
  'total-tone-b': {
    name: 'Total tone B',
    items: [
      steady('rowing-machine', 5),
      lift('dumbbell-romanian-deadlift', 3, 12, 60),
      lift('lat-pulldown', 3, 12, 60),
      ...superset(lift('reverse-lunge', 3, 12, 60), lift('arnold-press', 3, 12, 60)),
      lift('rope-pushdown', 2, 15, 45),
      lift('bicycle-crunch', 3, 20, 30),
    ],
  },
  'cable-sculpt-upper': {
    name: 'Cable sculpt: upper',
    items: [
      lift('standing-cable-chest-press', 3, 12, 60),
      lift('single-arm-cable-pulldown', 3, 12, 60),
      lift('face-pull', 3, 15, 45),
      lift('cable-lateral-raise', 2, 15, 45),
      ...superset(lift('cable-curl', 3, 12, 45), lift('triceps-pushdown', 3, 12, 45)),
    ],
  },
  'cable-sculpt-lower-and-core': {
    name: 'Cable sculpt: lower and core',
    items: [
      lift('smith-machine-squat', 3, 12, 75),
      lift('cable-pull-through', 3, 15, 60),
      ...superset(lift('cable-hip-abduction', 2, 15, 45), lift('cable-hip-adduction', 2, 15, 45)),
      lift('cable-woodchop', 3, 12, 45),
      lift('cable-crunch', 3, 15, 45),
    ],
  },
  'core-control': {
    name: 'Core control',
    items: [
      lift('dead-bug', 3, 10, 30),
      timed('side-plank', 3, 30, 30),
      lift('pallof-press', 3, 10, 45),
      lift('back-extension', 3, 12, 45),
      lift('reverse-crunch', 3, 12, 45),
      timed('suitcase-carry', 2, 40, 45),
    ],
  },
  'legs-and-glutes-sculpt': {
    name: 'Legs and glutes sculpt',
    items: [
      lift('lateral-band-walk', 2, 15, 30),
      lift('sumo-squat', 3, 15, 60),
      lift('dumbbell-glute-bridge', 3, 15, 60),
      lift('curtsy-lunge', 3, 12, 60),
      lift('single-leg-romanian-deadlift', 3, 10, 60),
      lift('clamshell', 2, 15, 30),
    ],
  },
  'arms-shoulders-and-back-sculpt': {
    name: 'Arms, shoulders and back sculpt',
    items: [
      lift('underhand-lat-pulldown', 3, 12, 60),
      lift('kneeling-push-up', 3, 10, 60),
      lift('wide-grip-cable-row', 3, 12, 60),
      lift('dumbbell-scaption', 2, 15, 45),
      ...superset(lift('dumbbell-curl', 3, 12, 45), lift('overhead-dumbbell-extension', 3, 12, 45)),
    ],
  },
  'bands-and-mat-lower': {
    name: 'Bands and mat: lower',
    items: [
      lift('monster-walk', 2, 20, 30),
      lift('bodyweight-squat', 3, 15, 45),
      lift('band-good-morning', 3, 15, 45),
      lift('glute-bridge', 3, 20, 45),
      ...superset(lift('donkey-kick', 2, 15, 30), lift('fire-hydrant', 2, 15, 30)),
      lift('side-lying-hip-adduction', 2, 15, 30),
    ],
  },
  'bands-and-mat-upper-and-core': {
    name: 'Bands and mat: upper and core',
    items: [
      lift('band-pull-apart', 2, 15, 30),
      lift('kneeling-push-up', 3, 8, 60),
      lift('seated-band-row', 3, 15, 45),
      ...superset(lift('band-curl', 2, 15, 30), lift('band-pushdown', 2, 15, 30)),
      lift('heel-tap', 3, 20, 30),
      timed('prone-cobra', 2, 30, 30),
    ],
  },
  'upper-body-supersets': {
    name: 'Upper-body supersets',
    items: [
      ...superset(
        lift('incline-dumbbell-press', 4, 10, 75),
        lift('chest-supported-dumbbell-row', 4, 10, 75),
      ),
      ...superset(lift('parallel-bar-dip', 3, 8, 75), lift('neutral-grip-pull-up', 3, 6, 75)),
      ...superset(lift('dumbbell-lateral-raise', 3, 15, 45), lift('zottman-curl', 3, 12, 45)),
    ],
  },
  'lower-body-supersets': {
    name: 'Lower-body supersets',
    items: [
      lift('front-squat', 3, 10, 120),
      ...superset(lift('leg-extension', 3, 15, 60), lift('lying-leg-curl', 3, 12, 60)),
      ...superset(lift('walking-lunge', 3, 20, 75), lift('single-leg-calf-raise', 3, 12, 75)),
      lift('captains-chair-knee-raise', 3, 15, 45),
    ],
  },
  'arms-and-abs': {
    name: 'Arms and abs',
    items: [
      ...superset(
        lift('barbell-curl', 3, 12, 60),
        lift('lying-dumbbell-triceps-extension', 3, 12, 60),
      ),
      ...superset(lift('spider-curl', 2, 15, 45), lift('diamond-push-up', 2, 10, 45)),
      lift('decline-sit-up', 3, 12, 45),
      lift('russian-twist', 3, 20, 45),
      timed('hollow-body-hold', 2, 30, 45),
    ],
  },
} satisfies BuiltInSessions;
