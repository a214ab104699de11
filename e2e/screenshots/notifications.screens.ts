import { logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('notifications', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openScreen('Notifications');
  await expect(app.getText('You earned 20 points').first()).toBeVisible();
  await captureScreen(app, 'notifications/list');

  await app.launch({
    session: await registerVisitor(),
    device: { notificationsPermission: 'blocked' },
  });
  await app.openScreen('Notifications');
  await captureScreen(app, 'notifications/empty-denied');

  await app.openScreen('NotificationSettings');
  await captureScreen(app, 'notifications/settings');
});

test('crash screen', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  // The screen throws without its required parameters.
  await app.openScreen('BreweryDetail');
  await expect(app.getButton('Back to the app')).toBeVisible();
  await captureScreen(app, 'crash/restart');
});
