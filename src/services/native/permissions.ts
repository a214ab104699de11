import { Linking, Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import type { PermissionName, PermissionService, PermissionStatus } from '../locationServices';

/** `request` may show the system prompt. */
type Operation = 'check' | 'request';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const preciseLocationPurposeKey = 'CheckIn';

const statusesByResult: Record<Permissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export function createPermissionService(
  isLocationEnabled: () => Promise<boolean>,
): PermissionService {
  async function queryPermission(name: PermissionName, operation: Operation) {
    if (name === 'camera') {
      return queryCamera(operation);
    }
    if (name === 'notifications') {
      return queryNotifications(operation);
    }
    // With location services off, the library reports `granted` on Android and `blocked` on iOS.
    if (!(await isLocationEnabled())) {
      return 'unavailable';
    }
    return Platform.OS === 'ios' ? queryIosLocation(operation) : queryAndroidLocation(operation);
  }

  return {
    getStatus: name => queryPermission(name, 'check'),
    requestPermission: name => queryPermission(name, 'request'),
    openSettings: page =>
      page === 'locationServices' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Permissions.openSettings('application'),
  };
}

async function queryCamera(operation: Operation): Promise<PermissionStatus> {
  const { ANDROID, IOS } = Permissions.PERMISSIONS;
  const result = await Permissions[operation](Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA);
  return statusesByResult[result];
}

async function queryNotifications(operation: Operation): Promise<PermissionStatus> {
  const response =
    operation === 'check'
      ? await Permissions.checkNotifications()
      : await Permissions.requestNotifications(['alert', 'sound']);
  return statusesByResult[response.status];
}

async function queryAndroidLocation(operation: Operation): Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = Permissions.PERMISSIONS.ANDROID;
  const queryMultiple =
    operation === 'check' ? Permissions.checkMultiple : Permissions.requestMultiple;
  // Android 12 ignores a request for the fine permission alone.
  const results = await queryMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const isApproximate =
    results[ACCESS_FINE_LOCATION] !== 'granted' && results[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'approximate' : statusesByResult[results[ACCESS_FINE_LOCATION]];
}

async function queryIosLocation(operation: Operation): Promise<PermissionStatus> {
  const { LOCATION_WHEN_IN_USE } = Permissions.PERMISSIONS.IOS;
  // A request shows one prompt: for the permission or, once that is granted, for precision.
  const shouldRequestPrecision =
    operation === 'request' && (await Permissions.check(LOCATION_WHEN_IN_USE)) === 'granted';
  const result = await Permissions[operation](LOCATION_WHEN_IN_USE);
  if (result !== 'granted') {
    return statusesByResult[result];
  }
  if (shouldRequestPrecision) {
    // It rejects when iOS declines to show the prompt, which leaves the accuracy unchanged.
    await Permissions.requestLocationAccuracy({ purposeKey: preciseLocationPurposeKey }).catch(
      () => {},
    );
  }
  return (await Permissions.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}
