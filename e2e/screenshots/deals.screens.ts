import type { ActiveDeal, Session } from '../../src/lib/api/generated/endpoints';
import { issueDealCode } from '../support/deals';
import {
  advanceServerClock,
  callApi,
  findBrewery,
  logInAs,
  registerVisitor,
} from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

async function issueCodeAt(breweryName: string, visitor?: Session) {
  const session = visitor ?? (await registerVisitor({ displayName: 'Rosa' }));
  const brewery = await findBrewery(session, breweryName);
  const { items } = await callApi<{ items: ActiveDeal[] }>(session, 'GET', '/deals');
  const [deal] = items.filter(({ breweryId }) => breweryId === brewery.id);
  return (await issueDealCode(session, deal.id)).code;
}

test('deals and a code', async ({ app }) => {
  const visitor = await registerVisitor();
  await app.launch({ session: visitor });
  await app.openScreen('Deals');
  await expect(app.getButton('Use 20% off taproom merch').first()).toBeVisible();
  await captureScreen(app, 'deals/list');

  await app.getButton('Use 20% off taproom merch').first().click();
  await expect(app.getHeading('Show this to staff')).toBeVisible();
  await captureScreen(app, 'deals/code');

  await advanceServerClock('11m');
  await app.setDeviceState({ isForeground: true });
  await expect(app.getHeading('Expired')).toBeVisible();
  await captureScreen(app, 'deals/code-expired');

  await app.getButton('Get a new code').click();
  await expect(app.getHeading('Show this to staff')).toBeVisible();
  await callApi(await logInAs('staff'), 'POST', '/confirm', {
    code: await issueCodeAt('Grackle & Grain', visitor),
  });
  await expect(app.getHeading('Confirmed')).toBeVisible();
  await captureScreen(app, 'deals/code-confirmed');

  await app.getButton('Done').click();
  await app.getButton('Use Free pretzel with any entrée').first().click();
  await app.getButton('Close').click();
  await expect(app.getText('Show code')).toBeVisible();
  await captureScreen(app, 'deals/list-live-code');
});

test('staff confirmation', async ({ app }) => {
  const code = await issueCodeAt('Grackle & Grain');
  await app.launch({ session: await logInAs('staff') });
  await app.openScreen('StaffConfirm');
  await captureScreen(app, 'staff/start');

  await app.getField('Visitor’s code').fill(code);
  await expect(app.getText('Valid deal code')).toBeVisible();
  await captureScreen(app, 'staff/valid');

  await app.setDeviceState({ isOnline: false });
  await app.getButton('Confirm').click();
  await captureScreen(app, 'staff/retry');

  await app.setDeviceState({ isOnline: true });
  await app.getButton('Retry').click();
  await app.page.getByRole('tab', { name: 'Pickups waiting' }).click();
  await captureScreen(app, 'staff/confirmed');
});

test('staff refusals', async ({ app }) => {
  const staff = await logInAs('staff');
  const codes = {
    used: await issueCodeAt('Grackle & Grain'),
    expired: await issueCodeAt('Grackle & Grain'),
    'wrong-brewery': await issueCodeAt('Pecan Hollow Brewing'),
    unknown: 'K0M4XP',
  };
  await callApi(staff, 'POST', '/confirm', { code: codes.used });
  await advanceServerClock('11m');
  await app.launch({ session: staff });
  await app.openScreen('StaffConfirm');
  for (const [refusal, code] of Object.entries(codes)) {
    await app.getField('Visitor’s code').fill(code);
    await expect(app.getButton('Next code')).toBeVisible();
    await captureScreen(app, `staff/refusal-${refusal}`);
    await app.getButton('Next code').click();
  }
});

test('staff scanner', async ({ app }) => {
  await app.launch({ session: await logInAs('staff'), device: { permissionAnswer: 'blocked' } });
  await app.openScreen('StaffConfirm');
  await app.getButton('Scan instead').click();
  await captureScreen(app, 'staff/scan-permission');

  await app.getButton('Allow camera').click();
  await captureScreen(app, 'staff/scan-denied');

  await app.setDeviceState({ cameraPermission: 'granted' });
  await app.restart();
  await app.openScreen('StaffConfirm');
  await captureScreen(app, 'staff/scan');
});

test('admin deals', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminDeals');
  await expect(app.getText('Running').first()).toBeVisible();
  await captureScreen(app, 'deals/admin-list');

  await app.getText('Running').first().click();
  await captureScreen(app, 'deals/admin-form');

  await app.getButton(/^Archive/).click();
  await captureScreen(app, 'deals/admin-archive');
});
