import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapProps } from '../../services/nativeViews';
import { getVisibleBounds, toPixelOffset, type Camera, type Size } from './camera';
import { getFocusCamera } from './focusCamera';

/** How far the drawing extends beyond each edge of the view, in pixels. */
export const overscanPixels = 120;

const moveDurationMs = 260;
const maxScaleDrift = 1.4;

function needsRedraw(camera: Camera, drawnCamera: Camera): boolean {
  'worklet';
  const offset = toPixelOffset(drawnCamera, camera);
  const scale = drawnCamera.unitsPerPixel / camera.unitsPerPixel;
  return (
    Math.hypot(offset.x, offset.y) > overscanPixels * 0.75 ||
    Math.max(scale, 1 / scale) > maxScaleDrift
  );
}

/**
 * `liveCamera` changes on the UI thread in every frame of a move. `drawnCamera` is the React state
 * that the SVG is drawn for: it catches up when a move ends or would outrun the drawing.
 */
export function useMapCamera(
  { focusBounds, isInteractive = false, onViewportChange }: MapProps,
  size: Size,
) {
  const [settledCamera, setSettledCamera] = useState(() =>
    getFocusCamera(focusBounds, size, isInteractive),
  );
  const [drawnCamera, setDrawnCamera] = useState(settledCamera);
  const liveCamera = useSharedValue(settledCamera);
  const isMovedByUser = useSharedValue(false);

  function settleCamera(camera: Camera) {
    setDrawnCamera(camera);
    setSettledCamera(camera);
  }

  function animateCamera(camera: Camera) {
    liveCamera.set(
      withTiming({ ...camera }, { duration: moveDurationMs }, isFinished => {
        if (isFinished) {
          scheduleOnRN(settleCamera, camera);
        }
      }),
    );
  }

  useAnimatedReaction(
    () => needsRedraw(liveCamera.get(), drawnCamera),
    isStale => {
      if (isStale) {
        scheduleOnRN(setDrawnCamera, { ...liveCamera.get() });
      }
    },
  );

  const fitFocusBounds = useEffectEvent(() => {
    const camera = getFocusCamera(focusBounds, size, isInteractive);
    isMovedByUser.set(false);
    liveCamera.set({ ...camera });
    settleCamera(camera);
  });
  useLayoutEffect(() => fitFocusBounds(), [focusBounds]);
  useLayoutEffect(() => {
    if (!isMovedByUser.get()) {
      fitFocusBounds();
    }
  }, [isMovedByUser, size.width, size.height]);

  const reportViewport = useEffectEvent(() => {
    onViewportChange?.(getVisibleBounds(settledCamera, size));
  });
  useEffect(() => reportViewport(), [settledCamera, size.width, size.height]);

  return { liveCamera, drawnCamera, isMovedByUser, animateCamera, settleCamera };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
