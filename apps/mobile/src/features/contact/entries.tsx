import type { TimetableSession } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { Row, Section } from '../../ui';
import { faq } from './answers/answer-calls';
import { useT } from './locales';
import { useThreads } from './thread-calls';

/** In the member's Club tab. */
export function ContactSection(): ReactElement {
  const t = useT();
  const count = useThreads().data?.filter(({ unread }) => unread).length ?? 0;
  const hasFaq = !!faq.useAll().data?.length;
  return (
    <Section title={t('title')} gap="none">
      <Row icon="create-outline" title={t('write')} onPress={() => navigate('NewThread')} />
      <Row
        icon="chatbubbles-outline"
        title={t('mine.title')}
        badge={count > 0 ? { tone: 'accent', label: t('mine.unread', { count }) } : null}
        onPress={() => navigate('Threads')}
      />
      {hasFaq && (
        <Row icon="help-circle-outline" title={t('faq.title')} onPress={() => navigate('Faq')} />
      )}
    </Section>
  );
}

export function AskAboutClassRow({ session }: { session: TimetableSession }): ReactElement {
  const t = useT();
  return (
    <Row
      icon="chatbubble-outline"
      title={t('ask')}
      subtitle={t('askHint')}
      onPress={() => navigate('NewThread', { sessionId: session.id })}
    />
  );
}

export function WriteToMemberRow({ userId, name }: { userId: string; name: string }): ReactElement {
  const t = useT();
  return (
    <Row
      icon="chatbubble-outline"
      title={t('desk.writeTo', { name })}
      onPress={() => navigate('NewThread', { userId, name })}
    />
  );
}

export function ManageAnswersRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row
        icon="help-circle-outline"
        title={t('faq.title')}
        onPress={() => navigate('ManageFaq')}
      />
      <Row
        icon="flash-outline"
        title={t('replies.title')}
        onPress={() => navigate('SavedReplies')}
      />
    </>
  );
}
