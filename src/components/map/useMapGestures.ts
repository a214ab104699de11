import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapProps } from '../../services/nativeViews';
import { panCamera, toPosition, zoomCamera, type Point, type Size } from './camera';
import type { MapCamera } from './useMapCamera';

const zoomStepFactor = 2;
const doubleTapDelayMs = 220;
const maxTapDistancePixels = 16;

function toCenterOffset(x: number, y: number, size: Size): Point {
  'worklet';
  return { x: x - size.width / 2, y: y - size.height / 2 };
}

export function useMapGestures(
  { liveCamera, isMovedByUser, animateCamera, settleCamera }: MapCamera,
  size: Size,
  { isInteractive = false, onMapPress }: Pick<MapProps, 'isInteractive' | 'onMapPress'>,
) {
  function zoomBy(factor: number, pixelOffset: Point = { x: 0, y: 0 }) {
    isMovedByUser.set(true);
    animateCamera(zoomCamera(liveCamera.get(), factor, pixelOffset));
  }

  function finishMove() {
    'worklet';
    isMovedByUser.set(true);
    scheduleOnRN(settleCamera, liveCamera.get());
  }

  const pan = Gesture.Pan()
    .enabled(isInteractive)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(finishMove);
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalOffset = toCenterOffset(focalX, focalY, size);
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focalOffset));
    })
    .onEnd(finishMove);
  const doubleTap = Gesture.Tap()
    .enabled(isInteractive)
    .numberOfTaps(2)
    .maxDelay(doubleTapDelayMs)
    .maxDistance(2 * maxTapDistancePixels)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomBy(zoomStepFactor, toCenterOffset(x, y, size)));
  const singleTap = Gesture.Tap()
    .enabled(onMapPress !== undefined)
    .maxDistance(maxTapDistancePixels)
    .runOnJS(true)
    .onStart(({ x, y }) => onMapPress?.(toPosition(toCenterOffset(x, y, size), liveCamera.get())));

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    tapGesture: Gesture.Exclusive(doubleTap, singleTap),
    zoomIn: () => zoomBy(zoomStepFactor),
    zoomOut: () => zoomBy(1 / zoomStepFactor),
  };
}
