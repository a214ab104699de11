import { createFixNear, pecanHollowPosition } from '../../dev/fakes/deviceState';
import { launchOnCheckIn, nearbyBreweryName } from '../support/checkInFlow';
import {
  advanceServerClock,
  checkInAt,
  earnStamps,
  findBrewery,
  registerVisitor,
} from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

test('new stamp', async ({ app }) => {
  const session = await registerVisitor();
  await earnStamps(session, 24);
  await launchOnCheckIn(app, session);
  await app.getField('Note').fill('Live music on the patio. Worth the walk.');
  await captureScreen(app, 'check-in/form');

  await app.getButton('Take photo').click();
  await expect(app.getButton('Remove photo')).toBeVisible();
  await captureScreen(app, 'check-in/form-photo');

  await app.getButton('Check in').click();
  await expect(app.getHeading('Stamp earned!')).toBeVisible();
  await captureScreen(app, 'check-in/stamp-earned');

  await app.getButton('Share').click();
  await expect(app.getButton('Share image')).toBeEnabled();
  await captureScreen(app, 'check-in/share');
});

test('repeat visit', async ({ app }) => {
  const session = await registerVisitor();
  await checkInAt(session, await findBrewery(session, nearbyBreweryName));
  await launchOnCheckIn(app, session);
  await app.getButton('Check in').click();
  await expect(app.getHeading('Already checked in today')).toBeVisible();
  await captureScreen(app, 'check-in/already-checked-in');

  await launchOnCheckIn(app, session);
  await advanceServerClock('25h');
  await app.getButton('Check in').click();
  await expect(app.getHeading('Welcome back!')).toBeVisible();
  await captureScreen(app, 'check-in/repeat-visit');
});

test('out of range and offline', async ({ app }) => {
  const position = createFixNear(pecanHollowPosition, 2000);
  await launchOnCheckIn(app, await registerVisitor(), { position });
  await captureScreen(app, 'check-in/out-of-range');

  await app.getButton('Check in').click();
  await expect(app.getHeading('Move closer to the brewery')).toBeVisible();
  await captureScreen(app, 'check-in/move-closer');

  await app.getButton('Try again').click();
  await app.setDeviceState({ isOnline: false });
  await app.getButton('Check in').click();
  await expect(app.getButton('Queue it anyway')).toBeVisible();
  await captureScreen(app, 'check-in/offline-warning');

  await app.getButton('Queue it anyway').click();
  await expect(app.getHeading('Check-in queued')).toBeVisible();
  await captureScreen(app, 'check-in/queued');

  await app.getButton('Done').click();
  await app.setDeviceState({ position: createFixNear(pecanHollowPosition) });
  await expect(app.getText('You’re here · check-in queued')).toBeVisible();
  await captureScreen(app, 'discover/list-queued');
});

test('denied permissions', async ({ app }) => {
  await launchOnCheckIn(app, await registerVisitor(), {
    locationPermission: 'requestable',
    permissionAnswer: 'requestable',
    cameraPermission: 'blocked',
  });
  await app.getButton('Allow location').click();
  await expect(app.getHeading('Check-in needs your location')).toBeVisible();
  await captureScreen(app, 'check-in/location-denied');

  await app.setDeviceState({ permissionAnswer: 'granted' });
  await app.getButton('Allow location').click();
  await app.getButton('Take photo').click();
  await expect(app.getText(/^Camera access is off/)).toBeVisible();
  await captureScreen(app, 'check-in/camera-denied');
});

test('check-in without a brewery', async ({ app }) => {
  const session = await registerVisitor();
  await app.launch({ session });
  await app.openScreen('CheckIn', { breweryId: 'unknown' });
  await expect(app.getButton('Find a brewery')).toBeVisible();
  await captureScreen(app, 'check-in/unavailable');

  for (const response of ['pending', 'error'] as const) {
    await interceptApi(app, '/breweries', response);
    await app.launch({ session });
    await app.openScreen('CheckIn', { breweryId: 'unknown' });
    await captureScreen(app, `check-in/${response}`);
  }
});

const locationStates = {
  'location-request': { locationPermission: 'requestable' },
  'location-blocked': { locationPermission: 'blocked' },
  'location-approximate': { locationPermission: 'approximate' },
  'location-off': { position: 'unavailable' },
  'location-timeout': { position: 'timeout' },
  locating: { position: 'pending' },
  'weak-signal': { position: createFixNear(pecanHollowPosition, 90, 240) },
} as const;

test('location states', async ({ app }) => {
  const session = await registerVisitor();
  for (const [name, device] of Object.entries(locationStates)) {
    await launchOnCheckIn(app, session, device);
    await captureScreen(app, `check-in/${name}`);
  }
});
