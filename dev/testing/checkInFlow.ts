import type { DeviceState } from '../fakes/deviceState';
import { advanceTime, createTestApp, pressButton } from './createTestApp';

type TestApp = ReturnType<typeof createTestApp>;

/** Launches signed in and online, so that the cache is filled, and then applies `device`. */
export async function launchAsVisitor(device: Partial<DeviceState> = {}) {
  const app = createTestApp();
  const session = app.storeSession();
  await app.launch();
  await app.setDeviceState(device);
  return { ...app, session, countStamps: () => app.api.passport.listStamps(session.user).length };
}

export function openCheckIn(app: TestApp, breweryId = 'pecan-hollow') {
  return app.openScreen('CheckIn', { breweryId });
}

export async function pressCheckIn() {
  await pressButton('Check in');
  // The first pass stores the entry, and the second sends it.
  await advanceTime();
}

export async function submitCheckIn(app: TestApp, breweryId?: string) {
  await openCheckIn(app, breweryId);
  await pressCheckIn();
}

export function openPassport(app: TestApp) {
  return app.openScreen('Tabs', { screen: 'Passport' });
}
