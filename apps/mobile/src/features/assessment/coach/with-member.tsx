import type { CoachedMember } from '@spotset/core/assessment';
import type { ReactElement } from 'react';
import { openTab } from '../../../shell';
import { Empty, QueryScreen, Screen, useClose } from '../../../ui';
import { useT } from '../locales';
import { useCoachedMember } from './member-calls';

interface WithMemberProps {
  userId: string;
  children: (member: CoachedMember) => ReactElement;
}

function NotYours(): ReactElement {
  const t = useT();
  const close = useClose();
  const showList = (): void => {
    close();
    openTab('MyMembers');
  };
  return (
    <Screen title={t('title')}>
      <Empty
        icon="lock-closed-outline"
        title={t('coach.notYoursTitle')}
        message={t('coach.notYoursMessage')}
        action={{ label: t('coach.showList'), onPress: showList }}
      />
    </Screen>
  );
}

/** Shows a staff screen about a member for as long as the viewer may see her. */
export function WithMember({ userId, children }: WithMemberProps): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('title')} query={useCoachedMember(userId)}>
      {(member) => (member ? children(member) : <NotYours />)}
    </QueryScreen>
  );
}
