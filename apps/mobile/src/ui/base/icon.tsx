import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { isLoaded } from 'expo-font';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';
import { radius, sizes, tones, type ColorName, type Tone } from '../tokens';
import { stylesFor } from './styles-for';
import { inks } from './text';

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

const iconSets = [Ionicons, MaterialIcons];

// Left alone, a browser fetches a font when its first icon is drawn, which may be offline.
const loading = Promise.allSettled(iconSets.map((set) => set.loadFont()));

/** A browser knows the fonts at once and fills them in later. A phone must have them first. */
const useFontsLoaded = create<boolean>((setLoaded) => {
  void loading.then(() => setLoaded(true));
  return iconSets.every((set) => isLoaded(set.getFontFamily()));
});

function isSport(name: IconName): name is Sport {
  return name in sports;
}

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/**
 * Always decoration: the control or text beside it carries the meaning. It is one glyph in one text,
 * since the sets' own components are several layers deep, which a long list feels.
 */
export const Icon = memo(function Icon({ name, size = 'md', color = 'text' }: IconProps) {
  const loaded = useFontsLoaded();
  const glyph = isSport(name) ? MaterialIcons.glyphMap[sports[name]] : Ionicons.glyphMap[name];
  const font = isSport(name) ? styles.sport : styles.plain;
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={[styles.glyph, boxes[size], inks[color], loaded && font]}
    >
      {loaded && String.fromCodePoint(Number(glyph))}
    </Text>
  );
});

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ name, tone = 'neutral', large }: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, large && styles.large, tints[tone]]}>
      <Icon name={name} size={large ? 'lg' : 'md'} color={tones[tone].color} />
    </View>
  );
}

const boxes = stylesFor(sizes.icon, (side) => ({
  width: side,
  height: side,
  fontSize: side,
  lineHeight: side,
}));
const tints = stylesFor(tones, ({ tint }) => ({ backgroundColor: tint }));
const styles = StyleSheet.create({
  glyph: { flexShrink: 0, textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
  plain: { fontFamily: Ionicons.getFontFamily() },
  sport: { fontFamily: MaterialIcons.getFontFamily() },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: { width: sizes.row, height: sizes.row },
});
