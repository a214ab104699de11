import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { MapPin } from '../../services/nativeViews';
import { minTouchTarget } from '../../styles/metrics';
import { Touchable } from '../common/Touchable';
import { projectPosition, toPixelOffset, type Camera } from './camera';
import { MapPinView } from './MapPinView';

interface OutlineMarkerProps {
  pin: MapPin;
  liveCamera: SharedValue<Camera>;
  onPress?(pinId: string): void;
}

/** A pin that follows the camera on the UI thread and keeps its size. */
export function OutlineMarker({ pin, liveCamera, onPress }: OutlineMarkerProps) {
  const { x, y } = projectPosition(pin.position);
  const positionStyle = useAnimatedStyle(() => {
    const offset = toPixelOffset({ x, y }, liveCamera.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  const isPressable = onPress !== undefined && pin.kind !== 'visitor';
  return (
    <Animated.View
      style={[
        styles.marker,
        pin.isSelected && styles.selected,
        !isPressable && styles.passThrough,
        positionStyle,
      ]}
    >
      {isPressable ? (
        <Touchable
          aria-label={pin.accessibilityLabel}
          onPress={() => onPress(pin.id)}
          style={styles.target}
        >
          <MapPinView pin={pin} />
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={pin.accessibilityLabel} style={styles.target}>
          <MapPinView pin={pin} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: '50%', top: '50%', margin: -minTouchTarget / 2 },
  selected: { zIndex: 1 },
  passThrough: { pointerEvents: 'none' },
  target: {
    width: minTouchTarget,
    height: minTouchTarget,
    // On Android a radius creates a background, which stops a tap from also reaching the map.
    borderRadius: minTouchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
