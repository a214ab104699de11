import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../dev/testing/createTestApp';
import { navigationRef } from './appNavigation';

const responseDelayMs = 10_000;

function listOpenScreens() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

async function launchWithSlowOperation(endpointName) {
  const app = createTestApp();
  const { password } = app.storeSession();
  app.api.delaysMs[endpointName] = responseDelayMs;
  await app.launch();
  return { ...app, password };
}

/** `currentPassword` defaults to the account's password. */
async function submitSlowPasswordChange(currentPassword?: string) {
  const app = await launchWithSlowOperation('changePassword');
  await app.openScreen('ChangePassword');
  await fillField('Current password', currentPassword ?? app.password);
  await fillField('New password', 'a new password');
  await pressButton('Save password');
  return app;
}

describe('a save that ends after the user has left its screen', () => {
  it('does not close the screen that is open by then', async () => {
    const app = await submitSlowPasswordChange();
    await pressButton('Back');
    await app.openScreen('Invite');

    await advanceTime(responseDelayMs);

    expect(listOpenScreens()).toEqual(['Tabs', 'Invite']);
  });

  it('does not replace the tabs with its result', async () => {
    const app = await launchWithSlowOperation('createSupportRequest');
    await app.openScreen('Support');
    await fillField('Message', 'Hello');
    await pressButton('Send message');
    await pressButton('Back');
    await pressButton('Discard');

    await advanceTime(responseDelayMs);

    expect(listOpenScreens()).toEqual(['Tabs']);
  });

  it('still reports its failure', async () => {
    await submitSlowPasswordChange('not the password');
    await pressButton('Back');

    await advanceTime(responseDelayMs);

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });
});

it('closes only the saved form when another screen has opened over it', async () => {
  const app = await submitSlowPasswordChange();
  await app.openScreen('Notifications');

  await advanceTime(responseDelayMs);

  expect(listOpenScreens()).toEqual(['Tabs', 'Notifications']);
});

it('closes the discard dialog when the pending save succeeds', async () => {
  const app = await launchWithSlowOperation('updateMe');
  await app.openScreen('EditProfile');
  await fillField('Display name', 'Robin');
  await pressButton('Save');
  await pressButton('Close');
  const discardButton = screen.getByRole('button', { name: 'Discard' });

  await advanceTime(responseDelayMs);

  expect(discardButton).not.toBeOnTheScreen();
});
