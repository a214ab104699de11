import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapProps } from '../../services/nativeViews';
import { defineStyles } from '../../styles/theme';
import { getPinBox } from './boxes';
import { expandSize, isWithinSize, projectPosition, toPixelOffset, type Size } from './camera';
import { findScaleBarBox, getZoomButtonsBox, ScaleBar, ZoomButtons } from './MapControls';
import { isCloseUp } from './mapScale';
import { OutlineDrawing } from './OutlineDrawing';
import { OutlineMarker } from './OutlineMarker';
import { overscanPixels, useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

/** A map of Texas drawn from bundled outlines. It needs no map service and works offline. */
export function OutlineMap(props: MapProps) {
  const { pins, isInteractive = false } = props;
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const size = measuredSize ?? windowSize;
  const mapCamera = useMapCamera(props, size);
  const { moveGesture, tapGesture, zoomIn, zoomOut } = useMapGestures(mapCamera, size, props);
  const { liveCamera, drawnCamera } = mapCamera;
  const nearbyPins = pins.filter(pin =>
    isWithinSize(
      toPixelOffset(projectPosition(pin.position), drawnCamera),
      expandSize(size, overscanPixels),
    ),
  );
  const pinBoxes = nearbyPins.map(pin => getPinBox(pin, drawnCamera));
  const scaleBarBox = findScaleBarBox(size, pinBoxes, isInteractive);
  const zoomButtonsBox = isInteractive ? getZoomButtonsBox(size) : undefined;
  const labelObstacles = [...pinBoxes, scaleBarBox, zoomButtonsBox].filter(
    box => box !== undefined,
  );

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setMeasuredSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      onLayout={updateSize}
      style={[styles.map, isCloseUp(drawnCamera) && styles.land]}
    >
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={[styles.content, !measuredSize && styles.unmeasured]}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              {measuredSize && (
                <OutlineDrawing
                  // Remounting applies a new drawing and its transform in the same frame.
                  key={`${drawnCamera.x} ${drawnCamera.y} ${drawnCamera.unitsPerPixel}`}
                  camera={drawnCamera}
                  liveCamera={liveCamera}
                  size={measuredSize}
                  overscan={isInteractive ? overscanPixels : 0}
                  obstacles={labelObstacles}
                  line={props.line}
                  circle={props.circle}
                />
              )}
            </View>
          </GestureDetector>
          {nearbyPins.map(pin => (
            <OutlineMarker
              key={pin.id}
              pin={pin}
              liveCamera={liveCamera}
              onPress={props.onPinPress}
            />
          ))}
        </View>
      </GestureDetector>
      {measuredSize && scaleBarBox && <ScaleBar camera={drawnCamera} box={scaleBarBox} />}
      {isInteractive && <ZoomButtons onZoomIn={zoomIn} onZoomOut={zoomOut} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.primaryTint },
  land: { backgroundColor: colors.passportBackground },
  content: { flex: 1 },
  unmeasured: { opacity: 0 },
}));
