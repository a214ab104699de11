import type { Passport } from '../../src/lib/api/generated/endpoints';
import { launchOnCheckIn, nearbyBreweryName } from '../support/checkInFlow';
import type { PreviewApp } from '../support/PreviewApp';
import { callApi, earnStamps, logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

const link = 'brewerycheck://tabs/Passport';

async function openSection(app: PreviewApp, name: string) {
  const tab = app.page.getByRole('tab', { name });
  await tab.click();
  await tab.evaluate(element => element.scrollIntoView());
}

test('full passport', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor'), link });
  await expect(app.getHeading('Badges')).toBeVisible();
  await captureScreen(app, 'passport/stamps');

  await app.getButton(/^Ranger badge/).click();
  await captureScreen(app, 'passport/badge-locked');
  await app.getButton('Close').click();

  await app.getButton(/^Backroader badge/).click();
  await captureScreen(app, 'passport/badge-earned');
  await app.getButton('Close').click();

  await openSection(app, 'Regions');
  await captureScreen(app, 'passport/regions');

  await app.openScreen('PointsActivity');
  await expect(app.getText('+10').first()).toBeVisible();
  await captureScreen(app, 'passport/points');
});

test('stamp of a former member', async ({ app }) => {
  const session = await logInAs('visitor');
  const passport = await callApi<Passport>(session, 'GET', '/passport');
  passport.stamps[0].isFormerMember = true;
  await interceptApi(app, '/passport', { json: passport });
  await app.launch({ session, link });
  await app.getButton(`Stamp from ${passport.stamps[0].breweryName}`).click();
  await expect(app.getText('Former member')).toBeVisible();
  await captureScreen(app, 'passport/former-member');
});

test('queue and history', async ({ app }) => {
  const session = await registerVisitor();
  await earnStamps(session, 7);
  await launchOnCheckIn(app, session);
  await app.getButton('Take photo').click();
  await app.getField('Note').fill('Sunset from the patio. Worth the walk.');
  await app.setDeviceState({ isOnline: false });
  await app.getButton('Check in').click();
  await app.getButton('Done').click();
  await app.openTab('Passport');
  await captureScreen(app, 'passport/offline-pending');

  await app.setDeviceState({ isOnline: true });
  await app.getButton('View').click();
  await app.getButton('Done').click();
  await openSection(app, 'History');
  await expect(app.getButton(/^View photo/)).toBeVisible();
  await captureScreen(app, 'passport/history');

  await app.page.route('**/media/*', route => route.abort(), { times: 1 });
  await app.getButton(/^View photo/).click();
  await expect(app.getHeading('That photo didn’t load')).toBeVisible();
  await captureScreen(app, 'passport/photo-error');

  await app.getButton('Retry').click();
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(app, 'passport/photo');
  await app.getButton('Close').click();

  await app.getButton(`Delete check-in at ${nearbyBreweryName}`).click();
  await captureScreen(app, 'passport/history-delete');
});

test('expired check-in', async ({ app }) => {
  await launchOnCheckIn(app, await registerVisitor());
  await app.setDeviceState({ isOnline: false });
  await app.getButton('Check in').click();
  await expect(app.getHeading('Check-in queued')).toBeVisible();
  await app.page.clock.setSystemTime(Date.now() + 13 * 60 * 60 * 1000);
  await app.setDeviceState({ isOnline: true });
  await expect(app.getHeading(/more than 12 hours old/)).toBeVisible();
  await captureScreen(app, 'check-in/expired');

  await app.getButton('Done').click();
  await app.openTab('Passport');
  await captureScreen(app, 'passport/refused');
});

test('empty, loading and error', async ({ app }) => {
  const session = await registerVisitor();
  await app.launch({ session, link });
  await expect(app.getHeading('Badges')).toBeVisible();
  await captureScreen(app, 'passport/empty');

  await openSection(app, 'History');
  await captureScreen(app, 'passport/history-empty');

  await app.openScreen('PointsActivity');
  await expect(app.getHeading('No points yet')).toBeVisible();
  await captureScreen(app, 'passport/points-empty');

  await interceptApi(app, '/passport', 'pending');
  await app.launch({ session, link });
  await captureScreen(app, 'passport/loading');

  await interceptApi(app, '/passport', 'error');
  await app.launch({ session, link });
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'passport/error');
});

for (const response of ['pending', 'error'] as const) {
  test(`history and points ${response}`, async ({ app }) => {
    await interceptApi(app, '/{checkins,ledger}', response);
    await app.launch({ session: await logInAs('visitor'), link });
    await openSection(app, 'History');
    await captureScreen(app, `passport/history-${response}`);

    await app.openScreen('PointsActivity');
    await captureScreen(app, `passport/points-${response}`);
  });
}
