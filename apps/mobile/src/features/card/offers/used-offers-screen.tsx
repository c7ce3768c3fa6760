import type { Redemption } from '@spotset/core/card';
import type { ReactElement } from 'react';
import { usePagedList } from '../../../data';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../shell';
import { IconDisc, ListScreen, Row, Text } from '../../../ui';
import { useT } from '../locales';

export const redemptionsKey = ['redemptions'];

export function UsedOffersScreen({ navigation }: ScreenProps<'UsedOffers'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = usePagedList<Redemption>({ queryKey: redemptionsKey, path: '/redemptions' });
  return (
    <ListScreen
      title={t('used.title')}
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      sectionOf={({ redeemedAt }) => format.date(redeemedAt, 'month')}
      renderItem={({ offerTitle, partnerName, redeemedAt }) => (
        <Row
          leading={<IconDisc tone="good" name="checkmark" />}
          title={offerTitle}
          subtitle={partnerName}
        >
          <Text variant="caption" color="muted">
            {format.dayTime(redeemedAt)}
          </Text>
        </Row>
      )}
      empty={{
        icon: 'pricetags-outline',
        title: t('used.emptyTitle'),
        message: t('used.emptyMessage'),
        action: { label: t('used.browse'), onPress: () => navigation.popTo('Card') },
      }}
    />
  );
}
