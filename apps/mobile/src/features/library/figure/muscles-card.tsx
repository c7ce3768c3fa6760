import { bodySides, type MuscleGroupId } from '@spotset/core/library';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, colors, Inline, radius, sizes, Stack, Text } from '../../../ui';
import { muscleNames } from '../exercise-words';
import { useT } from '../locales';
import { BodyFigure, muscleOpacity } from './body-figure';
import { BODY_FRAME } from './body-shapes';

interface MusclesCardProps {
  primary: readonly MuscleGroupId[];
  secondary: readonly MuscleGroupId[];
}

/** The body from both sides with the working muscles lit, and their names. */
export function MusclesCard({ primary, secondary }: MusclesCardProps): ReactElement {
  const t = useT();
  const keys = [
    { label: t('exercise.primary'), groups: primary, opacity: 1 },
    { label: t('exercise.secondary'), groups: secondary, opacity: muscleOpacity.secondary },
  ].filter(({ groups }) => groups.length > 0);

  return (
    <Card style={styles.card} gap="lg" spokenLabel={t('exercise.muscles')}>
      <Inline aria-hidden justify="center" gap="gutter">
        {bodySides.map((side) => (
          <View key={side} style={styles.figure}>
            <BodyFigure side={side} primary={primary} secondary={secondary} />
          </View>
        ))}
      </Inline>
      <Stack>
        {keys.map(({ label, groups, opacity }) => (
          <Stack key={label} gap="xxs">
            <Inline>
              <View style={[styles.swatch, { opacity }]} />
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </Inline>
            <Text variant="bodyStrong">{muscleNames(groups)}</Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface1 },
  figure: { height: sizes.qr, aspectRatio: BODY_FRAME.width / BODY_FRAME.height },
  swatch: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
