import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '../tokens';

export interface GradientProps extends ViewProps {
  /** Which of the tokens' gradients. */
  index: number;
}

export function Gradient({ index, ...view }: GradientProps): ReactElement {
  return <LinearGradient {...view} colors={gradients[index] ?? gradients[0]} />;
}
