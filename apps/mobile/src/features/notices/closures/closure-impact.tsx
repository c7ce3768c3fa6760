import type { ClosedDays } from '@spotset/core/club';
import type { ClosureImpact } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { Banner, Button, QueryState, Row, Rows, Section } from '../../../ui';
import { t, useT } from '../locales';
import { closureImpactQuery } from './closure-calls';

const SHOWN_AT_ONCE = 20;

export function impactText({ sessions, members, told }: ClosureImpact): string {
  return [
    sessions.length > 0
      ? t('closures.impact.sessions', { count: sessions.length })
      : t('closures.impact.none'),
    members > 0 && t('closures.impact.members', { count: members }),
    t('closures.impact.told', { count: told }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ImpactSection({ days }: { days: ClosedDays }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const query = useQuery(closureImpactQuery(days));
  return (
    <Section title={t('closures.impact.title')}>
      <QueryState query={query}>
        {(impact) => (
          <>
            <Banner
              icon="information-circle-outline"
              tone={impact.sessions.length > 0 ? 'wait' : 'neutral'}
              message={impactText(impact)}
            />
            <Rows>
              {impact.sessions.slice(0, shown).map(({ id, className, startAt, bookedCount }) => (
                <Row
                  key={id}
                  title={className}
                  subtitle={format.dateTime(startAt)}
                  value={bookedCount > 0 ? t('closures.impact.booked', { count: bookedCount }) : ''}
                />
              ))}
            </Rows>
            {impact.sessions.length > shown && (
              <Button
                kind="quiet"
                label={t('closures.impact.more')}
                onPress={() => setShown(shown * 2)}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
