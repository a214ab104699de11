import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationService, PositionWatch } from '../locationServices';
import { createLocationService } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const watchNativePosition = Geolocation.watchPosition as jest.Mock;
const isLocationEnabled = jest.fn();
let location: LocationService;

function startWatch(accuracy: PositionWatch['accuracy'] = 'precise') {
  const watch = { accuracy, onFix: jest.fn(), onFailure: jest.fn() };
  return { ...watch, unsubscribe: location.watchPosition(watch) };
}

function emitPosition({ accuracy = 12, ageMs = 0, mocked = false } = {}) {
  const [onPosition] = watchNativePosition.mock.lastCall;
  const coords = { latitude: 30.26, longitude: -97.74, accuracy };
  onPosition({ coords, timestamp: Date.now() - ageMs, mocked });
}

async function emitError(code: number) {
  const [, onError] = watchNativePosition.mock.lastCall;
  await onError({ code, PERMISSION_DENIED: 1 });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  isLocationEnabled.mockResolvedValue(true);
  location = createLocationService(isLocationEnabled);
});

describe('options', () => {
  it('never prompts, and selects the fused provider', () => {
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      locationProvider: 'playServices',
    });
  });

  it('asks for every uncached GPS position in a precise watch', () => {
    startWatch('precise');

    expect(watchNativePosition.mock.lastCall[2]).toMatchObject({
      enableHighAccuracy: true,
      maximumAge: 0,
      distanceFilter: 0,
    });
  });

  it('avoids high accuracy in a coarse watch, which the approximate permission would fail', () => {
    startWatch('coarse');

    expect(watchNativePosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
  });
});

describe('overlapping watches', () => {
  it('serves both from one native watch', () => {
    const [first, second] = [startWatch(), startWatch()];

    emitPosition();

    expect(watchNativePosition).toHaveBeenCalledTimes(1);
    expect(first.onFix).toHaveBeenCalledTimes(1);
    expect(second.onFix).toHaveBeenCalledTimes(1);
  });

  it('switches to high accuracy when a precise watch joins a coarse one', () => {
    startWatch('coarse');
    startWatch('precise');

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(watchNativePosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
  });

  it('keeps the native watch while one remains', () => {
    startWatch();
    startWatch().unsubscribe();

    jest.advanceTimersByTime(2000);

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('stops the native watch two seconds after the last one ends', () => {
    startWatch().unsubscribe();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();

    jest.advanceTimersByTime(2000);

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it.each([
    { ageMs: 10_000, expectedCount: 1 },
    { ageMs: 10_001, expectedCount: 0 },
  ])('replays $expectedCount fix of age $ageMs ms to a new watch', ({ ageMs, expectedCount }) => {
    startWatch();
    emitPosition();
    jest.advanceTimersByTime(ageMs);

    expect(startWatch().onFix).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('fixes', () => {
  it('reports the untyped mocked flag', () => {
    const { onFix } = startWatch();

    emitPosition({ mocked: true });

    expect(onFix).toHaveBeenCalledWith({ lat: 30.26, lng: -97.74, accuracyM: 12, isMocked: true });
  });

  it.each([{ ageMs: 60_000 }, { accuracy: -1 }])('skips an iOS position with %j', position => {
    const { onFix } = startWatch();

    emitPosition(position);

    expect(onFix).not.toHaveBeenCalled();
  });

  it('accepts a position on an Android phone whose clock is an hour ahead', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { onFix } = startWatch();

    emitPosition({ ageMs: 3_600_000 });

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('reports nothing to an ended watch', () => {
    const { onFix, onFailure, unsubscribe } = startWatch();
    unsubscribe();

    emitPosition();
    jest.runAllTimers();

    expect(onFix).not.toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('times out after 20 seconds without a fix', () => {
    const { onFailure } = startWatch();

    jest.advanceTimersByTime(20_000);

    expect(onFailure).toHaveBeenCalledWith('timeout');
  });

  it('reports a denied permission', async () => {
    const { onFailure } = startWatch();

    await emitError(1);

    expect(onFailure).toHaveBeenCalledWith('denied');
  });

  it('reports that location services are off', async () => {
    isLocationEnabled.mockResolvedValue(false);
    const { onFailure } = startWatch();

    await emitError(2);

    expect(onFailure).toHaveBeenCalledWith('unavailable');
  });

  it('ignores a transient error before the first fix', async () => {
    const { onFailure } = startWatch();

    await emitError(2);
    emitPosition();
    jest.runAllTimers();

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('restarts a failed native watch on a retry', async () => {
    const failedWatch = startWatch();
    await emitError(1);

    failedWatch.unsubscribe();
    startWatch();

    expect(watchNativePosition).toHaveBeenCalledTimes(2);
  });
});
