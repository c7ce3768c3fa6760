import { classFieldErrors, type SessionSetup } from '@spotset/core/classes';
import { Not, type EntityManager } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { Refusal } from '../platform/errors/refusal.js';
import { ClassTypeEntity } from './class-type.entity.js';

type Coach = Pick<SessionSetup, 'coachId' | 'coachName'>;

/** A session is led by a staff account or by a named guest, so naming either drops the other. */
export async function checkedCoach(
  tx: EntityManager,
  { coachId, coachName }: Partial<Coach>,
): Promise<Partial<Coach>> {
  if (coachId === undefined && coachName === undefined) return {};
  if (!coachId) return { coachId: null, coachName: coachName ?? '' };
  if (!(await tx.existsBy(UserEntity, { id: coachId, role: Not('member') }))) {
    throw Refusal.onField('coachId', classFieldErrors.not_staff);
  }
  return { coachId, coachName: '' };
}

/** Also keeps the class type from being retired until the transaction ends. */
export async function checkedSetup<Setup extends SessionSetup>(
  tx: EntityManager,
  setup: Setup,
): Promise<Setup> {
  const classType = await tx.findOne(ClassTypeEntity, {
    where: { id: setup.classTypeId, retired: false },
    lock: { mode: 'pessimistic_read' },
  });
  if (!classType) throw Refusal.onField('classTypeId', classFieldErrors.unknown_class_type);
  return { ...setup, ...(await checkedCoach(tx, setup)) };
}
