import accounts from '../../dev/accounts.json';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('age gate', async ({ app }) => {
  await app.launch();
  await captureScreen(app, 'auth/age-gate');

  await app.getButton('Not yet').click();
  await captureScreen(app, 'auth/age-gate-underage');
});

test('sign-in and registration', async ({ app }) => {
  await app.launch();
  await app.getButton('Yes, I’m 21 or older').click();
  await captureScreen(app, 'auth/sign-in');

  await app.getField('Email').fill('nobody@example.com');
  await app.getField('Password').fill('incorrect');
  await app.getButton('Sign in').click();
  await expect(app.getText('No account uses that email')).toBeVisible();
  await captureScreen(app, 'auth/sign-in-unknown-email');

  await app.setDeviceState({ isOnline: false });
  await app.getField('Email').fill(accounts.visitor.email);
  await app.getField('Password').fill(accounts.visitor.password);
  await app.getButton('Sign in').click();
  await captureScreen(app, 'auth/sign-in-offline');

  await app.setDeviceState({ isOnline: true });
  await app.getButton('Create account').click();
  await captureScreen(app, 'auth/register');

  await app.getField('Display name').fill('Rosa');
  await app.getField('Password').fill(accounts.visitor.password);
  await app.getButton('Create account').click();
  await expect(app.getText('Email already registered')).toBeVisible();
  await captureScreen(app, 'auth/register-email-taken');
});
