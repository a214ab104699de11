import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { OutlineMap } from '../../components/map/OutlineMap';
import { darkTheme, lightTheme, ThemeContext, type Theme } from '../../styles/theme';
import type { MapPin, MapProps } from '../nativeViews';
import { selectPinMap } from './StreetMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PinMap = selectPinMap(true);
const focusBounds = { north: 31, south: 29, east: -96, west: -98 };
const pin: MapPin = {
  id: 'brewery-1',
  kind: 'default',
  position: { lat: 30, lng: -97 },
  accessibilityLabel: 'Pecan Bayou Brewing',
};
const mapPress = { nativeEvent: { coordinate: { latitude: 30, longitude: -97 } } };
const nativeMap = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    northEast: { latitude: 33, longitude: -95 },
    southWest: { latitude: 27, longitude: -99 },
  }),
};

const getMapView = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

function MapFixture({ theme = lightTheme, ...props }: Partial<MapProps> & { theme?: Theme }) {
  return (
    <ThemeContext value={theme}>
      <PinMap accessibilityLabel="Map" pins={[pin]} focusBounds={focusBounds} {...props} />
    </ThemeContext>
  );
}

async function renderReadyMap(props: Partial<MapProps> = {}) {
  render(<MapFixture {...props} />, { createNodeMock: () => nativeMap });
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 600 } } };
  fireEvent(screen.getByLabelText('Map'), 'layout', layoutEvent);
  await act(() => getMapView().props.onMapReady());
}

it.each([
  { platform: 'android', hasKey: false, expectedMap: OutlineMap },
  { platform: 'android', hasKey: true, expectedMap: PinMap },
  { platform: 'ios', hasKey: false, expectedMap: PinMap },
] as const)('selects the map for $platform with hasKey=$hasKey', testCase => {
  jest.replaceProperty(Platform, 'OS', testCase.platform);

  expect(selectPinMap(testCase.hasKey)).toBe(testCase.expectedMap);
});

it('does not create the native map before it has a size', () => {
  render(<MapFixture />);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('reports the visible area once the map is ready', async () => {
  const onViewportChange = jest.fn();

  await renderReadyMap({ onViewportChange });

  expect(onViewportChange).toHaveBeenCalledWith({ north: 33, south: 27, east: -95, west: -99 });
});

it('reports the visible area after a move', async () => {
  const onViewportChange = jest.fn();
  await renderReadyMap({ isInteractive: true, onViewportChange });

  const region = { latitude: 30, longitude: -97, latitudeDelta: 2, longitudeDelta: 4 };
  fireEvent(getMapView(), 'regionChangeComplete', region);

  expect(onViewportChange).toHaveBeenLastCalledWith({ north: 31, south: 29, east: -95, west: -99 });
});

it('moves to new focus bounds with padding', async () => {
  await renderReadyMap();

  screen.rerender(<MapFixture focusBounds={{ north: 34, south: 32, east: -95, west: -99 }} />);

  expect(nativeMap.animateToRegion).toHaveBeenLastCalledWith(
    { latitude: 33, longitude: -97, latitudeDelta: 3, longitudeDelta: 6 },
    0,
  );
});

it('creates a new native map for the dark theme', async () => {
  await renderReadyMap();
  const lightMapView = getMapView();

  screen.rerender(<MapFixture theme={darkTheme} />);

  expect(getMapView()).not.toBe(lightMapView);
  expect(getMapView()).toHaveProp('userInterfaceStyle', 'dark');
});

it('reports a tap on the map', async () => {
  const onMapPress = jest.fn();
  await renderReadyMap({ onMapPress });

  fireEvent.press(getMapView(), mapPress);

  expect(onMapPress).toHaveBeenCalledWith({ lat: 30, lng: -97 });
});

it('does not also report a tap on a pin as a tap on the map', async () => {
  const handlers = { onPinPress: jest.fn(), onMapPress: jest.fn() };
  await renderReadyMap(handlers);

  fireEvent.press(getMarker());
  fireEvent.press(getMapView(), mapPress);

  expect(handlers.onPinPress).toHaveBeenCalledWith('brewery-1');
  expect(handlers.onMapPress).not.toHaveBeenCalled();
});

it("stops tracking a marker's view once it is drawn", async () => {
  await renderReadyMap();

  act(() => jest.advanceTimersByTime(500));

  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

it('draws a marker again when its pin becomes stamped', async () => {
  await renderReadyMap();
  act(() => jest.advanceTimersByTime(500));

  screen.rerender(<MapFixture pins={[{ ...pin, kind: 'stamped' }]} />);

  expect(getMarker()).toHaveProp('tracksViewChanges', true);
});
