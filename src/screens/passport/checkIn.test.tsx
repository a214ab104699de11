import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import {
  createFixNear,
  pecanHollowPosition,
  type DeviceState,
} from '../../../dev/fakes/deviceState';
import {
  launchAsVisitor,
  openCheckIn,
  openPassport,
  pressCheckIn,
} from '../../../dev/testing/checkInFlow';
import { advanceTime, fillField, pressButton } from '../../../dev/testing/createTestApp';

const distantFix = createFixNear(pecanHollowPosition, 2000);
const distanceRefusal = new Refusal(422, 'distance_exceeded', 'Move closer to the brewery', {
  distanceM: 2000,
});

async function openForm(device?: Partial<DeviceState>) {
  const app = await launchAsVisitor(device);
  await openCheckIn(app);
  return app;
}

function listRequestArgs(app: Awaited<ReturnType<typeof openForm>>) {
  return app.api.listRequests('createCheckIn').map(request => request.args);
}

describe('position', () => {
  it('follows the distance without ever disabling Check in', async () => {
    const app = await openForm();
    expect(screen.getByText('You’re close enough · 260 ft away')).toBeOnTheScreen();

    await app.setDeviceState({ position: distantFix });

    expect(screen.getByText('1.2 mi away · Get within 490 ft')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  it('is refined until it is accurate', async () => {
    const app = await openForm({ position: createFixNear(pecanHollowPosition, 0, 400) });
    await pressCheckIn();

    await app.setDeviceState({ position: createFixNear(pecanHollowPosition, 0, 100) });

    expect(listRequestArgs(app)).toMatchObject([{ body: { accuracyM: 100 } }]);
  });

  it('is the most accurate fix when the deadline passes', async () => {
    const app = await openForm({ position: createFixNear(pecanHollowPosition, 0, 400) });
    await pressCheckIn();
    await app.setDeviceState({ position: createFixNear(pecanHollowPosition, 0, 120) });
    await app.setDeviceState({ position: createFixNear(pecanHollowPosition, 0, 300) });

    await advanceTime(10_000);
    await advanceTime();

    expect(listRequestArgs(app)).toMatchObject([{ body: { accuracyM: 120 } }]);
  });

  it('is never a stale fix', async () => {
    const app = await openForm();
    await app.setDeviceState({ position: 'pending' });
    await advanceTime(16_000);

    await pressCheckIn();
    await advanceTime(10_000);

    expect(screen.getByText('We can’t find you yet')).toBeOnTheScreen();
    expect(listRequestArgs(app)).toEqual([]);
  });

  it('can be tried again after a timeout', async () => {
    await openForm({ position: 'pending' });
    await advanceTime(20_000);

    await pressButton('Try again');

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it.each([
    ['granted', 'You’re close enough · 260 ft away'],
    ['requestable', 'Check-in needs your location'],
  ] as const)('follows the permission answer %s', async (permissionAnswer, expectedText) => {
    await openForm({ locationPermission: 'requestable', permissionAnswer });

    await pressButton('Allow location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Location access is off', { locationPermission: 'blocked' }, 'Open Settings', 'app'],
    ['Turn on precise location', { locationPermission: 'approximate' }, 'Open Settings', 'app'],
    [
      'Location services are off',
      { position: 'unavailable' },
      'Turn on location',
      'locationServices',
    ],
  ] as const)('disables Check in with "%s"', async (title, device, action, expectedPage) => {
    const app = await openForm(device);

    await pressButton(action);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
    expect(app.phone.recorded.openedSettingsPages).toEqual([expectedPage]);
  });

  it('warns when out of range offline and still offers to queue', async () => {
    await openForm({ isOnline: false, position: distantFix });
    await pressCheckIn();
    expect(screen.getByText('You look too far away')).toBeOnTheScreen();

    await pressButton('Queue it anyway');

    expect(screen.getByText('Check-in queued')).toBeOnTheScreen();
  });
});

it('leads to Discover from a brewery that takes no check-ins', async () => {
  await openCheckIn(await launchAsVisitor(), 'unknown');

  await pressButton('Find a brewery');

  expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

describe('form', () => {
  it('checks in when the camera is denied', async () => {
    const app = await openForm({ cameraPermission: 'blocked' });
    await pressButton('Take photo');

    await pressCheckIn();

    expect(app.countStamps()).toBe(1);
  });

  it('does not upload a removed photo', async () => {
    const app = await openForm();
    await pressButton('Choose photo');
    await pressButton('Remove photo');

    await pressCheckIn();

    expect(app.countStamps()).toBe(1);
    expect(app.api.listRequests('uploadMedia')).toEqual([]);
  });

  it('accepts a note of 280 code points', async () => {
    const app = await openForm();
    await fillField('Note', '🌵'.repeat(280));

    await pressCheckIn();

    expect(app.api.passport.checkIns[0].note).toBe('🌵'.repeat(280));
  });

  it('asks for a shorter note beyond 280', async () => {
    await openForm();
    await fillField('Note', 'a'.repeat(281));

    await pressCheckIn();

    expect(screen.getByText('Use at most 280 characters')).toBeOnTheScreen();
  });

  it('asks before discarding a note', async () => {
    await openForm();
    await fillField('Note', 'Great patio');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the note for another try after a refusal', async () => {
    const app = await openForm();
    app.api.failures.createCheckIn = distanceRefusal;
    await fillField('Note', 'Great patio');
    await pressCheckIn();

    await pressButton('Try again');

    expect(screen.getByDisplayValue('Great patio')).toBeOnTheScreen();
  });
});

describe('outcome', () => {
  it('celebrates a new stamp with a haptic', async () => {
    const app = await openForm();

    await pressCheckIn();
    await advanceTime(200);

    expect(screen.getByText('That’s 1 of 3 breweries.')).toBeOnTheScreen();
    expect(app.phone.recorded.haptics).toEqual(['success']);
  });

  it('gives no points for a repeat visit', async () => {
    const app = await openForm();
    app.api.passport.addStamp(app.session.user, 'pecan-hollow');

    await pressCheckIn();

    expect(screen.getByText('No new stamp or points')).toBeOnTheScreen();
  });

  it.each([
    ['distance_exceeded', /You were 1.2 mi from Pecan Hollow Brewing/],
    ['already_checked_in', /again on Thu, Jan 14 at 9 AM/],
    ['low_accuracy', /could only place you within 30 ft/],
    ['check_in_expired', /didn’t reach us in time/],
    ['brewery_unavailable', /isn’t part of the passport right now/],
    ['validation_failed', /We couldn’t accept your check-in/],
  ] as const)('explains %s', async (code, expectedText) => {
    const app = await openForm();
    const details = { distanceM: 2000, nextCheckInAt: '2027-01-14T15:00:00Z' };
    app.api.failures.createCheckIn = new Refusal(422, code, 'Refused', details);

    await pressCheckIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('turns a refusal into a review request with its position', async () => {
    const app = await openForm({ position: distantFix });
    app.api.failures.createCheckIn = distanceRefusal;
    await pressCheckIn();

    await pressButton('Ask for a review');
    await fillField('What happened?', 'We were on the patio');
    await pressButton('Send request');
    await openPassport(app);

    expect(app.api.stampReview.reviews).toMatchObject([{ fix: { lat: distantFix.lat } }]);
    expect(screen.getByText('Waiting for review')).toBeOnTheScreen();
    expect(screen.queryByText('Move closer to the brewery')).toBeNull();
  });
});
