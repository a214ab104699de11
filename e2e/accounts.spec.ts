import { randomUUID } from 'node:crypto';
import { apiUrl } from './support/environment';
import type { PreviewApp } from './support/PreviewApp';
import {
  createCredentials,
  launchAtSignIn,
  listNotificationTitles,
  submitRegistration,
  submitSignIn,
  waitForMail,
} from './support/accounts';
import { callApi, earnStamps, registerVisitor } from './support/server';
import { expect, test } from './support/test';

async function expectEmptyPassport(app: PreviewApp) {
  await app.openTab('Passport');
  await expect(app.page.getByRole('group', { name: /^0 of \d+ breweries stamped$/ })).toBeVisible();
  await expect(app.getButton('0 points. See activity')).toBeVisible();
}

test('acceptance check 1: a new account lands on Discover with an empty passport', async ({
  app,
}) => {
  await launchAtSignIn(app);
  await app.getButton('Create account').click();

  await submitRegistration(app);

  await expect(app.getHeading('Discover')).toBeVisible();
  await expectEmptyPassport(app);
});

test('acceptance check 2: a registered email is refused with a Reset option', async ({ app }) => {
  const { user, password } = await registerVisitor();
  await launchAtSignIn(app);
  await app.getButton('Create account').click();

  await submitRegistration(app, { email: user.email, password });

  await expect(app.getText('Email already registered')).toBeVisible();
  await app.getButton('Reset password').click();
  await expect(app.getHeading('Reset password')).toBeVisible();
  await expect(app.getField('Email')).toHaveValue(user.email);
});

test('resets a password with the mailed code', async ({ app }) => {
  const { email } = (await registerVisitor()).user;
  const newPassword = randomUUID();
  await launchAtSignIn(app);
  await app.getField('Email').fill(email);
  await app.getButton('Forgot password?').click();

  await app.getButton('Send code').click();
  const [, code] = /Your code: (\w+)/.exec((await waitForMail(email)).textBody)!;
  await app.getField('Reset code').fill(code);
  await app.getField('New password').fill(newPassword);
  await app.getButton('Save and sign in').click();

  await app.openTab('Profile');
  await app.getButton('Sign out').click();
  await submitSignIn(app, email, newPassword);
  await expect(app.getHeading('Discover')).toBeVisible();
});

test('pays and notifies the inviter of a friend’s first stamp with no reload', async ({
  app,
  secondApp,
}) => {
  const inviter = await registerVisitor();
  const friendCredentials = createCredentials();
  await app.launch({ session: inviter, device: { notificationsPermission: 'granted' } });
  await app.openTab('Profile');
  await app.getButton('Invite friends').click();
  const resultTiles = app.page.getByTestId('invite-result-tile');
  await expect(resultTiles).toHaveText(['0friends joined', '0points earned']);
  await app.getButton('Share invite').click();
  const [inviteUrl] = /http\S+/.exec((await app.getRecordedOutputs()).shares[0].message!)!;

  await secondApp.page.goto(inviteUrl);
  const link = await secondApp.page
    .getByRole('link', { name: 'Open the app' })
    .getAttribute('href');
  await secondApp.launch({ link: link! });
  await secondApp.getButton('Yes, I’m 21 or older').click();
  await expect(secondApp.getField('Invite code')).toHaveValue(inviter.user.referralCode);
  await submitRegistration(secondApp, friendCredentials);
  await expect(secondApp.getHeading('Discover')).toBeVisible();
  await earnStamps(await callApi(null, 'POST', '/auth/login', friendCredentials), 1);

  await expect(resultTiles).toHaveText(['1friend joined', '20points earned']);
  await expect.poll(() => listNotificationTitles(app)).toEqual(['You earned 20 points']);
});

test('keeps a new name and avatar after a restart', async ({ app }) => {
  await app.launch({ session: await registerVisitor() });
  await app.openTab('Profile');
  await app.getButton('Edit profile').click();

  await app.getField('Display name').fill('Casey Q.');
  await app.getButton('Take photo').click();
  await app.getButton('Save').click();
  await expect(app.getText('Profile saved')).toBeVisible();
  await app.restart();

  await app.openTab('Profile');
  await expect(app.getText('Casey Q.')).toBeVisible();
  await expect(app.page.getByTestId('profile-hero-surface').locator('img')).toHaveAttribute(
    'src',
    /\/media\//,
  );
});

test('deletes an account and registers its email again', async ({ app }) => {
  const session = await registerVisitor();
  await earnStamps(session, 1);
  await app.launch({ session });
  await app.openTab('Profile');

  await app.getButton('Delete account').click();
  await app.getField('Password').fill(session.password);
  await app.getButton('Delete my account').click();
  await app.getButton('Delete for good').click();

  await app.getButton('Create account').click();
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    session.user.id,
  );
  await submitRegistration(app, { email: session.user.email, password: session.password });
  await expectEmptyPassport(app);
});

test('deleting an account on the web signs its phone out', async ({ app, secondApp }) => {
  const session = await registerVisitor();
  await app.launch({ session });
  await secondApp.page.goto(`${apiUrl}/delete-account`);

  await secondApp.getField('Email').fill(session.user.email);
  await secondApp.getField('Password').fill(session.password);
  await secondApp.page.getByRole('checkbox').check();
  await secondApp.getButton('Delete my account').click();

  await expect(secondApp.getHeading('Your account is deleted')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
});
