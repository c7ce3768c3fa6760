import { muscleGroupIds, type BodySide, type MuscleGroupId } from '@spotset/core/library';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../ui';
import { musclesPath, silhouettePath } from './body-map';
import { BODY_FRAME } from './body-shapes';

/** How strongly a muscle is inked when it only helps, or does not work at all. */
export const muscleOpacity = { resting: 0.45, secondary: 0.5, secondaryOverResting: 0.35 } as const;

interface BodyFigureProps {
  side: BodySide;
  primary?: readonly MuscleGroupId[];
  secondary?: readonly MuscleGroupId[];
  /** The part of the body to show. */
  frame?: typeof BODY_FRAME;
  /** Draws the unlit muscles as things to tap. */
  inviting?: boolean;
}

/** Its long paths stay as they are while a list's row goes from one exercise to the next. */
const RestingBody = memo(function RestingBody({
  side,
  inviting,
}: Pick<BodyFigureProps, 'side' | 'inviting'>) {
  return (
    <>
      <Path d={silhouettePath} fill={colors.surface3} />
      <Path
        d={musclesPath(side, muscleGroupIds)}
        fill={colors.border}
        fillOpacity={inviting ? 1 : muscleOpacity.resting}
      />
    </>
  );
});

/** Fills its parent. */
export function BodyFigure(props: BodyFigureProps): ReactElement {
  const { side, primary = [], secondary = [], frame = BODY_FRAME, inviting } = props;
  const layers = [
    { groups: secondary, fill: colors.accent, opacity: muscleOpacity.secondaryOverResting },
    { groups: primary, fill: colors.accent, opacity: 1 },
  ];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${frame.x} ${frame.y} ${frame.width} ${frame.height}`}
    >
      <RestingBody side={side} inviting={inviting} />
      {layers.map(({ groups, fill, opacity }, index) => {
        const path = musclesPath(side, groups);
        return path ? <Path key={index} d={path} fill={fill} fillOpacity={opacity} /> : null;
      })}
    </Svg>
  );
}
