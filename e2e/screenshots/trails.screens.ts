import { findBrewery, logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { addStop, createTrail } from '../support/trails';
import { captureScreen, interceptApi } from './captureScreen';

test('own trails', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openTab('Trails');
  await expect(app.getHeading('Featured trails')).toBeVisible();
  await captureScreen(app, 'trails/list');

  await app.getButton(/^East Side Saturday/).click();
  await captureScreen(app, 'trails/detail');

  await app.page.getByTestId('trail-stop-button').nth(1).click();
  await captureScreen(app, 'trails/stop-menu');

  await app.setDeviceState({ isOnline: false });
  await app.getButton('Move up').click();
  await captureScreen(app, 'trails/detail-offline-rollback');
});

test('featured trail', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openTab('Trails');
  await app.getButton(/^Hill Country Loop/).click();
  await captureScreen(app, 'trails/featured');

  await app.getButton('Back').click();
  await app.getButton(/^Gulf Coast Run/).click();
  await app.getButton('Open the full map').click();
  await captureScreen(app, 'trails/full-map');
});

test('first trail', async ({ app }) => {
  await app.launch({ session: await registerVisitor() });
  await app.openTab('Trails');
  await expect(app.getHeading('Build your first trail.')).toBeVisible();
  await captureScreen(app, 'trails/empty');

  await app.getButton('New trail').click();
  await captureScreen(app, 'trails/new');

  await app.getField('Trail name').fill('Birthday weekend');
  await app.getButton('Add stop').click();
  await captureScreen(app, 'trails/add-stop');

  await app.getButton('Close').click();
  await addStop(app, 'Pecan Hollow Brewing');
  await addStop(app, 'Cedar Fever Beer Co.');
  await addStop(app, 'Moontower Aleworks');
  await captureScreen(app, 'trails/new-with-stops');

  await app.getButton('Create trail').click();
  await app.getButton('Shorten route').click();
  await captureScreen(app, 'trails/shortened');
});

test('trail dialogs', async ({ app }) => {
  const session = await registerVisitor();
  const { id: trailId } = await createTrail(session, 'Spring break', []);
  await app.launch({ session });
  await app.openScreen('TrailDetail', { trailId });
  await expect(app.getHeading('No stops yet')).toBeVisible();
  await captureScreen(app, 'trails/detail-empty');

  await app.getButton('Trail options').click();
  await app.getButton('Rename trail').click();
  await captureScreen(app, 'trails/rename');

  await app.getButton('Close').click();
  await app.getButton('Trail options').click();
  await app.getButton('Delete trail').click();
  await captureScreen(app, 'trails/delete');
});

test('missing trail and offline list', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openTab('Trails');
  await app.openScreen('TrailDetail', { trailId: 'deleted' });
  await expect(app.getHeading('This trail is gone')).toBeVisible();
  await captureScreen(app, 'trails/detail-missing');

  await app.getButton('Go back').click();
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'trails/list-offline');
});

for (const response of ['pending', 'error'] as const) {
  test(`trail list ${response}`, async ({ app }) => {
    await interceptApi(app, '/*trails', response);
    await app.launch({ session: await logInAs('visitor') });
    await app.openTab('Trails');
    await captureScreen(app, `trails/list-${response}`);

    await app.openScreen('TrailDetail', { trailId: 'unknown' });
    await captureScreen(app, `trails/detail-${response}`);
  });
}

test('add to trail', async ({ app }) => {
  const session = await logInAs('visitor');
  const brewery = await findBrewery(session, 'Moontower Aleworks');
  await app.launch({ session });
  await app.openScreen('BreweryDetail', { breweryId: brewery.id });
  await app.getButton('Add to trail').click();
  await captureScreen(app, 'trails/add-to-trail');
});

test('admin trails', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminFeaturedTrails');
  await expect(app.getText('Draft')).toBeVisible();
  await captureScreen(app, 'trails/admin-list');

  await app.getButton(/^Piney Woods Ramble/).click();
  await captureScreen(app, 'trails/admin-editor');
});
