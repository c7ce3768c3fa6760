import { lift, steady, timed, type BuiltInSessions } from './session-items.js';

export const fitnessSessions = {
  'machine-basics-a': {
    name: 'Machine basics A',
    items: [
      steady('stationary-bike', 5),
      lift('leg-press', 2, 12, 90),
      lift('machine-chest-press', 2, 12, 90),
      lift('lat-pulldown', 2, 12, 90),
      lift('seated-leg-curl', 2, 12, 60),
      timed('plank', 2, 20, 45),
    ],
  },
  'machine-basics-b': {
    name: 'Machine basics B',
    items: [
      steady('elliptical-trainer', 5),
      lift('goblet-squat', 2, 10, 90),
      lift('machine-row', 2, 12, 90),
      lift('machine-shoulder-press', 2, 12, 90),
      lift('glute-bridge', 2, 15, 60),
      lift('dead-bug', 2, 10, 45),
    ],
  },
  'barbell-strength-a': {
    name: 'Barbell strength A',
    items: [
      lift('back-squat', 3, 5, 180),
      lift('bench-press', 3, 5, 180),
      lift('barbell-row', 3, 8, 120),
      timed('plank', 3, 40, 60),
    ],
  },
  'barbell-strength-b': {
    name: 'Barbell strength B',
    items: [
      lift('deadlift', 2, 5, 180),
      lift('overhead-press', 3, 5, 180),
      lift('lat-pulldown', 3, 8, 120),
      lift('split-squat', 2, 10, 90),
      timed('farmers-carry', 3, 30, 60),
    ],
  },
  'move-well-legs-and-balance': {
    name: 'Move well: legs and balance',
    items: [
      steady('stationary-bike', 6),
      lift('bodyweight-squat', 3, 10, 60),
      lift('dumbbell-step-up', 2, 10, 60),
      lift('kettlebell-deadlift', 3, 10, 75),
      lift('hip-hike', 2, 12, 45),
      lift('bodyweight-calf-raise', 2, 15, 45),
      lift('bird-dog', 2, 10, 45),
    ],
  },
  'move-well-back-and-posture': {
    name: 'Move well: back and posture',
    items: [
      steady('rowing-machine', 6),
      lift('wall-slide', 2, 10, 30),
      lift('suspension-row', 3, 10, 60),
      lift('incline-push-up', 3, 8, 60),
      lift('band-pull-apart', 2, 15, 45),
      lift('pallof-press', 2, 10, 45),
      timed('suitcase-carry', 2, 40, 60),
    ],
  },
  'strong-all-over-a': {
    name: 'Strong all over A',
    items: [
      lift('goblet-squat', 3, 10, 90),
      lift('assisted-pull-up', 3, 6, 120),
      lift('dumbbell-romanian-deadlift', 3, 10, 90),
      lift('incline-push-up', 3, 10, 60),
      timed('side-plank', 2, 25, 45),
    ],
  },
  'strong-all-over-b': {
    name: 'Strong all over B',
    items: [
      lift('trap-bar-deadlift', 3, 6, 150),
      lift('seated-dumbbell-shoulder-press', 3, 10, 90),
      lift('reverse-lunge', 3, 10, 75),
      lift('single-arm-dumbbell-row', 3, 10, 60),
      timed('farmers-carry', 3, 30, 60),
    ],
  },
  'pull-up-practice-hang-and-lower': {
    name: 'Pull-up practice: hang and lower',
    items: [
      lift('scapular-pull-up', 3, 8, 60),
      lift('negative-pull-up', 4, 3, 120),
      lift('inverted-row', 3, 8, 90),
      lift('goblet-squat', 3, 10, 90),
      timed('hollow-body-hold', 3, 20, 45),
      timed('dead-hang', 2, 25, 60),
    ],
  },
  'pull-up-practice-volume': {
    name: 'Pull-up practice: volume',
    items: [
      lift('assisted-pull-up', 4, 6, 120),
      lift('dumbbell-bench-press', 3, 10, 90),
      lift('seated-cable-row', 3, 10, 75),
      lift('romanian-deadlift', 3, 8, 120),
      lift('hammer-curl', 2, 12, 60),
      lift('hanging-knee-raise', 3, 8, 60),
    ],
  },
  'athletic-power': {
    name: 'Athletic power',
    items: [
      steady('skipping-rope', 3),
      lift('box-jump', 4, 4, 90),
      lift('medicine-ball-chest-pass', 3, 6, 60),
      lift('front-squat', 4, 5, 150),
      lift('push-press', 3, 5, 120),
      lift('nordic-curl', 2, 4, 120),
    ],
  },
  'athletic-strength': {
    name: 'Athletic strength',
    items: [
      lift('skater-jump', 3, 8, 60),
      lift('trap-bar-deadlift', 4, 5, 180),
      lift('incline-dumbbell-press', 3, 8, 120),
      lift('pull-up', 3, 6, 120),
      lift('lateral-lunge', 2, 8, 75),
      timed('copenhagen-plank', 2, 20, 60),
    ],
  },
  'kettlebell-essentials': {
    name: 'Kettlebell essentials',
    items: [
      lift('kettlebell-halo', 2, 8, 30),
      lift('turkish-get-up', 3, 2, 90),
      lift('kettlebell-swing', 5, 12, 60),
      lift('single-arm-kettlebell-press', 3, 6, 75),
      lift('kettlebell-gorilla-row', 3, 10, 75),
      timed('suitcase-carry', 2, 40, 60),
    ],
  },
  'bodyweight-anywhere': {
    name: 'Bodyweight anywhere',
    items: [
      timed('jumping-jack', 2, 45, 20),
      lift('split-squat', 3, 10, 60),
      lift('push-up', 3, 8, 60),
      lift('single-leg-hip-thrust', 3, 10, 45),
      lift('prone-t-raise', 3, 12, 45),
      timed('bear-crawl', 3, 30, 45),
    ],
  },
} satisfies BuiltInSessions;
