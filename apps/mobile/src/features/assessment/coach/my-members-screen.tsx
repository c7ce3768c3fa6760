import { fullName, membershipCovers } from '@spotset/core/accounts';
import type { CoachedMember } from '@spotset/core/assessment';
import type { ReactElement } from 'react';
import { useToday } from '../../../data';
import { navigate } from '../../../shell';
import { Avatar, ListFrame, type RowProps } from '../../../ui';
import { useT } from '../locales';
import { CoachedMemberDetail } from './coached-member-screen';
import { useMyMembers } from './member-calls';
import { memberLine } from './member-line';

export function MyMembersScreen(): ReactElement {
  const t = useT();
  const today = useToday();
  const query = useMyMembers();
  const row = (member: CoachedMember): RowProps => ({
    title: fullName(member),
    subtitle: memberLine(member),
    leading: <Avatar name={fullName(member)} />,
    badge: membershipCovers(member.validUntil, today)
      ? null
      : { label: t('coach.expired'), tone: 'bad' },
    ...(!member.userId && { onPress: undefined }),
  });

  return (
    <ListFrame
      search
      title={t('coach.title')}
      query={query}
      items={query.data}
      row={row}
      empty={{
        icon: 'people-outline',
        title: t('coach.emptyTitle'),
        message: t('coach.emptyMessage'),
      }}
      onOpen={({ userId }) => userId && navigate('CoachedMember', { userId })}
      detail={({ userId }) => userId && <CoachedMemberDetail userId={userId} />}
    />
  );
}
