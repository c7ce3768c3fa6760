import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { gradients } from '../tokens';
import type { GradientProps } from './gradient';

const fills = StyleSheet.create(
  Object.fromEntries(
    gradients.map((colors, index) => [
      index,
      { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle,
    ]),
  ),
);

/** Plain CSS. In a browser, expo-linear-gradient measures each view and then draws it again. */
export function Gradient({ index, style, ...view }: GradientProps): ReactElement {
  return <View {...view} style={[style, fills[index]]} />;
}
