import { bodySides, type BodySide, type MuscleGroupId } from '@spotset/core/library';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Inline, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { BodyFigure } from './body-figure';
import { muscleAt } from './body-map';
import { BODY_FRAME } from './body-shapes';

interface ChartProps {
  /** A finger has come down on this group, and will probably pick it. */
  onAim: (group: MuscleGroupId) => void;
  onPick: (group: MuscleGroupId) => void;
}

function TappableFigure({ side, onAim, onPick }: ChartProps & { side: BodySide }): ReactElement {
  const width = useRef(BODY_FRAME.width);
  const [pressed, setPressed] = useState<MuscleGroupId>();

  const muscleUnder = ({ nativeEvent }: GestureResponderEvent): MuscleGroupId | undefined => {
    const scale = BODY_FRAME.width / width.current;
    return muscleAt(side, {
      x: BODY_FRAME.x + nativeEvent.locationX * scale,
      y: BODY_FRAME.y + nativeEvent.locationY * scale,
    });
  };
  const press = (event: GestureResponderEvent): void => {
    const group = muscleUnder(event);
    setPressed(group);
    if (group) onAim(group);
  };
  const release = (event: GestureResponderEvent): void => {
    const group = muscleUnder(event);
    setPressed(undefined);
    if (group) onPick(group);
  };

  return (
    <View
      testID={`body-${side}`}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={press}
      onResponderRelease={release}
      onResponderTerminate={() => setPressed(undefined)}
      style={styles.figure}
    >
      <View style={styles.drawing}>
        <BodyFigure side={side} primary={pressed && [pressed]} inviting />
      </View>
    </View>
  );
}

/** Screen readers skip it: put the same groups beside it as buttons. */
export function AnatomyChart(props: ChartProps): ReactElement {
  const t = useT();
  return (
    <Inline aria-hidden>
      {bodySides.map((side) => (
        <Stack key={side} gap="xs" grow>
          <TappableFigure side={side} {...props} />
          <Text variant="label" color="muted" align="center">
            {t(`side.${side}`)}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: BODY_FRAME.width / BODY_FRAME.height },
  // A touch is measured from the view that it lands on, which must be the figure's own.
  drawing: { flex: 1, pointerEvents: 'none' },
});
