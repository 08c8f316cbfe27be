import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import {
  AXIS_INTERVAL_COUNT,
  createWpmAxis,
  findNearestPointIndex,
} from '../domain/history/chartData';
import { useColors } from '../styles/appTheme';
import { SPACING } from '../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';

const MAX_DOT_COUNT = 24;
const AXIS_FONT_SIZE = 11;
const Y_LABEL_WIDTH = 22;
/** The padding that chart-kit puts around its plot. */
const PLOT_INSETS = { left: 18 + Y_LABEL_WIDTH, right: 18 };

interface WpmChartProps {
  /** Describes the chart for screen readers. */
  label: string;
  /** At least one point, in ascending order of `x`. */
  points: readonly { x: number; wpm: number }[];
  /** Up to three, spread evenly from the first point to the last. */
  xLabels: readonly string[];
  height: number;
  selectedIndex?: number;
  onSelect?(index: number): void;
}

function getLabelAlignment(index: number, labelCount: number): 'left' | 'center' | 'right' {
  const middleIndex = (labelCount - 1) / 2;
  if (index === middleIndex) {
    return 'center';
  }
  return index < middleIndex ? 'left' : 'right';
}

/** A line chart that reaches into the side padding of its card. */
export function WpmChart({
  label,
  points,
  xLabels,
  height,
  selectedIndex,
  onSelect,
}: WpmChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  // chart-kit chooses its own ticks, so values are plotted in grid steps to get one tick per step.
  const { minWpm, stepWpm } = createWpmAxis(points.map(point => point.wpm));
  const data = points.map(({ x, wpm }) => ({ x, steps: (wpm - minWpm) / stepWpm }));
  const selectPointAt = (locationX: number): void => {
    const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
    onSelect?.(findNearestPointIndex(points, (locationX - PLOT_INSETS.left) / plotWidth));
  };
  return (
    <View
      testID="wpm-chart"
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {/* chart-kit's own selection fires on touch down, so it would also fire for each scroll. */}
      <View
        style={[styles.plot, { height }]}
        onStartShouldSetResponder={() => onSelect !== undefined}
        onResponderRelease={event => selectPointAt(event.nativeEvent.locationX)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={label}
            data={data}
            xKey="x"
            series={[{ yKey: 'steps', color: colors.link, strokeWidth: 2.5 }]}
            width={width}
            height={height}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.divider,
              mutedText: colors.secondaryText,
              typography: { fontFamily: FONT_FAMILY.regular, axisLabelSize: AXIS_FONT_SIZE },
            }}
            curve="monotone"
            area
            areaFill={{ fromOpacity: 0.22, toOpacity: 0.03 }}
            showDots={points.length <= MAX_DOT_COUNT}
            dots={{ radius: 3, fill: colors.card, stroke: 'series', strokeWidth: 2 }}
            activeDot={{ visible: true, radius: 6, fill: 'series', stroke: colors.card }}
            showHorizontalGridLines
            yDomain={[0, AXIS_INTERVAL_COUNT]}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            formatYLabel={steps => String(minWpm + steps * stepWpm)}
            labelStrategy="hide"
            legend={false}
            crosshair={{ color: colors.link, strokeDasharray: [3, 3] }}
            selectedIndex={selectedIndex}
          />
        )}
      </View>
      <View aria-hidden style={styles.xAxis}>
        {xLabels.map((xLabel, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.xLabel, { textAlign: getLabelAlignment(index, xLabels.length) }]}
          >
            {xLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -SPACING.lg, marginRight: -SPACING.md },
  plot: { pointerEvents: 'box-only' },
  xAxis: {
    flexDirection: 'row',
    marginTop: -SPACING.xs,
    paddingLeft: PLOT_INSETS.left,
    paddingRight: PLOT_INSETS.right,
  },
  xLabel: { flex: 1, fontSize: AXIS_FONT_SIZE, lineHeight: 14 },
});
