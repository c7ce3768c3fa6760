import { hasOfferEnded, type Partner } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { navigate, type ScreenProps } from '../../../shell';
import {
  Button,
  Card,
  confirm,
  Row,
  Screen,
  Section,
  SwitchField,
  useAction,
  useClose,
} from '../../../ui';
import { useT } from '../locales';
import { categoryLabel } from '../offers/category-label';
import { partnerCalls } from '../offers/partner-calls';
import { useOfferWords } from '../offers/use-offer-words';
import { WithPartner } from '../offers/with-partner';
import { TillSection } from './till-section';

export function PartnerOverview({ partner }: { partner: Partner }): ReactElement {
  const t = useT();
  const today = useToday();
  const words = useOfferWords();
  const close = useClose();
  const partnerId = partner.id;
  const switching = useAction((active: boolean) => partnerCalls.change(partnerId, { active }));
  const removal = useAction(async () => {
    const question = {
      title: t('admin.removeTitle', { name: partner.name }),
      message: t('admin.removeMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('admin.remove'), danger: true }))) return;
    await partnerCalls.remove(partnerId);
    close();
  });

  return (
    <Screen
      title={partner.name}
      subtitle={categoryLabel(partner)}
      actions={
        <Button
          small
          kind="secondary"
          label={t('admin.edit')}
          onPress={() => navigate('EditPartner', { partnerId })}
        />
      }
    >
      <Card padding="lg">
        <SwitchField
          label={t('fields.active')}
          hint={t('fields.activeHint')}
          value={partner.active}
          onChange={switching.run}
        />
      </Card>
      <Section
        title={t('admin.offers')}
        gap="none"
        action={{ label: t('admin.addOffer'), onPress: () => navigate('NewOffer', { partnerId }) }}
      >
        {partner.offers.map((offer) => (
          <Row
            key={offer.id}
            title={offer.title}
            subtitle={words.conditions(offer)}
            badge={hasOfferEnded(offer, today) ? { label: t('standing.ended') } : null}
            onPress={() => navigate('EditOffer', { partnerId, offerId: offer.id })}
          />
        ))}
      </Section>
      <TillSection partner={partner} />
      <Button kind="danger" label={t('admin.remove')} busy={removal.busy} onPress={removal.run} />
    </Screen>
  );
}

export function PartnerOverviewScreen({ route }: ScreenProps<'ManagePartner'>): ReactElement {
  return (
    <WithPartner {...route.params}>
      {(partner) => <PartnerOverview partner={partner} />}
    </WithPartner>
  );
}
