import { fillSavedReply } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { navigate } from '../../../shell';
import {
  Button,
  Empty,
  matchesSearch,
  QueryState,
  Row,
  Rows,
  SearchField,
  Sheet,
} from '../../../ui';
import { useT } from '../locales';
import { savedReplies } from './answer-calls';

const MOST_WITHOUT_SEARCH = 5;

interface SavedReplySheetProps {
  firstName: string;
  onPick: (text: string) => void;
  onClose: () => void;
}

export function SavedReplySheet({
  firstName,
  onPick,
  onClose,
}: SavedReplySheetProps): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState('');
  const manage = (): void => {
    onClose();
    navigate('SavedReplies');
  };
  return (
    <Sheet
      title={t('replies.title')}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('replies.manage')} onPress={manage} />}
    >
      <QueryState query={savedReplies.useAll()}>
        {(replies) => (
          <Rows>
            {replies.length === 0 && (
              <Empty
                icon="flash-outline"
                title={t('replies.empty')}
                message={t('replies.emptyHint')}
              />
            )}
            {replies.length > MOST_WITHOUT_SEARCH && (
              <SearchField value={typed} onChange={setTyped} />
            )}
            {replies
              .map((reply) => ({ ...reply, body: fillSavedReply(reply.body, firstName) }))
              .filter(({ title, body }) => matchesSearch(typed, title, body))
              .map(({ id, title, body }) => (
                <Row key={id} title={title} subtitle={body} onPress={() => onPick(body)} />
              ))}
          </Rows>
        )}
      </QueryState>
    </Sheet>
  );
}
