import { useEffect, type ReactElement } from 'react';
import { isApiError, useUser } from '../../data';
import type { ScreenProps } from '../../shell';
import { QueryScreen } from '../../ui';
import { DeskThread } from './desk/desk-thread';
import { useT } from './locales';
import { MemberThread } from './member/member-thread';
import { forgetArrivedDraft } from './new-thread/new-thread-draft';
import { useThread } from './thread-calls';

export function ThreadView({ id }: { id: string }): ReactElement {
  const t = useT();
  const View = useUser().role === 'member' ? MemberThread : DeskThread;
  const { data, error, refetch } = useThread(id);
  const erased = isApiError(error, 'not_found');
  useEffect(() => {
    if (data) forgetArrivedDraft(data);
  }, [data]);
  return (
    <QueryScreen
      title={t('thread.title')}
      query={{ data: erased ? undefined : data, error, refetch }}
    >
      {(thread) => <View key={id} thread={thread} />}
    </QueryScreen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  return <ThreadView id={route.params.id} />;
}
