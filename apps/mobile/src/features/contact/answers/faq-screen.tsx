import { useState, type ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Button, ListScreen, matchesSearch, SearchField } from '../../../ui';
import { useT } from '../locales';
import { faq } from './answer-calls';
import { FaqCard } from './faq-card';

export function FaqScreen(): ReactElement {
  const t = useT();
  const query = faq.useAll();
  const [typed, setTyped] = useState('');
  return (
    <ListScreen
      title={t('faq.title')}
      kind="cards"
      sticky={<SearchField value={typed} onChange={setTyped} />}
      query={query}
      items={query.data?.filter(({ question, answer }) => matchesSearch(typed, question, answer))}
      keyOf={({ id }) => id}
      renderItem={(entry) => <FaqCard entry={entry} />}
      empty={{ icon: 'help-circle-outline', title: t('faq.none'), message: t('faq.noneHint') }}
      footer={
        <Button icon="create-outline" label={t('write')} onPress={() => navigate('NewThread')} />
      }
    />
  );
}
