import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../DeviceServices';
import { createSerialExecutor } from './serialExecutor';

const service = 'org.brewerycheck.app.session';
const installMarkerKey = 'installMarker';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  // Otherwise a slow save could finish after a sign-out and restore the session.
  const runSerially = createSerialExecutor();

  /** The iOS keychain outlives an uninstall, and `storage` does not. */
  async function clearPreviousInstallation() {
    if ((await storage.getItem(installMarkerKey)) === null) {
      await clearSecret();
      await storage.setItem(installMarkerKey, 'true');
    }
  }

  async function loadSecret() {
    await clearPreviousInstallation();
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  }

  async function saveSecret(secret: string) {
    await clearPreviousInstallation();
    const result = await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service=${service}`);
    }
  }

  async function clearSecret() {
    await Keychain.resetGenericPassword({ service });
  }

  return {
    loadSecret: () => runSerially(loadSecret),
    saveSecret: secret => runSerially(() => saveSecret(secret)),
    clearSecret: () => runSerially(clearSecret),
  };
}
