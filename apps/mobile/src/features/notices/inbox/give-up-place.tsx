import { cancelRefusal } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useNow } from '../../../data';
import { errorCodeText } from '../../../i18n';
import { Button, Text, useAction } from '../../../ui';
import { askAndCancel } from '../../classes/booking/ask-and-cancel';
import { upcomingBookingsQuery } from '../../classes/queries';
import { useT } from '../locales';

interface GiveUpPlaceProps {
  sessionId: string;
  /** Set if she has already chosen it on the notification: the question then comes at once. */
  onAsked?: () => void;
}

export function GiveUpPlace({ sessionId, onAsked }: GiveUpPlaceProps): ReactNode {
  const t = useT();
  const now = useNow();
  const { data, isFetching, isError } = useQuery({ ...upcomingBookingsQuery, staleTime: 0 });
  const booking = data?.find((each) => each.sessionId === sessionId && each.status === 'booked');
  const refusal = booking && cancelRefusal(booking, now);
  const giveUp = useAction(() => booking && askAndCancel(booking));

  const askNow = onAsked !== undefined && refusal === null;
  const ask = useEffectEvent(() => {
    onAsked?.();
    void giveUp.run();
  });
  useEffect(() => {
    if (askNow) ask();
  }, [askNow]);

  if (refusal === null) {
    return (
      <Button kind="danger" label={t('giveUp.action')} busy={giveUp.busy} onPress={giveUp.run} />
    );
  }
  if (!booking && (isFetching || isError)) return null;
  return (
    <Text color="secondary" align="center">
      {refusal ? errorCodeText(refusal) : t('giveUp.gone')}
    </Text>
  );
}
