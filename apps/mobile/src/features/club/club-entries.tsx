import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { Badge, LinkCard, Row, Text } from '../../ui';
import { useClub } from './club-calls';
import { useT } from './locales';
import { useOpening } from './use-opening';

/** In the member's Club tab. */
export function ClubInfoCard(): ReactElement {
  const t = useT();
  const opening = useOpening();
  return (
    <LinkCard icon="time-outline" title={t('entry')} onPress={() => navigate('ClubInfo')}>
      {opening && <Badge tone={opening.open ? 'good' : 'wait'} label={opening.text} />}
      {!!opening?.closureText && <Text color="muted">{opening.closureText}</Text>}
    </LinkCard>
  );
}

export function ManageClubRows(): ReactElement {
  const t = useT();
  const club = useClub().data;
  const missing = { label: t('edit.missing'), tone: 'wait' } as const;
  return (
    <>
      <Row
        icon="business-outline"
        title={t('title')}
        badge={club?.name === '' ? missing : null}
        onPress={() => navigate('ClubDetailsForm')}
      />
      <Row
        icon="time-outline"
        title={t('hours.title')}
        badge={club?.hours.length === 0 ? missing : null}
        onPress={() => navigate('ClubHoursForm')}
      />
    </>
  );
}

/** Keeps the club's information on the phone before its screen is first opened. */
export function ClubKeeper(): null {
  useClub();
  return null;
}
