import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

const codeLabel = 'Visitor’s code';
const pickup = { kind: 'prize', title: 'Trail T-shirt', prizeVariant: 'XL', visitorName: 'Theo' };

async function openStaffConfirm(deviceState = {}) {
  const app = createTestApp();
  app.api.deal.counterCodes.push(
    {
      kind: 'deal',
      code: 'K7M4XP',
      title: 'Free pretzel',
      terms: 'Taproom only',
      visitorName: 'Rosa',
      expiresAt: '2027-01-13T18:00:40Z',
    },
    { ...pickup, code: 'W9TQ2C' },
  );
  app.api.deal.waitingPickups.push({ ...pickup, id: 'order', occurredAt: '2027-01-10T18:00:00Z' });
  app.phone.device.setState(deviceState);
  app.storeSession({ role: 'staff', staffBreweryId: 'grackle' });
  await app.launch();
  await app.openScreen('StaffConfirm');
  return app;
}

async function enterCode(code) {
  await fillField(codeLabel, code);
  await advanceTime();
}

async function scanCode(text) {
  const app = await openStaffConfirm({ cameraPermission: 'granted' });
  await pressButton('Scan instead');
  await act(async () => app.phone.scanCode(text));
  await advanceTime();
  return app;
}

async function confirmWithLostResponse() {
  const app = await openStaffConfirm();
  await enterCode('K7M4XP');
  app.api.failures.confirmCode = 'lostResponse';
  await pressButton('Confirm');
  delete app.api.failures.confirmCode;
  return app;
}

it('looks up a code pasted in lower case with spaces and a hyphen', async () => {
  await openStaffConfirm();

  await enterCode(' k7m - 4xp ');

  expect(screen.getByText('Valid deal code')).toBeOnTheScreen();
  expect(screen.getByText('Taproom only')).toBeOnTheScreen();
});

it('shows a prize’s variant', async () => {
  await openStaffConfirm();

  await enterCode('W9TQ2C');

  expect(screen.getByText('XL')).toBeOnTheScreen();
});

it('is ready for the next code after a confirmation', async () => {
  await openStaffConfirm();
  await enterCode('K7M4XP');

  await pressButton('Confirm');

  expect(screen.getByText('Free pretzel for Rosa')).toBeOnTheScreen();
  expect(screen.getByLabelText(codeLabel)).toHaveDisplayValue('');
});

it('adds a confirmation to today’s list', async () => {
  await openStaffConfirm();
  await enterCode('K7M4XP');

  await pressButton('Confirm');

  expect(await screen.findByText('12 PM')).toBeOnTheScreen();
});

it('lists the waiting pickups', async () => {
  await openStaffConfirm();

  await pressButton('Pickups waiting', 'tab');

  expect(screen.getByText('Trail T-shirt · XL')).toBeOnTheScreen();
});

it.each([
  ['code_expired', {}, 'Code expired'],
  ['code_unknown', {}, 'Code not found'],
  ['code_cancelled', {}, 'Order canceled'],
  ['code_already_used', { usedAt: '2027-01-13T17:45:00Z' }, /Wed, Jan 13 at 11:45 AM/],
  ['code_wrong_brewery', { codeBreweryId: 'bayou-lantern' }, /only be confirmed at Bayou Lantern/],
])('explains the refusal %s', async (errorCode, details, expectedText) => {
  const app = await openStaffConfirm();
  app.api.failures.lookUpCode = new Refusal(422, errorCode, 'Refused', details);

  await enterCode('K7M4XP');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

it('refuses a code that expires while it is shown', async () => {
  const app = await openStaffConfirm();
  await enterCode('K7M4XP');
  app.api.failures.lookUpCode = new Refusal(422, 'code_expired', 'Code expired');

  await advanceTime(42_000);

  expect(await screen.findByText('Code expired')).toBeOnTheScreen();
});

it('retries a look-up that timed out', async () => {
  const app = await openStaffConfirm();
  app.api.failures.lookUpCode = 'timeout';
  await enterCode('K7M4XP');
  delete app.api.failures.lookUpCode;

  await pressButton('Retry');

  expect(screen.getByText('Valid deal code')).toBeOnTheScreen();
});

it('confirms once when a lost response is retried', async () => {
  const app = await confirmWithLostResponse();

  await pressButton('Retry');

  expect(screen.getByText('Free pretzel for Rosa')).toBeOnTheScreen();
  expect(app.api.deal.confirmations).toHaveLength(1);
});

it('recognizes its own confirmation when the code is entered again after a restart', async () => {
  const app = await confirmWithLostResponse();
  app.api.failures.lookUpCode = new Refusal(409, 'code_already_used', 'Code already used');
  await app.restart();
  await app.openScreen('StaffConfirm');

  await enterCode('K7M4XP');

  expect(await screen.findByText('Free pretzel for Rosa')).toBeOnTheScreen();
  expect(app.api.deal.confirmations).toHaveLength(1);
});

it('looks up a scanned code', async () => {
  await scanCode('K7M4XP');

  expect(screen.getByText('Valid deal code')).toBeOnTheScreen();
});

it('refuses an unrelated QR code without sending it', async () => {
  const app = await scanCode('https://example.com/menu');

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
  expect(app.api.listRequests('lookUpCode')).toEqual([]);
});

it('accepts a typed code when the camera is denied', async () => {
  await openStaffConfirm({ permissionAnswer: 'blocked' });
  await pressButton('Scan instead');
  await pressButton('Allow camera');

  await enterCode('K7M4XP');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByText('Valid deal code')).toBeOnTheScreen();
});

it('remembers the scan mode after a restart', async () => {
  const app = await scanCode('K7M4XP');

  await app.restart();
  await app.openScreen('StaffConfirm');

  expect(screen.getByText('Point the camera at the visitor’s QR code')).toBeOnTheScreen();
});
