import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, QueryState, Section, Stack, Text } from '../../ui';
import { AssignProgramSheet, type Assignee } from './assign-program-sheet';
import { useEnrolment } from './enrolment-calls';
import { useT } from './locales';
import { programSummary } from './program-words';
import { ProgressLine } from './progress-parts';
import { useProgressOf } from './use-progress';

/** For staff: the program that a member follows, and the way to assign another. */
export function MemberProgram(member: Assignee): ReactElement {
  const t = useT();
  const query = useEnrolment(member.userId);
  const progress = useProgressOf(member.userId);
  const [assigning, setAssigning] = useState(false);

  return (
    <Stack>
      <QueryState query={query} skeleton="rows">
        {() =>
          progress ? (
            <Card>
              <Stack gap="xxs">
                <Text variant="row">{progress.program.name}</Text>
                <Text color="muted">{programSummary(progress.program)}</Text>
                {!progress.next && <Badge tone="good" label={t('progress.complete')} />}
              </Stack>
              <ProgressLine progress={progress} />
            </Card>
          ) : (
            <Text color="secondary">{t('assign.none', { name: member.name })}</Text>
          )
        }
      </QueryState>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={t('assign.action')}
        onPress={() => setAssigning(true)}
      />
      {assigning && <AssignProgramSheet {...member} onClose={() => setAssigning(false)} />}
    </Stack>
  );
}

export function MemberProgramSection(member: Assignee): ReactElement {
  const t = useT();
  return (
    <Section title={t('program')}>
      <MemberProgram {...member} />
    </Section>
  );
}
