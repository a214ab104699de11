import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { MapProps } from '../../services/nativeViews';
import { toTint } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { Box } from './boxes';
import { expandSize, projectPosition, toPixelOffset, type Camera, type Size } from './camera';
import { layOutCityLabels } from './cityLabels';
import { getMetersPerPixel, isCloseUp } from './mapScale';
import { buildGridLines, buildPathData, getCenteredViewBox } from './svgPath';
import { getTexasGeometry } from './texasGeometry';

interface OutlineDrawingProps extends Pick<MapProps, 'line' | 'circle'> {
  camera: Camera;
  liveCamera: SharedValue<Camera>;
  size: Size;
  /** Pixels to draw beyond each edge of `size`. */
  overscan: number;
  /** The pins and controls, which labels avoid. */
  obstacles: Box[];
}

const gridSpacingPixels = 48;

/**
 * Everything under the pins, drawn for `camera` on a canvas little larger than the view at any
 * zoom. A transform keeps it aligned with `liveCamera` until the next drawing.
 */
export function OutlineDrawing(props: OutlineDrawingProps) {
  const { camera, liveCamera, size, overscan, line, circle } = props;
  const { colors } = useTheme();
  const canvasSize = useMemo(() => expandSize(size, overscan), [size, overscan]);
  const paths = useMemo(() => buildBasePaths(camera, canvasSize), [camera, canvasSize]);
  const alignmentStyle = useAnimatedStyle(() => {
    const offset = toPixelOffset(camera, liveCamera.get());
    const scale = camera.unitsPerPixel / liveCamera.get().unitsPerPixel;
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }] };
  });
  const circleCenter = circle && toPixelOffset(projectPosition(circle.center), camera);

  return (
    <Animated.View
      aria-hidden
      style={[styles.canvas, canvasSize, { left: -overscan, top: -overscan }, alignmentStyle]}
    >
      <Svg {...canvasSize} viewBox={getCenteredViewBox(canvasSize)} fill="none">
        <Rect
          x={-canvasSize.width / 2}
          y={-canvasSize.height / 2}
          {...canvasSize}
          fill={colors.primaryTint}
        />
        <Path
          d={paths.state}
          fill={colors.passportBackground}
          stroke={colors.inputBorder}
          strokeOpacity={0.6}
          strokeLinejoin="round"
        />
        <Path d={paths.grid} stroke={colors.inputBorder} strokeOpacity={0.12} />
        <Path
          d={paths.counties}
          stroke={colors.inputBorder}
          strokeOpacity={0.28}
          strokeWidth={isCloseUp(camera) ? 1.5 : 0.75}
        />
        {circle && circleCenter && (
          <Circle
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={circle.radiusMeters / getMetersPerPixel(camera)}
            fill={toTint(colors.primary)}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        )}
        {line && (
          <Path
            d={buildPathData([line.map(projectPosition)], camera, canvasSize)}
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <CityLabels {...props} />
    </Animated.View>
  );
}

function buildBasePaths(camera: Camera, canvasSize: Size) {
  const { stateRings, countyBorders } = getTexasGeometry();
  const gridLines = isCloseUp(camera) ? buildGridLines(camera, canvasSize, gridSpacingPixels) : [];
  return {
    state: buildPathData(stateRings, camera, canvasSize),
    counties: buildPathData(countyBorders, camera, canvasSize),
    grid: buildPathData(gridLines, camera, canvasSize),
  };
}

function CityLabels({ camera, size, obstacles }: OutlineDrawingProps) {
  const labels = layOutCityLabels(getTexasGeometry().cities, camera, size, obstacles);
  return labels.map(({ name, x, y, width, height }) => (
    <AppText
      key={name}
      variant="tag"
      color="textMuted"
      align="center"
      allowFontScaling={false}
      style={[
        styles.label,
        { minWidth: width, marginLeft: x - width / 2, marginTop: y - height / 2 },
      ]}
    >
      {name}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  label: { position: 'absolute', left: '50%', top: '50%' },
});
