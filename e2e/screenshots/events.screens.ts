import { logInAs } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

test('events and their details', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openTab('Events');
  await expect(app.getText('Hill Country Winter Fest')).toBeVisible();
  await captureScreen(app, 'events/list');

  await app.getText('Hill Country Winter Fest').click();
  await captureScreen(app, 'events/detail-festival');

  await app.getButton('Back').click();
  await app.getText('Barrel release night').click();
  await app.getButton('Remind me').click();
  await captureScreen(app, 'events/reminder-permission');

  await app.getButton('Continue').click();
  await app.page.getByLabel(/^Map of Grackle/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'events/detail-reminder');

  await app.getButton('Back').click();
  await app.getButton('All regions').click();
  await captureScreen(app, 'events/region-sheet');

  await app.getText('East Texas').click();
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'events/no-matches-offline');
});

test('events without data', async ({ app }) => {
  const responses = { loading: 'pending', error: 'error', empty: { json: { items: [] } } } as const;
  for (const [state, response] of Object.entries(responses)) {
    await interceptApi(app, '/events', response);
    await app.launch({ session: await logInAs('visitor') });
    await app.openTab('Events');
    await captureScreen(app, `events/list-${state}`);

    await app.openScreen('EventDetail', { eventId: 'ended' });
    await captureScreen(app, `events/detail-${state}`);
  }
});

test('event offline with notifications denied', async ({ app }) => {
  await app.launch({
    session: await logInAs('visitor'),
    device: { notificationsPermission: 'blocked' },
  });
  await app.openTab('Events');
  await app.getText('Barrel release night').click();
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'events/detail-offline');

  await app.getButton('Remind me').click();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await captureScreen(app, 'events/reminder-denied');
});

test('admin events', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminEvents');
  await expect(app.getText('Chili cook-off')).toBeVisible();
  await captureScreen(app, 'events/admin-list');

  await app.getText('Chili cook-off').click();
  await app.getButton(/^Archive/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'events/admin-form');

  await app.getButton('Close').click();
  await app.getButton('New event').click();
  await app.getButton('Save event').click();
  await captureScreen(app, 'events/admin-form-errors');
});
