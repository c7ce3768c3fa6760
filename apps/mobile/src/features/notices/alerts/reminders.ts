import type { Booking } from '@spotset/core/classes';
import { reminderTime } from '@spotset/core/notices';
import { clock, currentUser, queryClient, takeTurns } from '../../../data';
import { systemAlerts, type SystemAlert } from '../../../device/alerts';
import { currentFormat, joined } from '../../../i18n';
import { upcomingBookingsQuery } from '../../classes/queries';
import { t } from '../locales';
import { wishesOf } from '../settings/notice-settings';
import { channelOf } from './raise-alerts';

const PREFIX = 'reminder ';
/** iOS keeps 64 scheduled notifications for an app. */
const MAX_SCHEDULED = 40;

const inTurn = takeTurns();

function reminderOf({ id, session }: Booking, confirmedAt: Date): SystemAlert {
  const format = currentFormat();
  const where = joined(format.dateTime(session.startAt), session.room);
  return {
    id: `${PREFIX}${id} ${session.startAt}`,
    title: t('reminder.title', { name: session.className }),
    body: `${where}\n${t('reminder.confirmed', { when: format.dateTime(confirmedAt) })}`,
    channel: channelOf('reminder'),
    link: `/sessions/${session.id}`,
  };
}

/** Makes the phone's scheduled reminders agree with the bookings that it knows. */
export function syncReminders(): Promise<void> {
  return inTurn(async () => {
    const user = currentUser();
    const known = queryClient.getQueryState(upcomingBookingsQuery.queryKey);
    if (!user || !known?.data) return;

    const wanted = known.data
      .flatMap((booking) => {
        const at = reminderTime(booking, wishesOf(user), user.clubTimeZone);
        return at ? [{ at, alert: reminderOf(booking, new Date(known.dataUpdatedAt)) }] : [];
      })
      .slice(0, MAX_SCHEDULED);

    for (const id of await systemAlerts.scheduledIds()) {
      const isWanted = wanted.some(({ alert }) => alert.id === id);
      if (id.startsWith(PREFIX) && !isWanted) await systemAlerts.cancel(id);
    }
    // One whose time has passed is left alone: an inexact alarm may still be on its way.
    for (const { at, alert } of wanted) {
      if (at > clock.now()) await systemAlerts.schedule(alert, at);
    }
  });
}

/** In turn, so that a reminder that is just being scheduled goes too. */
export function cancelEveryAlert(): Promise<void> {
  return inTurn(() => systemAlerts.cancelAll());
}
