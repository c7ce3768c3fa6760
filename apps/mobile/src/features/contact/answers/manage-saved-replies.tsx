import { NAME_MARK, savedReplyInputSchema, type SavedReply } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { FormFrame, ListFrame, RecordScreen } from '../../../ui';
import { useT } from '../locales';
import { savedReplies } from './answer-calls';

function SavedReplyForm({ reply }: { reply?: SavedReply }): ReactElement {
  const t = useT();
  const hint = t('replies.bodyHint', { mark: NAME_MARK });
  return (
    <FormFrame
      title={reply ? t('replies.edit') : t('replies.add')}
      schema={savedReplyInputSchema}
      defaults={reply ?? {}}
      onSubmit={(input) => savedReplies.save(reply?.id, input)}
      fields={[
        { type: 'text', name: 'title', label: t('replies.name') },
        { type: 'text', name: 'body', label: t('replies.body'), hint, multiline: true },
      ]}
      remove={
        reply && {
          label: t('delete'),
          question: { title: t('replies.deleteQuestion'), message: reply.title },
          run: () => savedReplies.remove(reply.id),
        }
      }
    />
  );
}

export function SavedReplyFormScreen({ route }: ScreenProps<'SavedReplyForm'>): ReactElement {
  const t = useT();
  return (
    <RecordScreen query={savedReplies.useAll()} id={route.params?.id} title={t('replies.edit')}>
      {(reply) => <SavedReplyForm reply={reply} />}
    </RecordScreen>
  );
}

export function SavedRepliesScreen(): ReactElement {
  const t = useT();
  const query = savedReplies.useAll();
  return (
    <ListFrame
      search
      title={t('replies.title')}
      query={query}
      items={query.data}
      row={({ title, body }) => ({ title, subtitle: body })}
      empty={{ icon: 'flash-outline', title: t('replies.empty'), message: t('replies.emptyHint') }}
      onOpen={({ id }) => navigate('SavedReplyForm', { id })}
      detail={(reply) => <SavedReplyForm reply={reply} />}
      add={{
        label: t('replies.add'),
        onPress: () => navigate('SavedReplyForm'),
        detail: <SavedReplyForm />,
      }}
    />
  );
}
