import { exerciseIdOf } from '../../src/library/content/index.js';
import { ExerciseEntity } from '../../src/library/exercise.entity.js';
import { MachineEntity } from '../../src/library/machine.entity.js';
import type { Demo } from './demo.js';
import { demoMachines } from './library-machines.js';
import { demoClip } from './media.js';

const filmedExercises = [
  ['bodyweight-squat', 'squat'],
  ['jumping-jack', 'jump'],
  ['rowing-machine', 'row'],
] as const;

export async function loadLibrary(demo: Demo): Promise<void> {
  const { tx } = demo;
  for (const { name, howTo, why, exercises, clips } of demoMachines) {
    const videoUrls = await Promise.all(clips.map((clip) => demoClip(demo, clip)));
    const machine = await tx.save(
      tx.create(MachineEntity, { name, howTo: howTo.join('\n'), why, videoUrls }),
    );
    await tx.update(ExerciseEntity, exercises.map(exerciseIdOf), { machineId: machine.id });
  }
  for (const [key, clip] of filmedExercises) {
    await tx.update(ExerciseEntity, exerciseIdOf(key), { mediaUrl: await demoClip(demo, clip) });
  }
}
