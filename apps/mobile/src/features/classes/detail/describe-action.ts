import type {
  Booking,
  BookingAction,
  ClassSession,
  UnavailableReason,
} from '@spotset/core/classes';
import { errorCodeText, joined, type Format } from '../../../i18n';
import type { ButtonProps } from '../../../ui';
import { t } from '../locales';
import { deadlineText, namesOf, opensText } from '../parts/session-words';

type Description = Pick<ButtonProps, 'label' | 'kind' | 'icon' | 'disabled'> & { note?: string };

function describeRefusal(reason: UnavailableReason): Description {
  switch (reason) {
    case 'cancel_cutoff':
    case 'attendance_recorded':
      return { label: t('giveUp.place.action'), note: errorCodeText(reason) };
    case 'booking_not_needed':
      return { label: t('session.noBooking'), note: t('bar.justCome') };
    case 'full':
      return { label: t('session.full') };
    case 'session_cancelled':
    case 'session_over':
    case 'session_started':
      return { label: t(`bar.refused.${reason}`) };
    case 'booking_needs_membership':
    case 'booking_cap_reached':
    case 'overlap':
      return { label: t(`bar.refused.${reason}`), note: errorCodeText(reason) };
  }
}

/** The words on the class's button, and the line above it. */
export function describeAction(
  action: BookingAction<Booking>,
  session: ClassSession,
  now: Date,
  format: Format,
): Description {
  switch (action.kind) {
    case 'book':
      return { label: t('bar.book'), note: deadlineText(session, now, format) };
    case 'switch':
      return {
        label: t('bar.switch'),
        note: t('bar.overlaps', { others: namesOf(action.from, format) }),
      };
    case 'join_waitlist': {
      const ahead = action.ahead > 0 && t('bar.ahead', { count: action.ahead });
      return { label: joined(t('bar.join'), ahead), note: t('errors.full') };
    }
    case 'opens':
      return {
        label: opensText(action.opensAt, now, format),
        note: t('bar.opens', { when: format.relative(action.opensAt, now) }),
        icon: 'time-outline',
        disabled: true,
      };
    case 'cancel':
      return {
        label: t('giveUp.place.action'),
        note: deadlineText(session, now, format),
        kind: 'danger',
      };
    case 'leave_waitlist':
      return { label: t('giveUp.queue.action'), kind: 'danger' };
    case 'unavailable':
      return { ...describeRefusal(action.reason), disabled: true };
  }
}
