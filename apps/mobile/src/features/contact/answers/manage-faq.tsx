import { faqInputSchema, type FaqEntry } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { FormFrame, ListFrame, RecordScreen } from '../../../ui';
import { useT } from '../locales';
import { faq } from './answer-calls';

function FaqForm({ entry }: { entry?: FaqEntry }): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={entry ? t('faq.edit') : t('faq.add')}
      schema={faqInputSchema}
      defaults={entry ?? {}}
      onSubmit={(input) => faq.save(entry?.id, input)}
      fields={[
        { type: 'text', name: 'question', label: t('faq.question'), hint: t('faq.questionHint') },
        { type: 'text', name: 'answer', label: t('faq.answer'), multiline: true },
      ]}
      remove={
        entry && {
          label: t('delete'),
          question: { title: t('faq.deleteQuestion'), message: entry.question },
          run: () => faq.remove(entry.id),
        }
      }
    />
  );
}

export function FaqFormScreen({ route }: ScreenProps<'FaqForm'>): ReactElement {
  const t = useT();
  return (
    <RecordScreen query={faq.useAll()} id={route.params?.id} title={t('faq.edit')}>
      {(entry) => <FaqForm entry={entry} />}
    </RecordScreen>
  );
}

export function ManageFaqScreen(): ReactElement {
  const t = useT();
  const query = faq.useAll();
  return (
    <ListFrame
      search
      title={t('faq.title')}
      query={query}
      items={query.data}
      row={({ question, answer }) => ({ title: question, subtitle: answer })}
      empty={{ icon: 'help-circle-outline', title: t('faq.empty'), message: t('faq.emptyHint') }}
      onOpen={({ id }) => navigate('FaqForm', { id })}
      detail={(entry) => <FaqForm entry={entry} />}
      add={{ label: t('faq.add'), onPress: () => navigate('FaqForm'), detail: <FaqForm /> }}
    />
  );
}
