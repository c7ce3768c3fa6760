import { fullName } from '@spotset/core/accounts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { notKept } from '../../../data';
import { joined } from '../../../i18n';
import { Avatar, Empty, QueryState, Row, Rows, Text } from '../../../ui';
import { searchMembers } from '../../members/membership-calls';
import { useT } from '../locales';
import { ValidityBadge } from '../pass/validity-badge';
import { holdersKey } from './desk-calls';

/** The search answers only its first matches, so a long list says to narrow it. */
const MANY = 10;

interface MemberMatchesProps {
  typed: string;
  onPick: (userId: string) => void;
}

export function MemberMatches({ typed, onPick }: MemberMatchesProps): ReactElement {
  const t = useT();
  const query = useQuery({
    queryKey: [...holdersKey, 'search', typed],
    queryFn: () => searchMembers(typed),
    placeholderData: keepPreviousData,
    ...notKept,
  });

  return (
    <QueryState query={query}>
      {(items) => (
        <>
          {items.length === 0 && (
            <Empty icon="search" title={t('desk.noMatch')} message={t('desk.noMatchHint')} />
          )}
          <Rows>
            {items.map(({ userId, ...member }) => (
              <Row
                key={member.id}
                title={fullName(member)}
                subtitle={joined(member.memberNo, !userId && t('desk.noAccount'))}
                leading={<Avatar name={fullName(member)} />}
                onPress={userId ? () => onPick(userId) : undefined}
              >
                <ValidityBadge short validUntil={member.validUntil} />
              </Row>
            ))}
          </Rows>
          {items.length >= MANY && <Text color="muted">{t('desk.moreMatches')}</Text>}
        </>
      )}
    </QueryState>
  );
}
