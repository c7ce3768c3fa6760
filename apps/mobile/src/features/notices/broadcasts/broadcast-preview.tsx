import { audienceSchema, type Audience } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { errorText } from '../../../i18n';
import { Banner, Card, Section, type Draft } from '../../../ui';
import { useT } from '../locales';
import { NoticeSummary } from '../notice-summary';
import { audienceQuery } from './broadcast-calls';
import type { BroadcastDraft } from './broadcast-draft';

function Reach({ audience }: { audience: Audience }): ReactElement {
  const t = useT();
  const { data, error, refetch } = useQuery(audienceQuery(audience));
  if (error && !data) {
    const again = { label: t('broadcasts.countAgain'), onPress: () => void refetch() };
    return <Banner icon="people-outline" tone="bad" message={errorText(error)} action={again} />;
  }
  return (
    <Banner
      icon="people-outline"
      tone={data?.size === 0 ? 'wait' : 'neutral'}
      message={data ? t('broadcasts.reach', { count: data.size }) : t('broadcasts.counting')}
    />
  );
}

export function AudienceSize({ draft }: { draft: Draft<BroadcastDraft> }): ReactNode {
  const audience = audienceSchema.safeParse(draft).data;
  return audience && <Reach audience={audience} />;
}

export function BroadcastPreview({ draft }: { draft: Draft<BroadcastDraft> }): ReactElement {
  const t = useT();
  return (
    <Section title={t('broadcasts.preview')}>
      <Card spokenLabel={t('broadcasts.preview')}>
        <NoticeSummary
          kind={draft.kind ?? 'info'}
          title={draft.title?.trim() || t('broadcasts.fields.title')}
          body={draft.body?.trim() || t('broadcasts.previewHint')}
        />
      </Card>
    </Section>
  );
}
