import { comingClosures, type ClubInfo } from '@spotset/core/club';
import type { ReactElement, ReactNode } from 'react';
import { useToday, useUser } from '../../data';
import { useFormat } from '../../i18n';
import { openLink } from '../../shell';
import { Banner, Button, Empty, QueryState, Row, Screen, Section } from '../../ui';
import { useClub } from './club-calls';
import { ContactRows } from './contact-rows';
import { useT } from './locales';
import { useOpening } from './use-opening';
import { WeekHours } from './week-hours';

function ClubFacts({ club }: { club: ClubInfo }): ReactNode {
  const t = useT();
  const format = useFormat();
  const opening = useOpening();
  const closures = comingClosures(club.closures, useToday());

  if (!opening && closures.length === 0 && !(club.address || club.phone || club.email)) {
    return <Empty icon="time-outline" title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      {opening && (
        <Banner
          tone={opening.open ? 'good' : 'wait'}
          title={opening.text}
          message={opening.closureText}
        />
      )}
      {opening && (
        <Section title={t('hours.title')}>
          <WeekHours hours={club.hours} />
        </Section>
      )}
      {closures.length > 0 && (
        <Section title={t('closures')} gap="none">
          {closures.map(({ id, date, lastDate, reason }) => (
            <Row
              key={id}
              icon="lock-closed-outline"
              title={reason}
              subtitle={[...new Set([date, lastDate])].map((day) => format.day(day)).join(' – ')}
            />
          ))}
        </Section>
      )}
      <ContactRows title={t('reach')} details={club} />
    </>
  );
}

export function ClubInfoScreen(): ReactElement {
  const t = useT();
  const query = useClub();
  const write = useUser().role === 'member' && (
    <Button icon="create-outline" label={t('write')} onPress={() => openLink('/contact/new')} />
  );
  return (
    <Screen title={query.data?.name || t('title')} onRefresh={query.refetch} footer={write}>
      <QueryState query={query} skeleton="cards">
        {(club) => <ClubFacts club={club} />}
      </QueryState>
    </Screen>
  );
}
