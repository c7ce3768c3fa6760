import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { useT } from '../locales';
import { PartnerLogo } from '../offers/partner-logo';
import { usePartners } from '../offers/partner-calls';
import { PartnerOverview } from './partner-overview';

export function PartnerListScreen(): ReactElement {
  const t = useT();
  const query = usePartners();
  return (
    <ListFrame
      title={t('admin.title')}
      query={query}
      items={query.data}
      search
      row={(partner) => ({
        title: partner.name,
        subtitle: partner.offer || t('admin.allEnded'),
        leading: <PartnerLogo partner={partner} />,
        badge: partner.active ? null : { label: t('admin.off') },
      })}
      empty={{
        icon: 'pricetags-outline',
        title: t('partners.emptyTitle'),
        message: t('admin.empty'),
      }}
      onOpen={({ id }) => navigate('ManagePartner', { partnerId: id })}
      detail={(partner) => <PartnerOverview partner={partner} />}
      add={{ label: t('admin.add'), onPress: () => navigate('NewPartner') }}
    />
  );
}
