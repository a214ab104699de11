import { launchAtSignIn, listNotificationTitles, waitForMail } from './support/accounts';
import type { PreviewApp } from './support/PreviewApp';
import { logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';

async function answerRequest(adminApp: PreviewApp, messagePattern: RegExp, reply: string) {
  await adminApp.launch({ session: await logInAs('admin') });
  await adminApp.openScreen('AdminSupportInbox');
  await adminApp.getButton(messagePattern).click();
  await adminApp.getField('Reply').fill(reply);
  await adminApp.getButton('Send reply').click();
  await expect(adminApp.getHeading('Support inbox')).toBeVisible();
}

test('a request sent signed out is answered by mail', async ({ app, secondApp }) => {
  await launchAtSignIn(app);
  await app.getButton('Get help').click();
  await app.getField('Email').fill('locked.out@example.com');
  await app.getField('Message').fill('My reset code never came');
  await app.getButton('Send message').click();
  await expect(app.getHeading('Message sent')).toBeVisible();

  await answerRequest(secondApp, /My reset code never came/, 'Please look in your spam folder');

  expect((await waitForMail('locked.out@example.com')).textBody).toContain(
    'Please look in your spam folder',
  );
});

test('an admin’s answer reaches the sender’s open screen, with a notification', async ({
  app,
  secondApp,
}) => {
  await app.launch({
    session: await registerVisitor(),
    device: { notificationsPermission: 'granted' },
  });
  await app.openTab('Profile');
  await app.getButton('Support').click();
  await app.page.getByRole('radio', { name: 'Prizes' }).click();
  await app.getField('Message').fill('Where is my hat?');
  await app.getButton('Send message').click();
  await expect(app.getHeading('Support request')).toBeVisible();

  await answerRequest(secondApp, /Where is my hat/, 'It ships on Monday');

  await expect(app.getText('It ships on Monday')).toBeVisible();
  await expect(app.getText('Closed')).toBeVisible();
  await expect.poll(() => listNotificationTitles(app)).toEqual(['We replied to your request']);
  await expect(secondApp.getButton(/Where is my hat/)).toBeHidden();
});
