import { randomUUID } from 'node:crypto';
import { createFixNear } from '../dev/fakes/deviceState';
import { launchAtSignIn, submitRegistration, submitSignIn } from './support/accounts';
import { chooseMemberList } from './support/memberList';
import type { PreviewApp } from './support/PreviewApp';
import { productionPreviewUrl, startProductionServer } from './support/productionServer';
import { expect, test } from './support/test';

const admin = { email: 'director@example.com', password: randomUUID() };
const brewery = { name: 'Cotton Gin Brewing', lat: 31.5571, lng: -97.1292 };
const deploymentTimeoutMs = 600_000;

let stopServer: (() => void) | undefined;

test.use({ baseURL: productionPreviewUrl });

test.beforeAll(async () => {
  test.setTimeout(deploymentTimeoutMs);
  stopServer = await startProductionServer(admin, test.info().outputPath('server.log'));
});

test.afterAll(() => stopServer?.());

async function registerAccount(app: PreviewApp) {
  await launchAtSignIn(app);
  await app.getButton('Create account').click();
  await submitRegistration(app);
  await expect(app.getHeading('Discover')).toBeVisible();
}

test('an empty production database reaches a confirmed prize pickup through the app alone', async ({
  app,
  secondApp: staffApp,
}) => {
  test.slow();

  await test.step('the admin imports the member list', async () => {
    await launchAtSignIn(app);
    await submitSignIn(app, admin.email, admin.password);
    await app.openTab('Profile');
    await app.getButton('Admin').click();
    await app.getButton('Import member list').click();
    await chooseMemberList(app, [
      `${brewery.name},4 Mill St,Waco,${brewery.lat},${brewery.lng}`,
      'Red River Aleworks,9 Depot St,Vernon,34.15,-99.28',
    ]);
    await app.getButton('Import 2 breweries').click();
    await app.getButton('Done').click();
  });

  await test.step('the admin adds a pickup prize', async () => {
    await app.getButton('Add a prize').click();
    await app.getField('Title').fill('Bottle opener');
    await app.getField('Cost in points').fill('10');
    await app.getField('Stock').fill('5');
    await app.page.getByRole('tab', { name: 'Pick up at brewery' }).click();
    await app.getButton(/^Pickup brewery:/).click();
    await app.getField('Search breweries').fill(brewery.name);
    await app.page.getByRole('button', { name: brewery.name }).click();
    await app.getButton('Save prize').click();
    await expect(app.getText('Prize saved')).toBeVisible();
  });

  const staffCode = await test.step('the admin creates a staff code', async () => {
    await app.getButton('Breweries 2').click();
    await app.getField('Search by name, city or ZIP').fill(brewery.name);
    await app.page.getByRole('button', { name: brewery.name }).click();
    await app.getButton(/^Staff code/).click();
    await app.getButton('Create staff code').click();
    return app.page.getByTestId('staff-code-text').innerText();
  });

  await test.step('a new visitor checks in', async () => {
    await registerAccount(app);
    await app.setDeviceState({ position: createFixNear(brewery, 80) });
    await app.getButton(new RegExp(`^${brewery.name}`)).click();
    await app.getButton('Check in').click();
    await expect(app.getText(/^Location accurate to/)).toBeVisible();
    await app.getButton('Check in').click();
    await app.getButton('Back to brewery').click();
    await app.getButton('Back').click();
    await app.openTab('Passport');
    await expect(app.getButton(`Stamp from ${brewery.name}`)).toBeVisible();
  });

  const pickupCode = await test.step('the visitor redeems the prize', async () => {
    await app.getButton(/^Rewards/).click();
    await app.getButton('Redeem Bottle opener').click();
    await app.getButton('Redeem for 10 points').click();
    return app.page.getByTestId('ticket-code-text').innerText();
  });

  await test.step('a staff member joins and confirms the pickup code', async () => {
    await registerAccount(staffApp);
    await staffApp.openTab('Profile');
    await staffApp.getButton('I work at a brewery').click();
    await staffApp.getField('Staff code').fill(staffCode);
    await staffApp.getButton('Join staff').click();
    await staffApp.getButton('Done').click();
    await staffApp.getButton('Confirm a code').click();
    await staffApp.getField('Visitor’s code').fill(pickupCode);
    await staffApp.getButton('Confirm').click();
  });

  await expect(staffApp.getText('Bottle opener for Jordan')).toBeVisible();
  // Without Redis, the visitor's app gets the new status at its next poll.
  await expect(app.getHeading('Picked up')).toBeVisible({ timeout: 30_000 });
});
