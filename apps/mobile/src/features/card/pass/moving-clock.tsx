import { SECOND, timeInZone } from '@spotset/core';
import type { ReactElement } from 'react';
import { useNow, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Beads, Inline, Text } from '../../../ui';
import { useT } from '../locales';

const BEADS = 3;

/** Shows the person at the till that the card is no screenshot. */
export function MovingClock(): ReactElement {
  const t = useT();
  const now = useNow(SECOND);
  const seconds = now.getUTCSeconds();
  const time = `${timeInZone(now, useUser().clubTimeZone)}:${String(seconds).padStart(2, '0')}`;
  return (
    <Inline gap="md" justify="center" wrap>
      <Text color="secondary">{useFormat().date(now, 'short')}</Text>
      <Beads size="sm" done={(seconds % BEADS) + 1} target={BEADS} label={t('pass.live')} />
      <Text role="timer" variant="row" tabular>
        {time}
      </Text>
    </Inline>
  );
}
