import { useWindowDimensions } from 'react-native';

const minLargeFontScale = 1.3;

/** Whether the phone's text size needs a layout that gives text more width. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= minLargeFontScale;
}
