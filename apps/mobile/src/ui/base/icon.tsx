import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones, type ColorName, type Tone } from '../tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ name, tone = 'neutral', large }: IconDiscProps): ReactElement {
  const side = large ? sizes.row : sizes.touch;
  return (
    <View style={[styles.disc, { width: side, height: side, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={large ? 'lg' : 'md'} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
