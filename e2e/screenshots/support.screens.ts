import accounts from '../../dev/accounts.json';
import { launchAtSignIn, waitForMail } from '../support/accounts';
import { logInAs } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('support signed out', async ({ app }) => {
  await launchAtSignIn(app);
  await app.openScreen('SignedOutSupport', { email: 'june@example.com' });
  await app.getField('Message').fill('My reset code never arrived.');
  await captureScreen(app, 'support/signed-out');

  await app.getButton('Send message').click();
  await expect(app.getHeading('Message sent')).toBeVisible();
  await captureScreen(app, 'support/signed-out-sent');

  await app.page.goto('about:blank');
  await app.page.setContent((await waitForMail(accounts.visitor.email)).htmlBody);
  await captureScreen(app, 'web/support-mail');
});

test('support signed in', async ({ app }) => {
  await app.launch({
    session: await logInAs('visitor'),
    device: { notificationsPermission: 'granted' },
  });
  await app.openScreen('Support');
  await captureScreen(app, 'support/form');

  await app.getButton(/^Your requests/).click();
  await expect(app.getButton(/^Stamps and points/)).toBeVisible();
  await captureScreen(app, 'support/requests');

  await app.getButton(/^Stamps and points/).click();
  await captureScreen(app, 'support/answered');

  await app.getButton('Back').click();
  await app.getButton(/^Prizes/).click();
  await captureScreen(app, 'support/waiting');
});

test('support inbox', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminSupportInbox');
  await expect(app.getButton(/T-shirts/)).toBeVisible();
  await captureScreen(app, 'support/inbox');

  await app.getButton(/T-shirts/).click();
  await captureScreen(app, 'support/inbox-open-request');

  await app.getButton('Back').click();
  await app.page.getByRole('tab', { name: 'Closed' }).click();
  await app.getButton(/Lockhart/).click();
  await captureScreen(app, 'support/inbox-closed-request');
});
