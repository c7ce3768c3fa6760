import { barWeight, fromKg, plateSizes, platesFor } from '@spotset/core/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n';
import { colors, Inline, sizes, space, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { usePreferences } from '../use-preferences';

const SMALLEST = space.lg;
const LARGEST = sizes.touch;

/** One side of the bar, loaded for the weight in the field. */
export function Plates({ weightKg }: { weightKg: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const preferences = usePreferences();
  const { unit } = preferences;
  const bar = barWeight(preferences);
  const loading = platesFor(fromKg(weightKg, unit), bar, unit);
  if (!loading) return null;

  const { perSide, short } = loading;
  const heightOf = (plate: number): number =>
    SMALLEST + (LARGEST - SMALLEST) * Math.sqrt(plate / Math.max(...plateSizes[unit]));
  const plates = perSide.map((plate) => format.number(plate)).join(' + ');
  return (
    <Inline gap="md">
      <View aria-hidden style={styles.sleeve}>
        <View style={styles.bar} />
        {perSide.map((plate, index) => (
          <View key={index} style={[styles.plate, { height: heightOf(plate) }]} />
        ))}
      </View>
      <Stack gap="none" grow>
        <Text variant="bodyStrong">
          {plates ? t('plates.perSide', { plates, unit }) : t('plates.barOnly')}
        </Text>
        <Text variant="caption" color={short > 0 ? 'wait' : 'muted'}>
          {short > 0 ? t('plates.short', { bar, short, unit }) : t('plates.bar', { bar, unit })}
        </Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  sleeve: {
    minWidth: sizes.button,
    height: LARGEST,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.md,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: space.xs,
    borderRadius: space.xxs,
    backgroundColor: colors.border,
  },
  plate: { width: space.sm, borderRadius: space.xxs, backgroundColor: colors.accent },
});
