import type { Brewery, Passport } from '../src/lib/api/generated/endpoints';
import { callApi, findBrewery, logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';

/** Creates a member in Van Horn, far from the breweries that other tests list by distance. */
async function createRemoteBrewery(name: string): Promise<Brewery> {
  const fields = { name, city: 'Van Horn', lat: 31.0399, lng: -104.8308 };
  return callApi(await logInAs('admin'), 'POST', '/admin/breweries', fields);
}

test('a visitor sees the brewery that an admin creates', async ({ app, secondApp }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminHome');
  await app.getButton(/^Breweries/).click();
  await app.getButton('New brewery').click();
  await app.getField('Name').fill('Zephyr Springs Brewing');
  await app.getField('City').fill('Balmorhea');
  await app.getButton('Map pin: No pin yet').click();
  await app.getField('Coordinates').fill('30.9843, -103.7446');
  await app.getButton('Use this pin').click();
  await app.getButton('Save brewery').click();
  await expect(app.getButton('Save brewery')).toBeHidden();

  await secondApp.launch({ session: await registerVisitor() });
  await secondApp.page.getByRole('textbox', { name: /^Search/ }).fill('Zephyr Springs');

  await expect(secondApp.getText('Zephyr Springs Brewing')).toBeVisible();
});

test('a visitor sees the badge that an admin creates', async ({ app, secondApp }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminBadges');
  await app.getButton('New badge').click();
  await app.getField('Name').fill('Whole Map');
  await app.getField('Stamps needed').fill('220');
  await app.getButton('Save badge').click();
  await expect(app.getButton('Save badge')).toBeHidden();

  await secondApp.launch({ session: await registerVisitor() });
  await secondApp.openTab('Passport');

  await expect(secondApp.getButton(/Whole Map/)).toBeVisible();
});

test('a staff member joins by code and edits their hours', async ({ app, secondApp }) => {
  const brewery = await createRemoteBrewery('Zinc Roof Brewing');
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminBreweryForm', { breweryId: brewery.id });
  await app.getButton(/^Staff code/).click();
  await app.getButton('Create staff code').click();
  const code = await app.page.getByTestId('staff-code-text').innerText();

  const staff = await registerVisitor();
  await secondApp.launch({ session: staff });
  await secondApp.openScreen('JoinStaff');
  await secondApp.getField('Staff code').fill(code.toLowerCase());
  await secondApp.getButton('Join staff').click();
  await secondApp.getButton('Done').click();
  await secondApp.openScreen('StaffBrewery');
  await secondApp.page.getByRole('switch', { name: 'Hours not listed' }).click();
  await secondApp.getButton(/^Friday/).click();
  await secondApp.getButton('Add hours').click();
  await secondApp.page.getByRole('checkbox', { name: 'Sat' }).click();
  await secondApp.getButton('Done').click();
  await secondApp.getButton('Save brewery').click();
  await expect(secondApp.getButton('Save brewery')).toBeHidden();

  const expectedRanges = [{ open: '12:00', close: '22:00' }];
  const { hours } = await findBrewery(staff, brewery.name);
  expect(hours).toMatchObject({ thu: [], fri: expectedRanges, sat: expectedRanges });
});

test('an admin approves the missed stamp that a visitor asks for', async ({ app, secondApp }) => {
  const brewery = await createRemoteBrewery('Zuni Trail Brewing');
  const visitor = await registerVisitor({ displayName: 'Marisol' });
  await app.launch({ session: visitor });
  await app.openScreen('RequestStampReview', {
    breweryId: brewery.id,
    capturedAt: new Date().toISOString(),
    fix: { lat: brewery.lat + 0.002, lng: brewery.lng, accuracyM: 10 },
  });
  await app.getField('What happened?').fill('We sat in the back garden.');
  await app.getButton('Send request').click();
  await app.getButton('Go to my passport').click();
  await expect(app.getHeading('Waiting for review')).toBeVisible();

  await secondApp.launch({ session: await logInAs('admin') });
  await secondApp.openScreen('AdminHome');
  await secondApp.getButton(/^Missed stamps/).click();
  await secondApp.getButton(/We sat in the back garden/).click();
  await secondApp.getButton('Approve').click();

  await expect(app.getHeading('Waiting for review')).toBeHidden();
  const passport = await callApi<Passport>(visitor, 'GET', '/passport');
  expect(passport).toMatchObject({ stampCount: 1, pointsBalance: 10 });
});
