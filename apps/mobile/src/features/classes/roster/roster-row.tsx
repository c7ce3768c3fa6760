import { fullName } from '@spotset/core/accounts';
import {
  markRefusal,
  RECENT_NO_SHOW_DAYS,
  type AttendanceMark,
  type ClassSession,
  type RosterEntry,
} from '@spotset/core/classes';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { errorCodeText } from '../../../i18n';
import { Avatar, confirm, IconButton, Row, Rows, Sheet, Text, toast, useAction } from '../../../ui';
import { bookingCalls, rosterCalls } from '../calls';
import { useT } from '../locales';
import { bookingBadge } from '../parts/session-words';
import { thenRefresh } from '../queries';

const marks = [
  { mark: 'attended', icon: 'checkmark' },
  { mark: 'no_show', icon: 'close' },
  { mark: 'booked', icon: 'arrow-undo-outline' },
] as const;

interface RosterRowProps {
  entry: RosterEntry;
  session: ClassSession;
  now: Date;
}

/** One tap on the tick marks her attended. The row opens all the rest. */
export function RosterRow({ entry, session, now }: RosterRowProps): ReactElement {
  const t = useT();
  const timeZone = useUser().clubTimeZone;
  const [open, setOpen] = useState(false);
  const name = fullName(entry);
  const { status } = entry;
  const attended = status === 'attended';
  const toggle = attended ? 'booked' : 'attended';
  const refusalOf = (mark: AttendanceMark): string | null =>
    markRefusal({ status, session }, mark, { now, timeZone });

  const marking = useAction((mark: AttendanceMark) => {
    setOpen(false);
    return thenRefresh(rosterCalls.mark(entry.id, mark));
  });
  const removal = useAction(async () => {
    const confirmed = await confirm({
      title: t('roster.removeTitle', { name }),
      message: t(status === 'waitlisted' ? 'roster.removeQueued' : 'roster.removeBooked'),
      confirmLabel: t('roster.remove'),
      danger: true,
    });
    if (!confirmed) return;
    await thenRefresh(bookingCalls.cancel(entry.id));
    toast(t('roster.removed', { name }));
  });

  return (
    <>
      <Row
        title={name}
        subtitle={entry.memberNo}
        leading={<Avatar name={name} />}
        badge={status === 'booked' ? null : bookingBadge(entry)}
        onPress={() => setOpen(true)}
        actions={
          refusalOf(toggle) === null && (
            <IconButton
              icon="checkmark"
              kind={attended ? 'good' : 'secondary'}
              label={`${t(`roster.mark.${toggle}`)}: ${name}`}
              disabled={marking.busy}
              onPress={() => marking.run(toggle)}
            />
          )
        }
      >
        {entry.recentNoShows > 0 && (
          <Text variant="captionStrong" color="wait">
            {t('roster.noShows', { count: entry.recentNoShows, days: RECENT_NO_SHOW_DAYS })}
          </Text>
        )}
      </Row>
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Rows>
            {marks.map(({ mark, icon }) => {
              const refusal = refusalOf(mark);
              if (mark === status || refusal === 'booking_has_no_place') return null;
              return (
                <Row
                  key={mark}
                  icon={icon}
                  trailing={false}
                  title={t(`roster.mark.${mark}`)}
                  subtitle={refusal && errorCodeText(refusal)}
                  dimmed={refusal !== null}
                  onPress={refusal ? undefined : () => marking.run(mark)}
                />
              );
            })}
            <Row
              danger
              trailing={false}
              icon="person-remove-outline"
              title={t('roster.remove')}
              onPress={removal.run}
            />
          </Rows>
        </Sheet>
      )}
    </>
  );
}
