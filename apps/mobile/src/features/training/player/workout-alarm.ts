import { SECOND } from '@spotset/core';
import { endRest } from '@spotset/core/training';
import { useEffect, useEffectEvent } from 'react';
import { clock, report, takeTurns, useInFront } from '../../../data';
import { systemAlerts, useAlertPermission } from '../../../device/alerts';
import { playChime, prepareChime } from '../../../device/chime';
import { haptics } from '../../../device/haptics';
import { toast } from '../../../ui';
import { t } from '../locales';
import { changeWorkout, runningWorkout } from '../running-workout';
import { usePreferences } from '../use-preferences';

const ALERT_ID = 'workout-countdown';
const inTurn = takeTurns();

function scheduleAlert(title: string, at: Date): void {
  const channel = { id: 'rest', name: t('rest.channel') };
  const alert = { id: ALERT_ID, title, body: t('rest.alertBody'), channel, link: '/workout' };
  inTurn(() => systemAlerts.schedule(alert, at)).catch(report);
}

function cancelAlert(): void {
  inTurn(() => systemAlerts.cancel(ALERT_ID)).catch(report);
}

/**
 * Announces the end of a rest or a timed set on whichever screen she is. The system's notification
 * is scheduled at once, since a locked phone runs no timers, and is withdrawn if the app is in front.
 */
export function WorkoutAlarm(): null {
  const workout = runningWorkout.useValue();
  const { restSound } = usePreferences();
  const inFront = useInFront();
  const mayAlert = useAlertPermission() === 'granted';
  const endsAt = (workout?.hold ?? workout?.rest)?.endsAt;
  const title = workout?.hold ? t('hold.over') : t('rest.over');

  useEffect(prepareChime, []);

  const ring = useEffectEvent(() => {
    haptics.warning();
    if (restSound) playChime().catch(report);
    toast(title);
  });

  useEffect(() => {
    if (endsAt === undefined || !mayAlert) return undefined;
    scheduleAlert(title, new Date(endsAt));
    const shortlyBefore = endsAt - clock.now().getTime() - SECOND;
    const timer = inFront ? setTimeout(cancelAlert, shortlyBefore) : undefined;
    return () => {
      clearTimeout(timer);
      cancelAlert();
    };
  }, [endsAt, title, inFront, mayAlert]);

  useEffect(() => {
    if (endsAt === undefined || !inFront) return undefined;
    const left = endsAt - clock.now().getTime();
    const timer = setTimeout(() => {
      if (left > 0) ring();
      changeWorkout(endRest);
    }, left);
    return () => clearTimeout(timer);
  }, [endsAt, inFront]);

  return null;
}
