import { useEffect, useRef, useState, type ComponentType } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Circle, Polyline, type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutStyles } from '../../components/common/Layout';
import { OutlineMap } from '../../components/map/OutlineMap';
import { toTint } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { MapProps } from '../nativeViews';
import { toBounds, toLatLng, toPaddedRegion } from './mapRegion';
import { getMarkerKey, StreetMarker } from './StreetMarker';

const moveDurationMs = 300;
/** iOS can also report a tap on a marker as a tap on the map, after its double-tap delay. */
const duplicatePressWindowMs = 600;

/** Google Maps crashes without a key. iOS uses MapKit, which needs none. */
export function selectPinMap(hasGoogleMapsKey: boolean): ComponentType<MapProps> {
  return Platform.OS === 'android' && !hasGoogleMapsKey ? OutlineMap : StreetMap;
}

function StreetMap(props: MapProps) {
  const { isDark } = useTheme();
  // Google Maps throws when it fits bounds into a view without a size.
  const [hasSize, setHasSize] = useState(false);
  const acceptsTouches = Boolean(props.isInteractive || props.onPinPress || props.onMapPress);
  return (
    <View
      aria-label={props.accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      pointerEvents={acceptsTouches ? 'auto' : 'none'}
      style={layoutStyles.fill}
    >
      {/* Android reads `userInterfaceStyle` only when it creates the map. */}
      {hasSize && <SizedStreetMap key={isDark ? 'dark' : 'light'} {...props} />}
    </View>
  );
}

function SizedStreetMap({
  pins,
  focusBounds,
  line = [],
  circle,
  isInteractive = false,
  onPinPress,
  onMapPress,
  onViewportChange,
}: MapProps) {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const pinPressedAt = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toPaddedRegion(focusBounds));
  const durationMs = isInteractive && !isMotionReduced ? moveDurationMs : 0;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(toPaddedRegion(focusBounds), durationMs);
    }
  }, [isReady, focusBounds, durationMs]);

  async function handleMapReady() {
    setIsReady(true);
    const corners = await mapRef.current?.getMapBoundaries();
    if (corners) {
      const { latitude: north, longitude: east } = corners.northEast;
      const { latitude: south, longitude: west } = corners.southWest;
      onViewportChange?.({ north, south, east, west });
    }
  }

  function handlePinPress(pinId: string) {
    pinPressedAt.current = Date.now();
    onPinPress?.(pinId);
  }

  function handleMapPress({ nativeEvent: { coordinate } }: MapPressEvent) {
    if (Date.now() - pinPressedAt.current > duplicatePressWindowMs) {
      onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region => onViewportChange?.(toBounds(region))}
      onPress={handleMapPress}
      style={layoutStyles.fill}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          fillColor={toTint(colors.primary)}
          strokeColor={colors.primary}
          strokeWidth={2}
        />
      )}
      {line.length > 1 && (
        <Polyline coordinates={line.map(toLatLng)} strokeColor={colors.primary} strokeWidth={3} />
      )}
      {pins.map(pin => (
        <StreetMarker key={getMarkerKey(pin)} pin={pin} onPress={handlePinPress} />
      ))}
    </MapView>
  );
}
