import type { BreweryDirectory } from '../../src/lib/api/generated/endpoints';
import { callApi, findBrewery, logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

test('discover list', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await expect(app.getText('You’re here · new stamp')).toBeVisible();
  await captureScreen(app, 'discover/list');

  await app.getButton('City or ZIP').click();
  await captureScreen(app, 'discover/city-picker');
  await app.getField('City or ZIP').fill('90210');
  await captureScreen(app, 'discover/unknown-zip');
  await app.getField('City or ZIP').fill('ft worth');
  await app.getButton('Fort Worth').click();
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'discover/list-from-city-offline');

  await app.setDeviceState({ isOnline: true });
  await app.getField('Search breweries').fill('zzz');
  await captureScreen(app, 'discover/no-matches');
});

test('discover map', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.page.getByRole('tab', { name: 'Map' }).click();
  await app.getButton('Grackle & Grain · Stamped').click();
  await captureScreen(app, 'discover/map-nearby');

  await app.setDeviceState({ position: 'unavailable' });
  await captureScreen(app, 'discover/map-state');

  await app.setDeviceState({ isOnline: false });
  await app.getField('Search breweries').fill('zzz');
  await captureScreen(app, 'discover/map-no-matches-offline');
});

test('discover location prompts', async ({ app }) => {
  await app.launch({
    session: await logInAs('staff'),
    device: { locationPermission: 'requestable', permissionAnswer: 'blocked' },
  });
  await expect(app.getButton('Use my location')).toBeVisible();
  await captureScreen(app, 'discover/location-rationale');

  await app.getButton('Use my location').click();
  await captureScreen(app, 'discover/location-denied');
});

for (const response of ['pending', 'error'] as const) {
  test(`discover ${response}`, async ({ app }) => {
    await interceptApi(app, '/breweries', response);
    await app.launch({ session: await logInAs('visitor') });
    await captureScreen(app, `discover/${response}`);

    await app.openScreen('BreweryDetail', { breweryId: 'unknown' });
    await captureScreen(app, `discover/brewery-${response}`);

    await app.openScreen('Trip');
    await captureScreen(app, `discover/trip-${response}`);
  });
}

test('discover without breweries', async ({ app }) => {
  const session = await registerVisitor();
  await app.launch({ session });
  await app.page.getByRole('checkbox', { name: 'Saved' }).click();
  await expect(app.getHeading('Nothing saved yet')).toBeVisible();
  await captureScreen(app, 'discover/no-saved');

  const directory = await callApi<BreweryDirectory>(session, 'GET', '/breweries');
  await interceptApi(app, '/breweries', { json: { ...directory, items: [] } });
  await app.launch({ session });
  await expect(app.getHeading('No breweries yet')).toBeVisible();
  await captureScreen(app, 'discover/empty');
});

test('discover along a trip', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.getButton('Along a trip').click();
  await captureScreen(app, 'discover/trip-empty');

  await app.getButton(/^Start/).click();
  await app.getButton('El Paso').click();
  await app.getButton('Choose a destination').click();
  await app.getButton('San Antonio').click();
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, 'discover/trip');
});

test('brewery detail', async ({ app }) => {
  const session = await logInAs('visitor');
  const brewery = await findBrewery(session, 'Grackle & Grain');
  await app.launch({ session, link: `brewerycheck://breweries/${brewery.id}` });
  await expect(app.getHeading(brewery.name)).toBeVisible();
  await captureScreen(app, 'discover/brewery');

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'discover/brewery-offline');

  await app.getButton(/All hours/).click();
  await app.getButton(/^Website/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'discover/brewery-hours');
});

test('brewery that is not listed', async ({ app }) => {
  await app.launch({ session: await registerVisitor(), link: 'brewerycheck://breweries/unknown' });
  await expect(app.getHeading('Not in the passport')).toBeVisible();
  await captureScreen(app, 'discover/brewery-not-listed');
});
