import type { AdminSummary } from '../../src/lib/api/generated/endpoints';
import { callApi, findBrewery, logInAs, registerVisitor } from '../support/server';
import { test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

test('admin home', async ({ app }) => {
  const session = await logInAs('admin');
  await app.launch({ session });
  await app.openScreen('AdminHome');
  await app.getHeading('Check-ins per week').waitFor();
  await captureScreen(app, 'admin/home');

  await app
    .getButton(/\d check-ins?/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(app, 'admin/home-ranking');

  const summary = await callApi<AdminSummary>(session, 'GET', '/admin/summary');
  const emptySummary = Object.fromEntries(Object.keys(summary).map(name => [name, 0]));
  await interceptApi(app, '/admin/summary', { json: emptySummary });
  await interceptApi(app, '/admin/flagged-orders', { json: { items: [] } });
  await app.restart();
  await app.openScreen('AdminHome');
  await app.getHeading('Start with your breweries').waitFor();
  await captureScreen(app, 'admin/home-empty');
});

for (const [state, response] of [
  ['loading', 'pending'],
  ['error', 'error'],
] as const) {
  test(`admin home and person: ${state}`, async ({ app }) => {
    const session = await logInAs('admin');
    await interceptApi(app, '/admin/**', response);
    await app.launch({ session });
    await app.openScreen('AdminHome');
    await captureScreen(app, `admin/home-${state}`);

    await app.openScreen('AdminPerson', { userId: session.user.id });
    await captureScreen(app, `admin/person-${state}`);
  });
}

test('admin breweries', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminBreweries');
  await app
    .getButton(/Central Texas/)
    .first()
    .waitFor();
  await captureScreen(app, 'admin/breweries');

  await app.getField('Search by name, city or ZIP').fill('Grackle');
  await app.getButton(/^Grackle & Grain/).click();
  await captureScreen(app, 'admin/brewery-form');

  await app.getButton(/^Time zone/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'admin/brewery-form-pin');

  await app.getButton(/^Staff code/).click();
  await app.getButton('Create staff code').click();
  await app.getButton('Share code').waitFor();
  await captureScreen(app, 'admin/staff-code');
});

test('admin badges', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminBadges');
  await app.getButton(/Trailblazer/).waitFor();
  await captureScreen(app, 'admin/badges');

  await app.getButton(/Trailblazer/).click();
  await captureScreen(app, 'admin/badge-form');

  await app.setDeviceState({ isOnline: false });
  await app.getButton('Save badge').click();
  await app.getButton('Retry').waitFor();
  await captureScreen(app, 'admin/badge-form-offline');
});

test('admin people', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminPeople');
  await app
    .getButton(/@example.com/)
    .first()
    .waitFor();
  await captureScreen(app, 'admin/people');

  await app.getField('Search by name or email').fill('rosa@');
  await app.getButton(/rosa@example.com/).click();
  await app.getButton(/^Adjust points/).waitFor();
  await captureScreen(app, 'admin/person');

  await app.getButton(/^Adjust points/).click();
  await captureScreen(app, 'admin/adjust-points');

  await app.getButton('Close').last().click();
  await app.getButton(/^Role/).click();
  await app.page.getByRole('tab', { name: 'Staff' }).click();
  await captureScreen(app, 'admin/role');
});

test('staff brewery', async ({ app }) => {
  await app.launch({ session: await registerVisitor() });
  await app.openScreen('JoinStaff');
  await captureScreen(app, 'admin/join-staff');

  await app.launch({ session: await logInAs('staff') });
  await app.openScreen('StaffBrewery');
  await app.getButton(/^Friday/).waitFor();
  await captureScreen(app, 'admin/staff-brewery');

  await app.getButton(/^Friday/).click();
  await app.page.getByRole('checkbox', { name: 'Sat' }).click();
  await captureScreen(app, 'admin/day-hours');
});

test('missed stamps', async ({ app }) => {
  const session = await logInAs('admin');
  const { id: breweryId, lat, lng } = await findBrewery(session, 'Pecan Hollow Brewing');
  await app.launch({ session });
  await app.openScreen('RequestStampReview', {
    breweryId,
    capturedAt: new Date().toISOString(),
    fix: { lat: lat + 0.002, lng, accuracyM: 10 },
  });
  await app.getText(/from the pin/).waitFor();
  await captureScreen(app, 'admin/request-review');

  await app.openScreen('AdminStampReviews');
  await app.getButton(/beer garden/).waitFor();
  await captureScreen(app, 'admin/reviews');

  await app.getButton(/beer garden/).click();
  await captureScreen(app, 'admin/review');
});
