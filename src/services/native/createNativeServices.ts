import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  getBuildNumber,
  getBundleId,
  getVersion,
  isLocationEnabled,
} from 'react-native-device-info';
import type { DeviceServices } from '../DeviceServices';
import { subscribeToForeground } from './appState';
import { createKeyValueStorage } from './asyncStorage';
import { CameraCodeScanner } from './CameraCodeScanner';
import { readBuildConfiguration } from './configuration';
import { pickSpreadsheet } from './documentPicker';
import {
  deletePersistentFile,
  getPersistentUri,
  persistFile,
  writeTemporaryFile,
} from './fileSystem';
import { createLocationService } from './geolocation';
import { playFeedback } from './haptics';
import { cropPhoto } from './imageCropper';
import { pickPhoto } from './imagePicker';
import { createTokenStorage } from './keychain';
import { linkService } from './linking';
import { createNetworkService } from './netInfo';
import { createPushService } from './notifee';
import { createPermissionService } from './permissions';
import { startCrashReports } from './sentry';
import { openShareSheet } from './share';
import { selectPinMap } from './StreetMap';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { createUuid } from './uuid';
import { captureView } from './viewShot';

/** Call it once, before the app renders. */
export function createNativeServices(): DeviceServices {
  const { apiUrl, sentryDsn, hasGoogleMapsKey } = readBuildConfiguration();
  const appVersion = getVersion();
  const crashReports = startCrashReports({
    dsn: sentryDsn,
    bundleId: getBundleId(),
    appVersion,
    buildNumber: getBuildNumber(),
  });
  const keyValueStorage = createKeyValueStorage(createUuid);
  const permissions = createPermissionService(isLocationEnabled);

  return {
    configuration: { apiUrl, appVersion },
    createUuid,
    hideSplashScreen() {
      BootSplash.hide({ fade: true }).catch(crashReports.reportError);
    },
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    subscribeToForeground,
    clipboard: { copyText: text => Clipboard.setString(text) },
    crashReports,
    files: {
      persistFile,
      getPersistentUri,
      deletePersistentFile,
      pickSpreadsheet,
      writeTemporaryFile,
      captureView: view => captureView(view, writeTemporaryFile),
      // React Native's FormData streams a file from `uri`, and does not accept a real Blob.
      toFormDataPart: async ({ uri, name, type }) => ({ uri, name, type } as unknown as Blob),
    },
    haptics: { playFeedback },
    keyValueStorage,
    links: linkService,
    location: createLocationService(isLocationEnabled),
    network: createNetworkService(apiUrl),
    permissions,
    photos: { pickPhoto: source => pickPhoto(source, permissions), cropPhoto },
    push: createPushService(keyValueStorage, createUuid),
    share: { openShareSheet },
    tokenStorage: createTokenStorage(keyValueStorage),
    views: {
      CodeScanner: CameraCodeScanner,
      DateTimePicker: SystemDateTimePicker,
      PinMap: selectPinMap(hasGoogleMapsKey),
    },
  };
}
