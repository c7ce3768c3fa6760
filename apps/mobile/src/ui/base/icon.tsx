import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones, type ColorName, type Tone } from '../tokens';

/** Ionicons draws no sports, so these come from Material's set. */
const sports = {
  'sport-boxing': 'sports-mma',
  'sport-cycling': 'directions-bike',
  'sport-gymnastics': 'sports-gymnastics',
  'sport-rowing': 'rowing',
  'sport-running': 'directions-run',
  'sport-swimming': 'pool',
  'sport-yoga': 'self-improvement',
} as const;
type Sport = keyof typeof sports;

export type IconName = keyof typeof Ionicons.glyphMap | Sport;

// Left alone, a browser fetches a font when its first icon is drawn, which may be offline.
void Promise.allSettled([Ionicons.loadFont(), MaterialIcons.loadFont()]);

function isSport(name: IconName): name is Sport {
  return name in sports;
}

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const side = sizes.icon[size];
  const look = { size: side, color: colors[color] };
  return (
    <View aria-hidden style={[styles.centred, { width: side, height: side }]}>
      {isSport(name) ? (
        <MaterialIcons name={sports[name]} {...look} />
      ) : (
        <Ionicons name={name} {...look} />
      )}
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ name, tone = 'neutral', large }: IconDiscProps): ReactElement {
  const side = large ? sizes.row : sizes.touch;
  return (
    <View
      style={[
        styles.centred,
        styles.disc,
        { width: side, height: side, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={name} size={large ? 'lg' : 'md'} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.pill },
});
