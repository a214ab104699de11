// All watches share one native watch. The library ignores the options of a second watch and reuses
// watch IDs, and its `getCurrentPosition` crashes on Android when requests overlap.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  LocationFailure,
  LocationService,
  PositionFix,
  PositionWatch,
} from '../locationServices';

type Accuracy = PositionWatch['accuracy'];
type Timer = ReturnType<typeof setTimeout>;

interface NativeWatch {
  id: number;
  accuracy: Accuracy;
  hasFailed?: boolean;
  latest?: { fix: PositionFix; receivedAt: number };
}

/** Neither platform applies the `timeout` option to a watch. */
const firstFixTimeoutMs = 20_000;
/** Play Services starts a watch asynchronously, and a stop before that leaves GPS running. */
const stopDelayMs = 2_000;
/** The system recomputes an approximate position only a few times an hour. */
const maxFixAgeMs = { precise: 10_000, coarse: 30 * 60_000 };
const nativeOptions = {
  precise: { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0, interval: 1_000 },
  coarse: { enableHighAccuracy: false, maximumAge: maxFixAgeMs.coarse, distanceFilter: 0 },
};

export function createLocationService(isLocationEnabled: () => Promise<boolean>): LocationService {
  const timeoutsByWatch = new Map<PositionWatch, Timer>();
  let nativeWatch: NativeWatch | undefined;
  let stopTimer: Timer | undefined;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // `auto` uses only GPS, which rarely answers indoors. Without Play Services it is the fallback.
    locationProvider: 'playServices',
  });

  function syncNativeWatch() {
    const watches = [...timeoutsByWatch.keys()];
    const accuracy = watches.some(watch => watch.accuracy === 'precise') ? 'precise' : 'coarse';
    if (watches.length === 0) {
      stopNativeWatch();
    } else if (nativeWatch?.accuracy !== accuracy || nativeWatch.hasFailed) {
      stopNativeWatch();
      const id = Geolocation.watchPosition(handlePosition, handleError, nativeOptions[accuracy]);
      nativeWatch = { id, accuracy };
    }
  }

  function stopNativeWatch() {
    if (nativeWatch) {
      Geolocation.clearWatch(nativeWatch.id);
      nativeWatch = undefined;
    }
  }

  function handlePosition(response: GeolocationResponse) {
    if (!nativeWatch || !isUsablePosition(response, nativeWatch.accuracy)) {
      return;
    }
    const fix = toPositionFix(response);
    nativeWatch.latest = { fix, receivedAt: Date.now() };
    nativeWatch.hasFailed = false;
    notifyWatches(watch => watch.onFix(fix));
  }

  async function handleError(error: GeolocationError) {
    if (error.code === error.PERMISSION_DENIED) {
      reportFailure('denied');
    } else if (!(await isLocationEnabled())) {
      // With location services on, the same code only means that there is no fix yet.
      reportFailure('unavailable');
    }
  }

  function reportFailure(failure: LocationFailure) {
    if (nativeWatch) {
      nativeWatch.hasFailed = true;
    }
    notifyWatches(watch => watch.onFailure(failure));
  }

  function notifyWatches(notifyWatch: (watch: PositionWatch) => void) {
    for (const [watch, timeout] of [...timeoutsByWatch]) {
      clearTimeout(timeout);
      notifyWatch(watch);
    }
  }

  return {
    watchPosition(watch) {
      const timeout = setTimeout(() => watch.onFailure('timeout'), firstFixTimeoutMs);
      timeoutsByWatch.set(watch, timeout);
      clearTimeout(stopTimer);
      syncNativeWatch();

      const latest = nativeWatch?.latest;
      if (latest && Date.now() - latest.receivedAt <= maxFixAgeMs[watch.accuracy]) {
        clearTimeout(timeout);
        watch.onFix(latest.fix);
      }

      return () => {
        clearTimeout(timeout);
        timeoutsByWatch.delete(watch);
        clearTimeout(stopTimer);
        stopTimer = setTimeout(syncNativeWatch, stopDelayMs);
      };
    },
  };
}

function isUsablePosition({ coords, timestamp }: GeolocationResponse, accuracy: Accuracy): boolean {
  // iOS ignores `maximumAge` in a watch and starts with a cached position. Android applies the
  // option, and its timestamps can come from GPS, so they are not comparable with the phone's clock.
  const isStale = Platform.OS === 'ios' && Date.now() - timestamp > maxFixAgeMs[accuracy];
  // iOS marks invalid coordinates with a negative accuracy.
  return !isStale && coords.accuracy >= 0;
}

function toPositionFix(response: GeolocationResponse & { mocked?: boolean }): PositionFix {
  const { latitude, longitude, accuracy } = response.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy, isMocked: response.mocked === true };
}
