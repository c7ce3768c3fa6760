import { dateInZone, DAY, daysBetween } from '@spotset/core';
import { openingState } from '@spotset/core/club';
import { useNow } from '../../data';
import { useFormat } from '../../i18n';
import { useClub } from './club-calls';
import { useT } from './locales';

interface Opening {
  open: boolean;
  /** "Open until 22:00", "Opens Monday 06:30". */
  text: string;
  /** Says why, on a day of closure. */
  closureText?: string;
}

/** Whether the club is open now, in words. Null while its hours are not known. */
export function useOpening(): Opening | null {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const club = useClub().data;
  const state = club && openingState(club, now);
  if (!club || !state || state.status === 'unknown') return null;

  const openText = (until: Date | null): string => {
    if (!until) return t('state.openAlways');
    const when = { day: format.date(until, 'weekday'), time: format.clubTime(until) };
    return until.getTime() - now.getTime() < DAY
      ? t('state.openUntil', when)
      : t('state.openUntilDay', when);
  };
  const closedText = (opensAt: Date): string => {
    const time = format.clubTime(opensAt);
    const days = daysBetween(dateInZone(now, club.timeZone), dateInZone(opensAt, club.timeZone));
    if (days === 0) return t('state.opensToday', { time });
    return days < 7
      ? t('state.opensWeekday', { day: format.date(opensAt, 'weekday'), time })
      : t('state.opensDate', { day: format.date(opensAt, 'dayMonth'), time });
  };

  if (state.status === 'open') return { open: true, text: openText(state.until) };
  return {
    open: false,
    text: closedText(state.opensAt),
    closureText: state.closure && t('state.closedFor', { reason: state.closure.reason }),
  };
}
