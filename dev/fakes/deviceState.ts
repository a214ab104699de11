import type {
  LocationFailure,
  PermissionName,
  PermissionStatus,
  PositionFix,
} from '../../src/services/locationServices';
import { createEmitter } from '../../src/utils/emitter';
import type { SynchronousStorage } from './fakeStorage';

export const deviceStateKey = 'deviceState';

/** The position of Pecan Hollow Brewing in the demo data and in the in-memory API. */
export const pecanHollowPosition = { lat: 30.2626, lng: -97.7276 };

const metersPerDegreeOfLatitude = 111_195;

export function createFixNear(
  { lat, lng }: { lat: number; lng: number },
  distanceMeters = 0,
  accuracyM = 10,
): PositionFix {
  return { lat: lat - distanceMeters / metersPerDegreeOfLatitude, lng, accuracyM, isMocked: false };
}

export interface DeviceState extends Record<`${PermissionName}Permission`, PermissionStatus> {
  isOnline: boolean;
  isForeground: boolean;
  /** `pending` never produces a fix. */
  position: PositionFix | LocationFailure | 'pending';
  /** What a `requestable` permission becomes when it is requested. */
  permissionAnswer: PermissionStatus;
}

const defaultState: DeviceState = {
  isOnline: true,
  isForeground: true,
  position: createFixNear(pecanHollowPosition, 80),
  locationPermission: 'granted',
  cameraPermission: 'requestable',
  notificationsPermission: 'requestable',
  permissionAnswer: 'granted',
};

/** The conditions that the fakes report. They survive a restart. */
export function createDevice(storage: SynchronousStorage) {
  let state: DeviceState = {
    ...defaultState,
    ...JSON.parse(storage.getItem(deviceStateKey) ?? '{}'),
  };
  const changes = createEmitter<Partial<DeviceState>>();
  return {
    getState: () => state,
    setState(change: Partial<DeviceState>) {
      state = { ...state, ...change };
      storage.setItem(deviceStateKey, JSON.stringify(state));
      changes.emit(change);
    },
    subscribe: changes.subscribe,
    subscribeToField<Field extends keyof DeviceState>(
      field: Field,
      listener: (value: DeviceState[Field]) => void,
    ) {
      return changes.subscribe(change => field in change && listener(state[field]));
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
