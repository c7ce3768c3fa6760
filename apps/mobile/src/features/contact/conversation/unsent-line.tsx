import type { ReactElement } from 'react';
import { errorText, joined } from '../../../i18n';
import { Button, confirm, Icon, Inline, Text } from '../../../ui';
import { useT } from '../locales';
import { Bubble } from './bubble';
import { dropUnsent, sendUnsent, useSending, type Unsent } from './outbox';

export function UnsentLine({
  threadId,
  unsent,
}: {
  threadId: string;
  unsent: Unsent;
}): ReactElement {
  const t = useT();
  const { running, failure } = useSending(threadId);

  async function discard(): Promise<void> {
    const question = {
      title: t('unsent.discardQuestion'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm(question)) dropUnsent(threadId, unsent.id);
  }

  return (
    <Bubble message={unsent} own>
      {running ? (
        <Text variant="caption" color="muted">
          {t('unsent.sending')}
        </Text>
      ) : (
        <>
          <Inline gap="xs" role="alert">
            <Icon name="alert-circle" size="sm" color="bad" />
            <Text variant="captionStrong" color="bad">
              {joined(t('unsent.failed'), !!failure && errorText(failure))}
            </Text>
          </Inline>
          <Inline justify="end" wrap>
            <Button small kind="quiet" label={t('delete')} onPress={discard} />
            <Button
              small
              kind="secondary"
              icon="refresh"
              label={t('unsent.retry')}
              onPress={() => sendUnsent(threadId)}
            />
          </Inline>
        </>
      )}
    </Bubble>
  );
}
