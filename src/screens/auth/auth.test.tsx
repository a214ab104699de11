import { screen } from '@testing-library/react-native';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';

async function openSignIn() {
  const app = createTestApp();
  await app.launch();
  await pressButton('Yes, I’m 21 or older');
  return app;
}

async function signIn(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function register(email, password) {
  await pressButton('Create account');
  await fillField('Display name', 'Noah');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

it('offers no way in to someone under 21', async () => {
  await createTestApp().launch();

  await pressButton('Not yet');

  expect(screen.getByText('We’ll save you a seat')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

it('stays signed in after a restart', async () => {
  const app = await openSignIn();
  const { user, password } = app.createAccount();
  await signIn(user.email, password);

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('reports a wrong password', async () => {
  const app = await openSignIn();

  await signIn(app.createAccount().user.email, 'incorrect');

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
});

it('reports an unknown email', async () => {
  await openSignIn();

  await signIn('nobody@example.com', 'incorrect');

  expect(screen.getByText('No account uses that email')).toBeOnTheScreen();
});

it('reports a network that is down and keeps the input', async () => {
  const app = await openSignIn();
  await app.setDeviceState({ isOnline: false });

  await signIn('nobody@example.com', 'incorrect');

  expect(screen.getByText(/^Network down/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
});

it('signs in on Retry after a timeout', async () => {
  const app = await openSignIn();
  const { user, password } = app.createAccount();
  app.api.failures.logIn = 'timeout';
  await signIn(user.email, password);
  delete app.api.failures.logIn;

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

it('offers a password reset for a registered email', async () => {
  const app = await openSignIn();
  const { user, password } = app.createAccount();

  await register(user.email, password);

  expect(screen.getByText('Email already registered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reset password' })).toBeOnTheScreen();
});

it('rejects a short password without a request', async () => {
  const app = await openSignIn();

  await register('noah@example.com', 'short');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(app.api.listRequests('register')).toEqual([]);
});

it('fills in the code of an invite link after the age gate', async () => {
  const app = createTestApp();
  jest
    .spyOn(app.phone.services.links, 'getInitialUrl')
    .mockResolvedValue('brewerycheck://invite/HK7M4XPQ');
  await app.launch();

  await pressButton('Yes, I’m 21 or older');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('HK7M4XPQ');
});

it('shows the privacy notice before registration', async () => {
  await openSignIn();
  await pressButton('Create account');

  await pressButton('Privacy notice');

  expect(await screen.findByText('We never sell your data.')).toBeOnTheScreen();
});

describe('password reset', () => {
  async function openReset() {
    const app = await openSignIn();
    await fillField('Email', app.createAccount().user.email);
    await pressButton('Forgot password?');
    return app;
  }

  async function submitCode(code) {
    await fillField('Reset code', code);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
  }

  it('signs in with the mailed code', async () => {
    const app = await openReset();
    await pressButton('Send code');

    await submitCode(app.api.account.resetCode);

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('stays on the first step for an unknown email', async () => {
    await openReset();
    await fillField('Email', 'nobody@example.com');

    await pressButton('Send code');

    expect(screen.getByText('No account uses that email')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reset code')).toBeNull();
  });

  it('reports a wrong code and keeps the new password', async () => {
    await openReset();
    await pressButton('Send code');

    await submitCode('222222');

    expect(screen.getByText('That code doesn’t match')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });

  it('requests no new code for a user who has one', async () => {
    const app = await openReset();

    await pressButton('I already have a code');

    expect(screen.getByLabelText('Reset code')).toBeOnTheScreen();
    expect(app.api.listRequests('requestPasswordReset')).toEqual([]);
  });

  it('requests a new code from the second step', async () => {
    const app = await openReset();
    await pressButton('Send code');

    await pressButton('Send a new code');

    expect(app.api.listRequests('requestPasswordReset')).toHaveLength(2);
  });
});
