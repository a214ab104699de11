import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { MapPinView } from '../../components/map/MapPinView';
import { minTouchTarget } from '../../styles/metrics';
import type { MapPin } from '../nativeViews';
import { toLatLng } from './mapRegion';

const trackingDurationMs = 500;

/** Android draws a marker from a snapshot of its view, so a new appearance needs a new marker. */
export function getMarkerKey({ id, kind, text, isSelected }: MapPin): string {
  return [id, kind, text, Boolean(isSelected)].join('/');
}

export function StreetMarker({ pin, onPress }: { pin: MapPin; onPress(pinId: string): void }) {
  // Tracking redraws the snapshot continuously. It runs only until the SVG icon has been drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), trackingDurationMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.accessibilityLabel}
      anchor={{ x: 0.5, y: 0.5 }}
      coordinate={toLatLng(pin.position)}
      onPress={() => onPress(pin.id)}
      stopPropagation
      tracksViewChanges={isTracking}
      zIndex={pin.isSelected ? 1 : 0}
    >
      {/* Android reads the marker's label, and iOS the label of its view. */}
      <View accessible role="button" aria-label={pin.accessibilityLabel} style={styles.touchTarget}>
        <MapPinView pin={pin} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
