import { matchFaq } from '@spotset/core/contact';
import { useMemo, type ReactNode } from 'react';
import { Stack, Text, useDebounced } from '../../../ui';
import { useT } from '../locales';
import { faq } from './answer-calls';
import { FaqCard } from './faq-card';

export function FaqMatches({ subject }: { subject: string }): ReactNode {
  const t = useT();
  const entries = faq.useAll().data;
  const settled = useDebounced(subject);
  const matches = useMemo(() => matchFaq(entries ?? [], settled), [entries, settled]);
  if (matches.length === 0) return null;
  return (
    <Stack gap="sm" aria-live="polite">
      <Text variant="label" color="accent" heading={2}>
        {t('faq.matches')}
      </Text>
      {matches.map((entry) => (
        <FaqCard key={entry.id} entry={entry} />
      ))}
    </Stack>
  );
}
