import { programSuits } from '@spotset/core/programs';
import { builtInPrograms, programIdOf } from '../../src/programs/content/programs.js';
import { EnrolmentEntity } from '../../src/programs/enrolment.entity.js';
import type { Demo } from './demo.js';

export async function loadPrograms({ tx, clock, dice, people }: Demo): Promise<void> {
  const startedAt = clock.today();
  const chosen = people.crowd
    .filter((_, index) => index % 4 === 0)
    .map((member) => ({
      userId: member.id,
      programId: dice.pick(builtInPrograms.filter((program) => programSuits(program, member))).id,
      startedAt,
    }));
  await tx.insert(EnrolmentEntity, [
    {
      userId: people.member.id,
      programId: programIdOf('glute-builder'),
      startedAt,
      assignedBy: people.coach.id,
    },
    ...chosen,
  ]);
}
