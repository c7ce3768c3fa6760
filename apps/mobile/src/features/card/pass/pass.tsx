import { useFocusEffect } from '@react-navigation/native';
import { fullName, membershipCovers } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useToday, useUser } from '../../../data';
import { holdFullBrightness } from '../../../device/brightness';
import { errorText } from '../../../i18n';
import { Button, Card, colors, IconDisc, QrCode, sizes, Stack, Text } from '../../../ui';
import { useClub } from '../../club/club-calls';
import { useT } from '../locales';
import { linkOn, useCard } from './card-calls';
import { MovingClock } from './moving-clock';
import { useValidUntil } from './use-valid-until';
import { ValidityBadge } from './validity-badge';

function BrightCode({ link }: { link: string }): ReactElement {
  const t = useT();
  useFocusEffect(holdFullBrightness);
  return (
    <>
      <QrCode value={link} label={t('pass.code')} />
      <MovingClock />
    </>
  );
}

function TodaysCode(): ReactElement {
  const t = useT();
  const today = useToday();
  const { data: card, error, isFetching, refetch } = useCard();
  const link = linkOn(card, today);
  if (link) return <BrightCode link={link} />;

  return (
    <Stack align="center" justify="center" style={styles.noCode}>
      {isFetching ? (
        <ActivityIndicator color={colors.accent} aria-label={t('pass.loading')} />
      ) : (
        <>
          <IconDisc large name={error ? 'cloud-offline-outline' : 'time-outline'} />
          {error && (
            <Text variant="row" align="center">
              {errorText(error)}
            </Text>
          )}
          <Text color="secondary" align="center">
            {error ? t('pass.needsConnection') : t('pass.checkDate')}
          </Text>
          <Button small kind="secondary" label={t('pass.retry')} onPress={() => refetch()} />
        </>
      )}
    </Stack>
  );
}

/** The member card. It is drawn from what the phone has, and judges its own validity. */
export function Pass(): ReactElement {
  const t = useT();
  const user = useUser();
  const clubName = useClub({ refetchOnMount: false }).data?.name;
  const validUntil = useValidUntil();
  const valid = membershipCovers(validUntil, useToday());

  return (
    <Card spokenLabel={t('title')} padding="none" gap="none">
      <View style={[styles.stripe, !valid && styles.expiredStripe]} />
      <Stack padding="card" align="center">
        <Stack gap="xxs" align="center">
          {!!clubName && (
            <Text variant="label" color="muted" align="center">
              {clubName}
            </Text>
          )}
          <Text variant="heading" align="center">
            {fullName(user)}
          </Text>
          <Text color="secondary" align="center" tabular>
            {t('pass.number', { number: user.memberNo })}
          </Text>
        </Stack>
        {valid ? (
          <>
            <TodaysCode />
            <ValidityBadge validUntil={validUntil} />
          </>
        ) : (
          <Stack align="center" padding="card">
            <IconDisc large tone="bad" name="close" />
            <Text variant="figure" color="bad">
              {t('pass.expired')}
            </Text>
          </Stack>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  stripe: { height: sizes.indicator, backgroundColor: colors.accent },
  expiredStripe: { backgroundColor: colors.bad },
  noCode: { minHeight: sizes.qr },
});
