import { fullName, type Membership } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { PickerSheet, Row, useAction } from '../../../ui';
import { useT } from '../locales';
import { changeMembership } from '../membership-calls';
import { useCoaches } from '../staff-calls';

const NOBODY = '';

export function CoachRow({ membership }: { membership: Membership }): ReactElement {
  const t = useT();
  const coaches = useCoaches();
  const [picking, setPicking] = useState(false);
  const assign = useAction(async (coachId: string) => {
    await changeMembership(membership.id, { coachId: coachId === NOBODY ? null : coachId });
    setPicking(false);
  });

  return (
    <>
      <Row
        icon="fitness-outline"
        title={t('role.coach')}
        subtitle={membership.coachName ?? t('member.noCoach')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t('member.assignCoach')}
          query={coaches}
          options={[
            { value: NOBODY, label: t('member.noCoach') },
            ...(coaches.data ?? []).map((coach) => ({ value: coach.id, label: fullName(coach) })),
          ]}
          picked={[membership.coachId ?? NOBODY]}
          onPick={({ value }) => void assign.run(value)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
