import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { joined, useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { useT } from '../locales';
import { ClassCover } from '../parts/class-cover';
import { classTypesQuery } from '../queries';
import { ClassTypeForm } from './class-type-form';

export function ClassTypesScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useQuery(classTypesQuery);
  return (
    <ListFrame
      title={t('types.title')}
      query={query}
      items={query.data}
      search
      row={({ name, durationMin, bookingRequired, icon, imageUrl }) => ({
        title: name,
        subtitle: joined(format.minutes(durationMin), !bookingRequired && t('session.noBooking')),
        leading: <ClassCover icon={icon} imageUrl={imageUrl} />,
      })}
      empty={{ icon: 'albums-outline', title: t('types.empty'), message: t('types.emptyHint') }}
      onOpen={({ id }) => navigate('ClassTypeForm', { id })}
      detail={(type) => <ClassTypeForm type={type} />}
      add={{
        label: t('types.add'),
        onPress: () => navigate('ClassTypeForm'),
        detail: <ClassTypeForm />,
      }}
    />
  );
}
