import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Inline, Stack } from '../base/layout';
import { Text } from '../base/text';
import { colors, space } from '../tokens';

const NAME = 'Spotset';

/** Three beads in a row, two filled. */
function Mark({ height }: { height: number }): ReactElement {
  return (
    <Svg width={height * 3.5} height={height} viewBox="0 0 70 20">
      <Circle cx={10} cy={10} r={10} fill={colors.accent} />
      <Circle cx={35} cy={10} r={10} fill={colors.accent} />
      <Circle cx={60} cy={10} r={8.4} fill="none" stroke={colors.text} strokeWidth={3.2} />
    </Svg>
  );
}

export function Wordmark({ large }: { large?: boolean }): ReactElement {
  const Lockup = large ? Stack : Inline;
  return (
    <Lockup accessible role="img" aria-label={NAME} gap="sm">
      <Mark height={large ? space.gutter : space.md} />
      <Text variant={large ? 'display' : 'heading'} allowFontScaling={false}>
        {NAME}
      </Text>
    </Lockup>
  );
}
