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
