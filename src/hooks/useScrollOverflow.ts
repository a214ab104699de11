import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The two heights are rounded separately. */
const roundingTolerancePixels = 1;

/** Reports whether the content of the `ScrollView` that gets `measurementProps` exceeds its height. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const measurementProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  return {
    hasOverflow: contentHeight - viewportHeight > roundingTolerancePixels,
    measurementProps,
  };
}
