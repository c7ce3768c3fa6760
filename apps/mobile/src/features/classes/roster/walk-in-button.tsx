import { fullName } from '@spotset/core/accounts';
import { placesLeft, walkInRefusal, type ClassSession } from '@spotset/core/classes';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { joined } from '../../../i18n';
import { Button, PickerSheet, toast, useAction, type Option } from '../../../ui';
import { searchMembers } from '../../members/membership-calls';
import { rosterCalls } from '../calls';
import { useT } from '../locales';
import { thenRefresh } from '../queries';

export function WalkInButton({ session }: { session: ClassSession }): ReactElement {
  const t = useT();
  const { clubTimeZone } = useUser();
  const [picking, setPicking] = useState(false);
  const full = placesLeft(session) === 0;

  const search = async (text: string): Promise<Option[]> => {
    const members = await searchMembers(text, 'claimed');
    return members.flatMap(({ userId, memberNo, validUntil, ...names }) => {
      const lapsed =
        walkInRefusal(session, validUntil, clubTimeZone) === 'booking_needs_membership';
      const detail = joined(memberNo, lapsed && t('bar.refused.booking_needs_membership'));
      return userId ? { value: userId, label: fullName(names), detail } : [];
    });
  };
  const adding = useAction(async ({ value, label }: Option) => {
    await thenRefresh(rosterCalls.addWalkIn(session.id, value));
    setPicking(false);
    toast(t('roster.added', { name: label }));
  });

  return (
    <>
      <Button
        icon={full ? undefined : 'person-add-outline'}
        label={full ? t('roster.noRoom') : t('roster.walkIn')}
        disabled={full}
        busy={adding.busy}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t('roster.walkIn')}
          search={search}
          onPick={(member) => void adding.run(member)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
