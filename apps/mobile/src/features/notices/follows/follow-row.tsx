import { dateInZone, timeInZone, weekdayOf } from '@spotset/core';
import type { TimetableSession } from '@spotset/core/classes';
import type { Follow } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Row, Sheet, SwitchField, Text, useAction } from '../../../ui';
import { useT } from '../locales';
import { PermissionBanner } from '../settings/permission-banner';
import { followsQuery, followText, setFollowing } from './follows';

function choicesFor(session: TimetableSession, timeZone: string): Follow[] {
  const { className, classTypeId, seriesId } = session;
  const usualStart = session.movedFrom ?? session.startAt;
  const weekly = {
    weekday: weekdayOf(dateInZone(usualStart, timeZone)),
    time: timeInZone(usualStart, timeZone),
  };
  const every = { id: classTypeId, className, weekly: null };
  return seriesId ? [{ id: seriesId, className, weekly }, every] : [every];
}

function FollowSwitch({ follow, on }: { follow: Follow; on: boolean }): ReactElement {
  const format = useFormat();
  const change = useAction((following: boolean) => setFollowing(follow, following));
  return <SwitchField label={followText(follow, format)} value={on} onChange={change.run} />;
}

/** On a class's screen: hear when booking opens for this weekly slot, or for every session. */
export function FollowRow({ session }: { session: TimetableSession }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const choices = choicesFor(session, useUser().clubTimeZone);
  const follows = useQuery(followsQuery).data ?? [];
  if (!session.bookingRequired) return null;

  const followed = ({ id }: Follow): Follow | undefined => follows.find((each) => each.id === id);
  const widest = choices.flatMap((choice) => followed(choice) ?? []).at(-1);
  return (
    <>
      <Row
        icon={widest ? 'notifications' : 'notifications-outline'}
        title={widest ? t('follow.following') : t('follow.action')}
        subtitle={widest ? followText(widest, format) : t('follow.hint')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('follow.title', { name: session.className })}
          onClose={() => setChoosing(false)}
        >
          <Text color="secondary">{t('follow.explain')}</Text>
          {choices.map((choice) => (
            <FollowSwitch
              key={choice.id}
              follow={followed(choice) ?? choice}
              on={!!followed(choice)}
            />
          ))}
          {widest && <PermissionBanner />}
        </Sheet>
      )}
    </>
  );
}
