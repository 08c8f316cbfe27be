import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import type { KeyDrawing, PathLayer, TextRun } from './keyDrawing';

/** Widening translucent strokes stand in for a blur filter, which is slow on Android. */
const LABEL_GLOW_STROKES = [
  { radiusFraction: 1.2, opacity: 0.08 },
  { radiusFraction: 0.6, opacity: 0.14 },
];

/**
 * On iOS, react-native-svg picks the family's face that is nearest to the weight, 400 by default,
 * which turns Inter-Medium into Inter-Regular. The other families have one face, and neither
 * platform synthesizes bold at this weight.
 */
const LABEL_FONT_WEIGHT = '500';

const LayerPath = memo(function LayerPathView(layer: PathLayer): ReactElement {
  const { pathData, color, opacity, strokeWidth } = layer;
  return strokeWidth === 0 ? (
    <Path d={pathData} fill={color} fillOpacity={opacity} />
  ) : (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
    />
  );
});

interface RunTextProps extends Omit<TextRun, 'paint'> {
  color: string;
  glowRadius: number;
}

const RunText = memo(function RunTextView(props: RunTextProps): ReactElement {
  const { text, color, glowRadius, ...run } = props;
  const textProps = { ...run, fontWeight: LABEL_FONT_WEIGHT };
  return (
    <>
      {glowRadius > 0 &&
        LABEL_GLOW_STROKES.map(({ radiusFraction, opacity }) => (
          <Text
            key={radiusFraction}
            {...textProps}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={glowRadius * radiusFraction}
            strokeLinejoin="round"
          >
            {text}
          </Text>
        ))}
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
});

interface DrawingViewProps {
  /** Drawn in order. */
  drawings: KeyDrawing[];
  /** Size of the drawing's coordinate system. */
  size: { width: number; height: number };
  scale: number;
  hasLabelGlow?: boolean;
  testID?: string;
}

/** Draws over its parent's top left corner. It takes no touches and is hidden from screen readers. */
export function DrawingView({
  drawings,
  size: { width, height },
  scale,
  hasLabelGlow = true,
  testID,
}: DrawingViewProps): ReactElement {
  return (
    <View aria-hidden testID={testID} style={styles.container}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {drawings.map(({ layers, textRuns }, drawingIndex) => (
          <Fragment key={drawingIndex}>
            {layers.map((layer, index) => (
              <LayerPath key={index} {...layer} />
            ))}
            {textRuns.map(({ paint, ...run }, index) => (
              <RunText
                key={index}
                {...run}
                color={paint.labelColor}
                glowRadius={hasLabelGlow ? paint.labelGlowRadius : 0}
              />
            ))}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
