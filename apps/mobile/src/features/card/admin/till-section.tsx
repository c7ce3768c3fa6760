import { hasOfferEnded, type NewTillPin, type Partner, type TillAccess } from '@spotset/core/card';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, notKept, queryClient, useToday } from '../../../data';
import { printHtml } from '../../../device/print';
import { shareText } from '../../../device/share';
import { useFormat } from '../../../i18n';
import {
  Button,
  Card,
  confirm,
  QueryState,
  Section,
  Stack,
  Text,
  toast,
  useAction,
  useQrImages,
} from '../../../ui';
import { useClub } from '../../club/club-calls';
import { useT } from '../locales';
import { useOfferWords } from '../offers/use-offer-words';
import { tillSheetHtml } from './till-sheet';

const tillKey = (partnerId: string): string[] => ['till', partnerId];

function TillCard({ partner, access }: { partner: Partner; access: TillAccess }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const words = useOfferWords();
  const qr = useQrImages();
  const clubName = useClub().data?.name ?? '';
  const [made, setMade] = useState<NewTillPin>();
  const { link, pinMadeAt } = access;
  // Another admin may have replaced the PIN that was made here.
  const pin = made?.pinMadeAt === pinMadeAt ? made.pin : undefined;

  const making = useAction(async () => {
    const question = { title: t('till.newTitle'), message: t('till.newMessage'), danger: true };
    if (pinMadeAt && !(await confirm({ ...question, confirmLabel: t('till.newPin') }))) return;
    const fresh = await api.post<NewTillPin>(`/partners/${partner.id}/pin`);
    queryClient.setQueryData(tillKey(partner.id), fresh);
    setMade(fresh);
  });
  const printing = useAction(async () => {
    const [qrImage = ''] = await qr.draw([link]);
    const offers = partner.offers
      .filter((offer) => !hasOfferEnded(offer, today))
      .map((offer) => ({ ...offer, conditions: words.conditions(offer) }));
    await printHtml(
      tillSheetHtml({ clubName, partnerName: partner.name, link, qrImage, pin, offers }),
    );
  });
  const sharing = useAction(async () => {
    if ((await shareText(link)) === 'copied') toast(t('till.copied'));
  });

  if (!pinMadeAt) {
    return (
      <Card>
        <Text color="secondary">{t('till.noPin')}</Text>
        <Button
          icon="key-outline"
          label={t('till.firstPin')}
          busy={making.busy}
          onPress={making.run}
        />
      </Card>
    );
  }
  return (
    <Card>
      {pin ? (
        <Stack role="status" aria-label={t('till.pin')} gap="xs" align="center">
          <Text variant="label" color="muted">
            {t('till.pin')}
          </Text>
          <Text variant="figure" selectable>
            {pin}
          </Text>
          <Text color="secondary" align="center">
            {t('till.shownOnce')}
          </Text>
        </Stack>
      ) : (
        <Stack gap="xxs">
          <Text variant="row">{t('till.browsers', { count: access.signedInBrowsers })}</Text>
          <Text color="muted">{t('till.madeOn', { date: format.date(pinMadeAt) })}</Text>
        </Stack>
      )}
      <Button
        small
        kind="secondary"
        icon="print-outline"
        label={t('till.print')}
        busy={printing.busy}
        onPress={printing.run}
      />
      <Button
        small
        kind="secondary"
        icon="link-outline"
        label={t('till.share')}
        onPress={sharing.run}
      />
      <Button
        small
        kind="quiet"
        icon="key-outline"
        label={t('till.newPin')}
        busy={making.busy}
        onPress={making.run}
      />
      {qr.canvas}
    </Card>
  );
}

/** The link and PIN by which a partner's browsers sign in. */
export function TillSection({ partner }: { partner: Partner }): ReactElement {
  const t = useT();
  const query = useQuery({
    queryKey: tillKey(partner.id),
    queryFn: ({ signal }) => api.get<TillAccess>(`/partners/${partner.id}/till`, { signal }),
    ...notKept,
  });
  return (
    <Section title={t('till.title')}>
      <QueryState query={query} skeleton="cards">
        {(access) => <TillCard partner={partner} access={access} />}
      </QueryState>
    </Section>
  );
}
