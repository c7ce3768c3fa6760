import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import { useFormat } from '../../i18n';
import { Inline } from '../base/layout';
import { Text } from '../base/text';
import { colors, sizes, space, typography } from '../tokens';
import { chartScale } from './chart-scale';

export interface ChartPoint {
  /** When, in words: "7 Jan". */
  label: string;
  value: number;
}

interface LineChartProps {
  /** What is charted. Screen readers hear it, followed by the latest points. */
  label: string;
  /** At least two, the oldest first. */
  points: readonly ChartPoint[];
  unit?: string;
}

const AXIS_WIDTH = sizes.touch;
const MOST_DOTS = 26;

interface PlotProps {
  values: number[];
  width: number;
}

/** It is slow to draw, and a sync reads the same values again several times. */
const Plot = memo(
  function Plot({ values, width }: PlotProps) {
    const format = useFormat();
    const { from, step, sections } = chartScale(values);
    return (
      <GiftedLineChart
        data={values.map((value) => ({ value: value - from }))}
        width={width}
        height={sizes.chart}
        disableScroll
        initialSpacing={space.sm}
        endSpacing={0}
        spacing={(width - 2 * space.sm) / Math.max(1, values.length - 1)}
        maxValue={step * sections}
        noOfSections={sections}
        yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, index) =>
          format.number(from + index * step),
        )}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={styles.axisText}
        yAxisThickness={0}
        xAxisColor={colors.hairline}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.hairline}
        color={colors.accent}
        thickness={sizes.indicator}
        dataPointsColor={colors.accent}
        dataPointsRadius={sizes.dot / 2}
        hideDataPoints={values.length > MOST_DOTS}
        areaChart
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.28}
        endOpacity={0}
      />
    );
  },
  (was, is) => was.width === is.width && was.values.join() === is.values.join(),
);

export function LineChart({ label, points, unit = '' }: LineChartProps): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const spoken = points
    .slice(-MOST_DOTS)
    .map((point) => `${point.label} ${format.number(point.value)} ${unit}`.trim());

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spoken.join('; ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.plot}>
        {plotWidth > 0 && <Plot values={points.map(({ value }) => value)} width={plotWidth} />}
      </View>
      <Inline justify="between" style={styles.dates}>
        {[points[0], points.at(-1)].map((point, index) => (
          <Text key={index} variant="caption" color="muted">
            {point?.label}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: sizes.chart + space.gutter, overflow: 'hidden', pointerEvents: 'none' },
  axisText: { ...typography.tab, color: colors.muted },
  dates: { paddingLeft: AXIS_WIDTH },
});
