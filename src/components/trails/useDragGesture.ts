import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const activationPixels = 8;

/** The pan gesture of a `ReorderableList`, and whether a finger is on the list now. */
export function useDragGesture() {
  const isTouching = useSharedValue(false);
  const [dragGesture] = useState(() =>
    Gesture.Pan()
      // A vertical-only drag leaves the horizontal back swipe to the navigator.
      .activeOffsetY([-activationPixels, activationPixels])
      .onTouchesDown(() => isTouching.set(true))
      .onTouchesUp(() => isTouching.set(false))
      .onTouchesCancelled(() => isTouching.set(false)),
  );
  return { dragGesture, isTouching };
}
