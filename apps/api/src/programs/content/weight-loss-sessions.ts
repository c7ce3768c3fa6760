import { lift, steady, superset, timed, type BuiltInSessions } from './session-items.js';

export const weightLossSessions = {
  'gentle-start-a': {
    name: 'Gentle start A',
    items: [
      steady('incline-treadmill-walk', 10),
      lift('leg-press', 2, 15, 60),
      lift('machine-row', 2, 15, 60),
      lift('machine-chest-press', 2, 12, 60),
      steady('stationary-bike', 10),
    ],
  },
  'gentle-start-b': {
    name: 'Gentle start B',
    items: [
      steady('elliptical-trainer', 10),
      lift('kettlebell-deadlift', 2, 12, 60),
      lift('lat-pulldown', 2, 12, 60),
      lift('incline-push-up', 2, 8, 60),
      lift('bird-dog', 2, 10, 45),
      steady('incline-treadmill-walk', 10),
    ],
  },
  'steady-cardio-mix': {
    name: 'Steady cardio mix',
    items: [
      steady('stationary-bike', 15),
      steady('rowing-machine', 10),
      steady('incline-treadmill-walk', 15),
    ],
  },
  'bike-intervals': {
    name: 'Bike intervals',
    items: [
      steady('stationary-bike', 8),
      timed('air-bike', 8, 20, 100),
      lift('dead-bug', 2, 10, 30),
      steady('elliptical-trainer', 8),
    ],
  },
  'lift-and-burn-a': {
    name: 'Lift and burn A',
    items: [
      ...superset(lift('goblet-squat', 3, 12, 60), lift('push-up', 3, 8, 60)),
      ...superset(
        lift('dumbbell-romanian-deadlift', 3, 12, 60),
        lift('single-arm-dumbbell-row', 3, 12, 60),
      ),
      timed('mountain-climber', 3, 30, 30),
      steady('rowing-machine', 12),
    ],
  },
  'lift-and-burn-b': {
    name: 'Lift and burn B',
    items: [
      ...superset(
        lift('dumbbell-step-up', 3, 12, 60),
        lift('seated-dumbbell-shoulder-press', 3, 12, 60),
      ),
      ...superset(lift('kettlebell-swing', 3, 15, 60), lift('suspension-row', 3, 12, 60)),
      timed('plank', 3, 30, 30),
      steady('stair-climber', 12),
    ],
  },
  'lower-body-and-stairs': {
    name: 'Lower body and stairs',
    items: [
      lift('machine-hip-thrust', 3, 12, 75),
      lift('leg-press', 3, 15, 60),
      lift('seated-leg-curl', 3, 15, 45),
      lift('hip-abduction-machine', 2, 20, 45),
      steady('stair-climber', 15),
    ],
  },
  'upper-body-and-hill-walk': {
    name: 'Upper body and hill walk',
    items: [
      lift('assisted-pull-up', 3, 8, 75),
      lift('machine-chest-press', 3, 12, 60),
      lift('seated-cable-row', 3, 12, 60),
      lift('assisted-dip', 2, 10, 60),
      lift('stability-ball-crunch', 3, 15, 30),
      steady('incline-treadmill-walk', 20),
    ],
  },
  'low-impact-circuit': {
    name: 'Low-impact circuit',
    items: [
      steady('elliptical-trainer', 6),
      ...superset(lift('sumo-squat', 3, 15, 45), lift('suspension-row', 3, 12, 45)),
      ...superset(
        lift('dumbbell-glute-bridge', 3, 15, 45),
        lift('dumbbell-floor-press', 3, 12, 45),
      ),
      timed('battle-rope-waves', 4, 20, 40),
      timed('farmers-carry', 3, 40, 45),
    ],
  },
  'heavy-lifts-and-sled': {
    name: 'Heavy lifts and sled',
    items: [
      lift('trap-bar-deadlift', 4, 6, 150),
      lift('bench-press', 3, 8, 120),
      lift('machine-high-row', 3, 10, 90),
      timed('sled-push', 6, 25, 75),
    ],
  },
  'heavy-lifts-and-rower': {
    name: 'Heavy lifts and rower',
    items: [
      lift('back-squat', 4, 6, 150),
      lift('overhead-press', 3, 8, 120),
      lift('chin-up', 3, 6, 120),
      timed('rowing-machine', 6, 60, 60),
    ],
  },
  'conditioning-circuit': {
    name: 'Conditioning circuit',
    items: [
      steady('ski-erg', 5),
      ...superset(lift('wall-ball', 4, 12, 60), lift('renegade-row', 4, 10, 60)),
      ...superset(lift('dumbbell-snatch', 3, 10, 60), lift('burpee', 3, 8, 60)),
      lift('medicine-ball-slam', 3, 12, 45),
      timed('skipping-rope', 3, 60, 30),
    ],
  },
  'run-and-walk-intervals': {
    name: 'Run and walk intervals',
    items: [
      steady('incline-treadmill-walk', 5),
      timed('treadmill-run', 6, 120, 90),
      lift('bodyweight-calf-raise', 2, 15, 45),
      lift('side-lying-leg-raise', 2, 15, 30),
    ],
  },
} satisfies BuiltInSessions;
