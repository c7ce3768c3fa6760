import { hasStarted, type ClassSession } from '@spotset/core/classes';
import type { ReactNode } from 'react';
import { useNow, useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { replace } from '../../../shell';
import { Row, Section } from '../../../ui';
import { useT } from '../locales';
import { memberBadge, whereText } from '../parts/session-words';
import { useFortnight } from '../timetable/use-fortnight';

/** The same class on other days, up to the end of next week. */
export function OtherSessions({ session }: { session: ClassSession }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const others = useFortnight(useToday()).filter(
    (other) =>
      other.classTypeId === session.classTypeId &&
      other.id !== session.id &&
      !hasStarted(other, now),
  );
  if (others.length === 0) return null;
  return (
    <Section title={t('detail.otherSessions')} gap="none">
      {others.map((other) => (
        <Row
          key={other.id}
          title={format.dayTime(other.startAt)}
          subtitle={whereText(other)}
          badge={memberBadge(other, now, format)}
          onPress={() => replace('ClassDetail', { id: other.id })}
        />
      ))}
    </Section>
  );
}
