import { fullName } from '@spotset/core/accounts';
import type { CoachedMember } from '@spotset/core/assessment';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { Screen, Scroll, Tabs } from '../../../ui';
import { MemberProgram } from '../../programs/member-program';
import { AddEntryButton, AssessmentList } from '../assessment-list';
import { useT } from '../locales';
import { memberLine } from './member-line';
import { WithMember } from './with-member';

type Pane = 'assessment' | 'program';

function Panes({ userId, member }: { userId: string; member: CoachedMember }): ReactElement {
  const t = useT();
  const [pane, setPane] = useState<Pane>('assessment');
  const name = member.firstName;
  return (
    <Screen
      scroll={false}
      title={fullName(member)}
      subtitle={memberLine(member)}
      sticky={
        <Tabs<Pane>
          value={pane}
          onChange={setPane}
          options={[
            { value: 'assessment', label: t('title') },
            { value: 'program', label: t('coach.program') },
          ]}
        />
      }
      footer={pane === 'assessment' && <AddEntryButton userId={userId} />}
    >
      {pane === 'assessment' ? (
        <AssessmentList userId={userId} emptyMessage={t('coach.noEntries', { name })} />
      ) : (
        <Scroll>
          <MemberProgram userId={userId} name={name} profile={member} />
        </Scroll>
      )}
    </Screen>
  );
}

export function CoachedMemberDetail({ userId }: { userId: string }): ReactElement {
  return (
    <WithMember userId={userId}>{(member) => <Panes userId={userId} member={member} />}</WithMember>
  );
}

export function CoachedMemberScreen({ route }: ScreenProps<'CoachedMember'>): ReactElement {
  return <CoachedMemberDetail userId={route.params.userId} />;
}
