import {
  fullName,
  membershipCovers,
  type MemberFilter,
  type Membership,
} from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import {
  Avatar,
  Chip,
  ChipRow,
  IconButton,
  ListFrame,
  useDebounced,
  type EmptyProps,
  type RowProps,
} from '../../../ui';
import { useT } from '../locales';
import { useMemberships } from '../membership-calls';
import { NewMemberScreen } from './member-form';
import { MemberDetail } from './member-screen';

const filters = [undefined, 'valid', 'expired', 'unclaimed'] as const;

export function MembersScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MemberFilter>();
  const query = useMemberships(useDebounced(search), filter);
  const importList = { label: t('import.title'), onPress: () => navigate('MemberImport') };

  const row = (membership: Membership): RowProps => ({
    title: fullName(membership),
    subtitle: t('directory.line', {
      memberNo: membership.memberNo,
      date: format.date(membership.validUntil),
    }),
    leading: <Avatar name={fullName(membership)} />,
    badge: membershipCovers(membership.validUntil, today)
      ? null
      : { label: t('member.expired'), tone: 'bad' },
  });
  const empty: EmptyProps = filter
    ? {
        icon: 'people-outline',
        title: t('directory.noneFiltered'),
        action: { label: t('directory.showAll'), onPress: () => setFilter(undefined) },
      }
    : {
        icon: 'people-outline',
        title: t('directory.emptyTitle'),
        message: t('directory.emptyMessage'),
        action: importList,
      };

  return (
    <ListFrame
      title={t('directory.title')}
      actions={<IconButton icon="cloud-upload-outline" {...importList} />}
      query={query}
      items={query.data}
      row={row}
      empty={empty}
      search={{ value: search, onChange: setSearch, label: t('directory.search') }}
      filters={
        <ChipRow label={t('directory.show')} exclusive>
          {filters.map((value) => (
            <Chip
              key={value ?? 'all'}
              exclusive
              label={t(`filter.${value ?? 'all'}`)}
              selected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      }
      onOpen={({ id }) => navigate('Member', { id })}
      detail={({ id }) => <MemberDetail id={id} />}
      add={{
        label: t('directory.add'),
        onPress: () => navigate('NewMember'),
        detail: <NewMemberScreen />,
      }}
    />
  );
}
