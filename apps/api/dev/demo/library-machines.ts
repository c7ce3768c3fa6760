import type { ExerciseKey } from '../../src/library/content/index.js';
import type { DemoClip } from './media.js';

interface DemoMachine {
  name: string;
  howTo: string[];
  why: string;
  exercises: ExerciseKey[];
  clips: DemoClip[];
}

export const demoMachines: DemoMachine[] = [
  {
    name: 'Leg press',
    howTo: [
      'Load both sides of the sled evenly.',
      'Sit right back, with your feet shoulder-width in the middle of the plate.',
      'Push the sled up and turn both safety handles outwards.',
      'After your last rep, turn the handles in before you relax.',
    ],
    why: 'It trains the thighs and glutes with heavy weight while your back is supported, so it suits first visits as well as hard leg days.',
    exercises: ['leg-press', 'single-leg-press', 'leg-press-calf-raise'],
    clips: ['squat'],
  },
  {
    name: 'Hack squat',
    howTo: [
      'Try a few reps with the empty carriage first: it is heavy by itself.',
      'Get your shoulders under the pads and your back flat.',
      'Stand up and swing the locks open.',
      'Close the locks before you step out.',
    ],
    why: 'The guided path lets you squat deep and load the front of your thighs without having to balance a bar.',
    exercises: ['hack-squat'],
    clips: ['squat'],
  },
  {
    name: 'Leg extension',
    howTo: [
      'Slide the backrest until your knees are beside the marked pivot.',
      'Set the roller on your lower shins.',
      'Push the pin all the way into the stack.',
    ],
    why: 'It works the quadriceps alone, which makes it a good finisher after squats or presses.',
    exercises: ['leg-extension'],
    clips: [],
  },
  {
    name: 'Seated leg curl',
    howTo: [
      'Set the backrest so that your knees just clear the seat.',
      'Lay your ankles on top of the roller.',
      'Lower the thigh pad until it clicks snugly.',
    ],
    why: 'It trains the hamstrings while they are stretched, which squats and presses do not.',
    exercises: ['seated-leg-curl'],
    clips: [],
  },
  {
    name: 'Lying leg curl',
    howTo: [
      'Move the roller to your leg length before you lie down.',
      'Keep your kneecaps just off the end of the bench.',
      'Hold the handles to keep your hips down.',
    ],
    why: 'Strong hamstrings balance the front of the thigh and help with running and jumping.',
    exercises: ['lying-leg-curl'],
    clips: [],
  },
  {
    name: 'Hip thrust machine',
    howTo: [
      'Load the plates, sit in and clip the belt across your hips.',
      'Pull the belt tight and set your feet flat.',
      'Lift, then push the lever forwards to free the arm.',
      'Pull the lever back to finish.',
    ],
    why: 'All the glute work of a barbell hip thrust, with a set-up that takes seconds.',
    exercises: ['machine-hip-thrust'],
    clips: [],
  },
  {
    name: 'Inner and outer thigh',
    howTo: [
      'Turn the pads outwards for the inner thigh, or inwards for the outer hip.',
      'Lift the side lever to choose your starting width.',
      'Rest your feet on the pegs that leave your knees square.',
    ],
    why: 'It strengthens the muscles that steady your hips and knees in every sideways step.',
    exercises: ['hip-abduction-machine', 'hip-adduction-machine'],
    clips: [],
  },
  {
    name: 'Standing calf raise',
    howTo: [
      'Set the shoulder pads so that you must bend your knees to get in.',
      'Put the balls of your feet on the step and straighten up.',
      'Bend your knees to set the weight down.',
    ],
    why: 'The step allows a full stretch under load, which the calves rarely get on flat ground.',
    exercises: ['standing-calf-raise'],
    clips: ['jump'],
  },
  {
    name: 'Chest press',
    howTo: [
      'Raise or lower the seat until the handles are at mid-chest.',
      'Press the foot bar to bring the handles to you.',
      'Use the foot bar again to put the weight down.',
    ],
    why: 'A safe way to train the chest, shoulders and triceps hard without a spotter.',
    exercises: ['machine-chest-press'],
    clips: [],
  },
  {
    name: 'Pec deck',
    howTo: [
      'Pull the pins on top to set both arms to the same hole.',
      'For the chest, sit with your back to the pad.',
      'For the rear shoulders, put the arms fully back and face the pad.',
    ],
    why: 'One seat trains both the chest and the back of the shoulders, with even tension all the way.',
    exercises: ['pec-deck-fly', 'reverse-pec-deck'],
    clips: [],
  },
  {
    name: 'Shoulder press',
    howTo: [
      'Set the seat so that the handles are level with your chin.',
      'Use the inner grips if your shoulders are sensitive.',
      'Keep your lower back against the pad.',
    ],
    why: 'It builds strength for lifting things overhead, with your trunk supported.',
    exercises: ['machine-shoulder-press'],
    clips: [],
  },
  {
    name: 'Lat pulldown',
    howTo: [
      'Clip on the bar or handle that you want, and check that the clip has closed.',
      'Set the knee pad tight.',
      'Take the bar standing, then sit down with it.',
      'Stand up to hand it back.',
    ],
    why: 'It trains the same muscles as a pull-up, at any weight that you choose.',
    exercises: ['lat-pulldown', 'close-grip-lat-pulldown', 'underhand-lat-pulldown'],
    clips: ['pull'],
  },
  {
    name: 'Low row',
    howTo: [
      'Choose a handle and a weight.',
      'Put your feet on the plates, and bend your knees to reach the handle.',
      'Push back with your legs before the first pull.',
    ],
    why: 'Rowing strengthens the middle of the back and balances all your pressing.',
    exercises: ['seated-cable-row', 'wide-grip-cable-row'],
    clips: ['row'],
  },
  {
    name: 'Assisted pull-up and dip',
    howTo: [
      'Start with about two thirds of your body weight on the stack: here, more is easier.',
      'Climb the steps and hold the grips before you kneel.',
      'Let the pad rise fully before you step off.',
    ],
    why: 'It lets you practise real pull-ups and dips long before you can do them alone.',
    exercises: ['assisted-pull-up', 'assisted-dip'],
    clips: ['pull'],
  },
  {
    name: 'Cable station',
    howTo: [
      'Hold the pulley, pull its pin and slide it to the height that you need.',
      'Make sure that the pin has clicked in.',
      'Clip on an attachment, and hang it back afterwards.',
    ],
    why: 'Cables pull from any direction and never go slack, so one station trains almost every muscle.',
    exercises: [
      'cable-crossover',
      'triceps-pushdown',
      'rope-pushdown',
      'cable-curl',
      'face-pull',
      'cable-lateral-raise',
      'cable-woodchop',
      'pallof-press',
    ],
    clips: ['pull', 'stretch'],
  },
  {
    name: 'Smith machine',
    howTo: [
      'Set both safety stops just below your lowest position.',
      'Load each end equally.',
      'Roll your wrists to unhook the bar, and roll them back to hook it on any peg.',
    ],
    why: 'The bar runs on rails and can be racked at any height, which is reassuring when you train alone.',
    exercises: [
      'smith-machine-squat',
      'smith-machine-bench-press',
      'smith-machine-shoulder-press',
      'smith-machine-calf-raise',
    ],
    clips: ['squat'],
  },
  {
    name: 'Power rack',
    howTo: [
      'Put the hooks at armpit height.',
      'Set the safety arms just under the bottom of your lift.',
      'The bar weighs 20 kg. Always use collars.',
      'Walk forwards until the bar meets the uprights before you lower it.',
    ],
    why: 'The safest place for free barbell lifts: if a rep fails, the arms catch the bar.',
    exercises: ['back-squat', 'front-squat', 'overhead-press', 'rack-pull'],
    clips: ['squat'],
  },
  {
    name: 'Rower',
    howTo: [
      'Set the damper between 3 and 5.',
      'Adjust the footplates so that the straps cross the balls of your feet.',
      'Start pulling and the display wakes by itself.',
    ],
    why: 'It works the legs, back and heart together, with no impact on your joints.',
    exercises: ['rowing-machine'],
    clips: ['row'],
  },
  {
    name: 'Treadmill',
    howTo: [
      'Stand on the side rails and clip the red key to your clothes.',
      'Press Start, and step on while the belt is slow.',
      'Change the speed on the right and the slope on the left.',
    ],
    why: 'Walk or run at an exact pace and slope, whatever the weather.',
    exercises: ['treadmill-run', 'incline-treadmill-walk'],
    clips: ['run'],
  },
  {
    name: 'Upright bike',
    howTo: [
      'Stand beside it and set the saddle at hip height.',
      'Tighten the pedal straps.',
      'Pedal to wake the display, then choose a level.',
    ],
    why: 'An easy warm-up and gentle cardio that takes the weight off your knees and ankles.',
    exercises: ['stationary-bike'],
    clips: ['cycle'],
  },
];
