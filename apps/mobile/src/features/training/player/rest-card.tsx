import { SECOND } from '@spotset/core';
import {
  adjustRest,
  endRest,
  REST_STEP_SEC,
  restLeftSec,
  type Countdown,
} from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { z } from 'zod';
import { defineStored, useNow } from '../../../data';
import { explainThenAsk, useAlertPermission } from '../../../device/alerts';
import { useFormat } from '../../../i18n';
import {
  Button,
  Card,
  colors,
  confirm,
  hasLargeText,
  Inline,
  sizes,
  space,
  Stack,
  Text,
  tones,
} from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { TICK_MS } from './tick';

const SIDE = 2 * sizes.button;
const STROKE = space.sm;
const RADIUS = (SIDE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const circle = { cx: SIDE / 2, cy: SIDE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

function RestRing({ rest }: { rest: Countdown }): ReactElement {
  const t = useT();
  const now = useNow(TICK_MS);
  const time = useFormat().stopwatch(restLeftSec(rest, now));
  const shareLeft = (rest.endsAt - now.getTime()) / (rest.totalSec * SECOND);
  return (
    <View accessible role="timer" aria-label={t('rest.left', { time })} style={styles.ring}>
      <View style={styles.fromTop}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...circle} stroke={tones.accent.tint} />
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[AROUND, AROUND]}
            strokeDashoffset={AROUND * (1 - Math.min(1, Math.max(0, shareLeft)))}
          />
        </Svg>
      </View>
      <Text variant="titleCompact" tabular maxFontSizeMultiplier={1}>
        {time}
      </Text>
    </View>
  );
}

const alertsDeclined = defineStored('training.alertsDeclined', z.boolean(), false);

/** Offered in passing, so that no dialog ever stands between her and her next set. */
function AlertOffer(): ReactNode {
  const t = useT();
  const declined = alertsDeclined.useValue();
  async function explain(): Promise<boolean> {
    const agreed = await confirm({
      title: t('rest.askTitle'),
      message: t('rest.askMessage'),
      confirmLabel: t('rest.askAllow'),
    });
    alertsDeclined.set(!agreed);
    return agreed;
  }
  if (useAlertPermission() !== 'unasked' || declined) return null;
  return (
    <View style={styles.offer}>
      <Button
        kind="link"
        icon="notifications-outline"
        label={t('rest.offer')}
        onPress={() => explainThenAsk(explain)}
      />
    </View>
  );
}

export function RestCard({ rest }: { rest: Countdown }): ReactElement {
  const t = useT();
  const step = { seconds: REST_STEP_SEC };
  const adjust = (seconds: number): void =>
    changeWorkout((workout, now) => adjustRest(workout, seconds, now));
  return (
    <Card padding="md">
      <Inline gap="md" align={hasLargeText() ? 'start' : 'center'}>
        <RestRing rest={rest} />
        <Stack gap="sm" grow>
          <Inline wrap>
            {[-REST_STEP_SEC, REST_STEP_SEC].map((seconds) => (
              <View key={seconds} style={styles.adjust}>
                <Button
                  small
                  kind="secondary"
                  label={t(seconds < 0 ? 'rest.shorter' : 'rest.longer', step)}
                  onPress={() => adjust(seconds)}
                />
              </View>
            ))}
          </Inline>
          <Button
            small
            kind="secondary"
            label={t('rest.skip')}
            onPress={() => changeWorkout(endRest)}
          />
        </Stack>
      </Inline>
      <AlertOffer />
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  adjust: { flexGrow: 1 },
  offer: { marginVertical: -space.sm },
});
