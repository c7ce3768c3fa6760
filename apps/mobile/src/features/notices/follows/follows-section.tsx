import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n';
import { IconButton, Row, Section, toastError } from '../../../ui';
import { useT } from '../locales';
import { followsQuery, followText, setFollowing } from './follows';

export function FollowsSection(): ReactNode {
  const t = useT();
  const format = useFormat();
  const follows = useQuery(followsQuery).data ?? [];
  if (follows.length === 0) return null;
  return (
    <Section title={t('follow.section')} gap="none">
      {follows.map((follow) => (
        <Row
          key={follow.id}
          title={follow.className}
          subtitle={followText(follow, format)}
          actions={
            <IconButton
              icon="close"
              label={t('follow.stop', {
                name: follow.className,
                which: followText(follow, format),
              })}
              onPress={() => setFollowing(follow, false).catch(toastError)}
            />
          }
        />
      ))}
    </Section>
  );
}
