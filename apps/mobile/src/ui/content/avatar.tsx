import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../base/text';
import { radius, sizes, tones } from '../tokens';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const side = large ? sizes.row : sizes.touch;
  return (
    <View aria-hidden style={[styles.avatar, { width: side, height: side }]}>
      <Text variant={large ? 'heading' : 'bodyStrong'} color="secondary" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
});
