import { View } from 'react-native';
import type { MapProps } from '../../services/nativeViews';

export function OutlineMap({ accessibilityLabel }: MapProps) {
  return <View aria-label={accessibilityLabel} />;
}
