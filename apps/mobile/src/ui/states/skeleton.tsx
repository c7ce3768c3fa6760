import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '../base/layout';
import { useT } from '../locales';
import { colors, radius, sizes, space } from '../tokens';
import { Pulsing } from './pulsing';

export interface SkeletonProps {
  shape?: 'rows' | 'cards' | 'detail';
  count?: number;
  /** Holds a place without pulsing, which would keep the phone drawing though nothing loads. */
  still?: boolean;
}

function Lines(): ReactElement {
  return (
    <Stack gap="sm" grow>
      <View style={[styles.line, styles.long]} />
      <View style={[styles.line, styles.short]} />
    </Stack>
  );
}

/** Stands in for content that is on its way, when nothing is cached. */
export function Skeleton({ shape = 'rows', count = 4, still }: SkeletonProps): ReactElement {
  const t = useT();
  const Shapes = still ? View : Pulsing;
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Shapes style={styles.shapes}>
        {shape === 'detail' && <View style={[styles.block, styles.picture]} />}
        {Array.from({ length: count }, (_, index) => (
          <Inline key={index} gap="md" style={shape === 'cards' ? styles.card : styles.row}>
            {shape !== 'detail' && (
              <View style={[styles.block, shape === 'cards' ? styles.thumbnail : styles.disc]} />
            )}
            <Lines />
          </Inline>
        ))}
      </Shapes>
    </View>
  );
}

const styles = StyleSheet.create({
  shapes: { gap: space.md },
  block: { borderRadius: radius.card, backgroundColor: colors.surface3 },
  picture: { aspectRatio: 16 / 9 },
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.surface1 },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.button },
  row: { height: sizes.row - space.md },
  disc: { width: sizes.touch, height: sizes.touch, borderRadius: radius.pill },
  line: { height: space.md, borderRadius: radius.pill, backgroundColor: colors.surface3 },
  long: { width: '72%' },
  short: { width: '44%' },
});
