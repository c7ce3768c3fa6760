import { writtenSince, type Thread } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { Banner, confirm, IconButton, Inline, Stack, Tabs } from '../../../ui';
import { SavedReplySheet } from '../answers/saved-reply-sheet';
import { Composer } from '../conversation/composer';
import { draftOf, editDraft } from '../conversation/drafts';
import { sendDraft } from '../conversation/outbox';
import { useT } from '../locales';
import { useCorrespondent } from './desk-calls';

const LONGEST_QUOTE = 280;

function quote(body: string): string {
  const signs = [...body];
  return signs.length > LONGEST_QUOTE ? `${signs.slice(0, LONGEST_QUOTE).join('')}…` : body;
}

export function DeskComposer({ thread }: { thread: Thread }): ReactElement {
  const t = useT();
  const { id: adminId } = useUser();
  const [mode, setMode] = useState<'reply' | 'note'>('reply');
  const [choosing, setChoosing] = useState(false);
  const firstName = useCorrespondent(thread.id).data?.firstName ?? thread.memberName;
  const { body, afterId } = draftOf(thread.id).useValue();
  const note = mode === 'note';

  const missed = afterId && !note ? writtenSince(thread.messages, afterId, adminId) : [];
  const names = [...new Set(missed.map(({ authorName }) => authorName ?? t('thread.club')))];
  const warning = t('desk.missed', { names: names.join(', '), count: names.length });

  async function send(): Promise<void> {
    const latest = missed.at(-1);
    if (latest) {
      const anyway = await confirm({
        title: warning,
        message: quote(latest.body) || t('photo.name'),
        confirmLabel: t('desk.sendAnyway'),
        cancelLabel: t('desk.keepEditing'),
      });
      editDraft(thread, { afterId: latest.id });
      if (!anyway) return;
    }
    await sendDraft(thread.id, note);
  }

  function insert(text: string): void {
    setChoosing(false);
    setMode('reply');
    editDraft(thread, { body: [body.trimEnd(), text].filter(Boolean).join('\n') });
  }

  return (
    <>
      {missed.length > 0 && (
        <Banner tone="wait" icon="chatbubble-ellipses-outline" message={warning} />
      )}
      <Inline>
        <Stack grow>
          <Tabs
            value={mode}
            onChange={setMode}
            options={[
              { value: 'reply', label: t('desk.reply') },
              { value: 'note', label: t('desk.note') },
            ]}
          />
        </Stack>
        <IconButton
          icon="flash-outline"
          label={t('replies.title')}
          onPress={() => setChoosing(true)}
        />
      </Inline>
      <Composer
        key={mode}
        thread={thread}
        note={note}
        label={note ? t('desk.noteHint') : t('form.body')}
        onSend={send}
      />
      {choosing && (
        <SavedReplySheet firstName={firstName} onPick={insert} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
