import type { Thread, ThreadChange } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { joined } from '../../../i18n';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  confirm,
  IconButton,
  Inline,
  Screen,
  Text,
  useAction,
} from '../../../ui';
import { Composer } from '../conversation/composer';
import { Conversation } from '../conversation/conversation';
import { sendDraft } from '../conversation/outbox';
import { useT } from '../locales';
import { changeThread } from '../thread-calls';
import { useStatusText } from '../thread-looks';
import { ClosedClubBanner } from './closed-club-banner';

export function MemberThread({ thread }: { thread: Thread }): ReactElement {
  const { id, subject, topic, status, helped } = thread;
  const t = useT();
  const change = useAction((fields: ThreadChange) => changeThread(id, fields));

  async function close(): Promise<void> {
    const question = { title: t('closed.confirm'), message: t('closed.hint') };
    if (await confirm({ ...question, confirmLabel: t('thread.close') })) {
      await change.run({ status: 'closed' });
    }
  }

  return (
    <Screen
      compact
      scroll={false}
      title={subject}
      subtitle={joined(t(`topic.${topic}`), useStatusText(status))}
      actions={
        status !== 'closed' && (
          <IconButton
            icon="checkmark-done"
            label={t('thread.close')}
            disabled={change.busy}
            onPress={close}
          />
        )
      }
      footer={<Composer thread={thread} label={t('form.body')} onSend={() => sendDraft(id)} />}
    >
      <Conversation thread={thread}>
        {status === 'open' && <ClosedClubBanner />}
        {status === 'answered' && (
          <Inline justify="center">
            <Button
              small
              kind="secondary"
              icon="checkmark-done"
              label={t('closed.solved')}
              busy={change.busy}
              onPress={() => change.run({ status: 'closed' })}
            />
          </Inline>
        )}
        {status === 'closed' && (
          <Card padding="lg" gap="sm">
            <Text variant="row">{t('closed.question')}</Text>
            <ChipRow wrap exclusive label={t('closed.question')}>
              <Chip
                exclusive
                icon="thumbs-up-outline"
                label={t('closed.yes')}
                selected={helped === true}
                onPress={() => change.run({ helped: true })}
              />
              <Chip
                exclusive
                icon="thumbs-down-outline"
                label={t('closed.no')}
                selected={helped === false}
                onPress={() => change.run({ helped: false })}
              />
            </ChipRow>
            <Text variant="caption" color="muted">
              {helped === null ? t('closed.hint') : `${t('closed.thanks')} ${t('closed.hint')}`}
            </Text>
          </Card>
        )}
      </Conversation>
    </Screen>
  );
}
