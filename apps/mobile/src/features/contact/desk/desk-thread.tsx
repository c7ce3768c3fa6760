import type { Thread, ThreadChange } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { joined } from '../../../i18n';
import {
  Badge,
  Chip,
  ChipRow,
  IconButton,
  Inline,
  PastDoubleTap,
  QueryState,
  Screen,
  Sheet,
  useAction,
  useIsWide,
} from '../../../ui';
import { Conversation } from '../conversation/conversation';
import { useT } from '../locales';
import { changeThread } from '../thread-calls';
import { useStatusText } from '../thread-looks';
import { AssignChip } from './assign-chip';
import { useCorrespondent } from './desk-calls';
import { DeskComposer } from './desk-composer';
import { MemberPanel } from './member-panel';

export function DeskThread({ thread }: { thread: Thread }): ReactElement {
  const { id, subject, memberName, topic, status, helped, messages } = thread;
  const t = useT();
  const wide = useIsWide();
  const member = useCorrespondent(id);
  const [showsMember, setShowsMember] = useState(false);
  const hideMember = (): void => setShowsMember(false);
  const change = useAction((fields: ThreadChange) => changeThread(id, fields));

  return (
    <Screen
      wide
      compact
      scroll={false}
      title={subject}
      subtitle={joined(memberName, wide && t(`topic.${topic}`), useStatusText(status))}
      actions={
        !wide && (
          <IconButton
            icon="id-card-outline"
            label={t('desk.member')}
            onPress={() => setShowsMember(true)}
          />
        )
      }
      sticky={
        <>
          <PastDoubleTap layout={status}>
            <ChipRow label={t('desk.actions')}>
              {status === 'closed' ? (
                <Chip
                  icon="refresh"
                  label={t('desk.reopen')}
                  onPress={() => change.run({ status: 'open' })}
                />
              ) : (
                <Chip
                  icon="checkmark-done"
                  label={t('desk.close')}
                  onPress={() => change.run({ status: 'closed', afterId: messages.at(-1)?.id })}
                />
              )}
              <AssignChip thread={thread} />
            </ChipRow>
          </PastDoubleTap>
          {/* It arrives later, so it stands where it moves no button. */}
          {wide && member.data && <MemberPanel name={memberName} member={member.data} />}
        </>
      }
      footer={<DeskComposer thread={thread} />}
    >
      <Conversation thread={thread}>
        {status === 'closed' && (
          <Inline justify="center" wrap>
            <Badge icon="checkmark-done" label={t('status.closed')} />
            {helped === true && (
              <Badge tone="good" icon="thumbs-up-outline" label={t('desk.helped')} />
            )}
            {helped === false && (
              <Badge tone="bad" icon="thumbs-down-outline" label={t('desk.notHelped')} />
            )}
          </Inline>
        )}
      </Conversation>
      <Sheet visible={showsMember} title={t('desk.member')} onClose={hideMember}>
        <QueryState query={member}>
          {(data) => <MemberPanel name={memberName} member={data} onLeave={hideMember} />}
        </QueryState>
      </Sheet>
    </Screen>
  );
}
