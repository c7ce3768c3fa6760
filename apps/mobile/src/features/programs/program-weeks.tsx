import { sessionsOfWeek, type Program } from '@spotset/core/programs';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { navigate } from '../../shell';
import {
  colors,
  Icon,
  Pressable,
  QueryState,
  Row,
  Rows,
  sizes,
  space,
  Text,
  toggled,
  Badge,
  type BadgeProps,
} from '../../ui';
import { sessionRow } from '../training/sessions/session-row';
import { useWorkoutSessions } from '../training/use-workout-sessions';
import { useT } from './locales';
import type { Progress } from './use-progress';

interface ProgramWeeksProps {
  program: Program;
  /** Hers, if she follows this program. */
  progress: Progress | undefined;
}

/** The plan, week by week. The week that she is in starts open. */
export function ProgramWeeks({ program, progress }: ProgramWeeksProps): ReactElement {
  const t = useT();
  const sessions = useWorkoutSessions();
  const [flipped, setFlipped] = useState<number[]>([]);
  const currentWeek = progress?.next?.week ?? 1;
  const currentIndex = progress?.enrolment.currentIndex ?? -1;
  const done: BadgeProps = { label: t('detail.done'), tone: 'good', icon: 'checkmark' };

  const badgeAt = (index: number): BadgeProps | null => {
    if (index === currentIndex) return { label: t('detail.next'), tone: 'accent' };
    return index < currentIndex ? done : null;
  };
  // Only the next session advances the program. Any other starts as an ordinary workout.
  const placeAt = (index: number): { enrolmentId?: string; index?: string } =>
    index === currentIndex ? { enrolmentId: progress?.enrolment.id, index: String(index) } : {};
  const weekRows = (week: number): ReactElement => {
    const planned = sessionsOfWeek(program, week);
    const open = (week === currentWeek) !== flipped.includes(week);
    return (
      <Rows key={week}>
        <Pressable
          aria-expanded={open}
          onPress={() => setFlipped(toggled(flipped, week))}
          style={styles.week}
        >
          <Text variant="row" color={open ? 'text' : 'secondary'} grow>
            {t('detail.week', { week })}
          </Text>
          {planned.every(({ index }) => index < currentIndex) && <Badge {...done} />}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
        </Pressable>
        {open &&
          planned.map(({ index, sessionId: id }) => {
            const session = sessions.byId.get(id);
            return (
              session && (
                <Row
                  key={index}
                  {...sessionRow(session)}
                  badge={badgeAt(index)}
                  onPress={() => navigate('WorkoutSession', { id, ...placeAt(index) })}
                />
              )
            );
          })}
      </Rows>
    );
  };

  return (
    <QueryState query={sessions.query} skeleton="rows">
      {() => (
        <Rows>{Array.from({ length: program.weeks }, (_, index) => weekRows(index + 1))}</Rows>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  week: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: sizes.line,
    borderColor: colors.hairline,
  },
});
