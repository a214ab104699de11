import { launchAtSignIn, waitForMail } from '../support/accounts';
import { apiUrl } from '../support/environment';
import { findBrewery, logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

test('password reset', async ({ app }) => {
  const { email } = (await registerVisitor()).user;
  await launchAtSignIn(app);
  await app.openScreen('ResetPassword', { email });
  await captureScreen(app, 'auth/reset-email');

  await app.getButton('Send code').click();
  await app.getField('Reset code').fill('ABC234');
  await app.getField('New password').fill('a new password');
  await app.getButton('Save and sign in').click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'auth/reset-wrong-code');

  await app.page.goto('about:blank');
  await app.page.setContent((await waitForMail(email)).htmlBody);
  await captureScreen(app, 'web/reset-mail');
});

test('profile', async ({ app }) => {
  await app.launch({
    session: await logInAs('visitor'),
    device: { notificationsPermission: 'granted' },
  });
  await app.openTab('Profile');
  await captureScreen(app, 'profile/top');

  await app.getText(/^Brewery Check 1/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'profile/bottom');

  await app.getButton(/^Appearance/).click();
  await captureScreen(app, 'profile/appearance');
});

test('profile of staff and of an admin', async ({ app }) => {
  for (const role of ['staff', 'admin'] as const) {
    await app.launch({ session: await logInAs(role) });
    await app.openTab('Profile');
    await captureScreen(app, `profile/${role}`);
  }
});

test('profile offline with a waiting check-in', async ({ app }) => {
  const session = await registerVisitor({ displayName: 'Maximiliana Featherstonehaugh' });
  const brewery = await findBrewery(session, 'Pecan Hollow Brewing');
  await app.launch({ session });
  await interceptApi(app, '/checkins', 'pending');
  await app.openScreen('CheckIn', { breweryId: brewery.id });
  const checkInRequest = app.page.waitForRequest(
    request => request.method() === 'POST' && request.url().endsWith('/checkins'),
  );
  await app.getButton('Check in').click();
  await checkInRequest;
  await app.setDeviceState({ isOnline: false });
  await app.restart();
  await app.openTab('Profile');
  await captureScreen(app, 'profile/offline');

  await app.getButton('Sign out').click();
  await captureScreen(app, 'profile/sign-out-warning');
});

test('profile forms', async ({ app }) => {
  await app.launch({ session: await logInAs('newVisitor') });
  await app.openScreen('ChangePassword');
  await captureScreen(app, 'profile/change-password');

  await app.openScreen('EditProfile');
  await app.getButton('Take photo').click();
  await captureScreen(app, 'profile/edit');

  await app.openScreen('DeleteAccount');
  await captureScreen(app, 'profile/delete');

  await app.getField('Password').fill('not submitted');
  await app.getButton('Delete my account').click();
  await captureScreen(app, 'profile/delete-confirmation');
});

test('privacy notice and licenses', async ({ app }) => {
  await app.launch({ session: await logInAs('newVisitor') });
  await app.openScreen('PrivacyNotice');
  await expect(app.getHeading('What we keep')).toBeVisible();
  await captureScreen(app, 'profile/privacy');

  await app.openScreen('Licenses');
  await captureScreen(app, 'profile/licenses');

  await app.getButton(/^axios/).click();
  await captureScreen(app, 'profile/license-text');
});

test('invite', async ({ app }) => {
  await app.launch({
    session: await logInAs('visitor'),
    device: { notificationsPermission: 'granted' },
  });
  await app.openScreen('Invite');
  await expect(app.getText('points earned')).toBeVisible();
  await captureScreen(app, 'invite/full');

  for (const response of ['pending', 'error'] as const) {
    await interceptApi(app, '/me/referrals', response);
    await app.launch({ session: await logInAs('newVisitor') });
    await app.openScreen('Invite');
    await captureScreen(app, `invite/${response}`);
  }
});

test('web pages', async ({ app }) => {
  const { user } = await logInAs('visitor');
  await app.page.goto(`${apiUrl}/invite/${user.referralCode}`);
  await captureScreen(app, 'web/invite');

  await app.page.goto(`${apiUrl}/privacy`);
  await captureScreen(app, 'web/privacy');

  await app.page.goto(`${apiUrl}/delete-account`);
  await app.getField('Email').fill(user.email);
  await app.getField('Password').fill('incorrect');
  await app.page.getByRole('checkbox').check();
  await app.getButton('Delete my account').click();
  await expect(app.getText('Wrong password')).toBeVisible();
  await captureScreen(app, 'web/delete-account');
});
