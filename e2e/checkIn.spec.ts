import { createFixNear, pecanHollowPosition } from '../dev/fakes/deviceState';
import type { CheckIn, LedgerPage, Passport, Session } from '../src/lib/api/generated/endpoints';
import { launchOnCheckIn, nearbyBreweryName } from './support/checkInFlow';
import type { PreviewApp } from './support/PreviewApp';
import {
  advanceServerClock,
  callApi,
  checkInAt,
  earnStamps,
  findBrewery,
  registerVisitor,
} from './support/server';
import { expect, test } from './support/test';

const millisecondsPerHour = 60 * 60 * 1000;
const oneStamp = { stampCount: 1, pointsBalance: 10 };

function getPassport(session: Session) {
  return callApi<Passport>(session, 'GET', '/passport');
}

async function findBreweryInDiscover(app: PreviewApp, session: Session) {
  await app.launch({ session });
  await app.getField('Search breweries').fill('pecan hollow');
  await app.getButton(/^Pecan Hollow Brewing/).click();
}

async function checkInFromBrewery(app: PreviewApp) {
  await app.getButton('Check in').click();
  await expect(app.getText(/^Location accurate to/)).toBeVisible();
  await app.getButton('Check in').click();
}

async function queueOffline(app: PreviewApp, session: Session) {
  await findBreweryInDiscover(app, session);
  await app.setDeviceState({ isOnline: false });
  await checkInFromBrewery(app);
  await expect(app.getHeading('Check-in queued')).toBeVisible();
}

async function reconnectAfterHours(app: PreviewApp, hourCount: number) {
  await advanceServerClock(`${hourCount}h`);
  await app.page.clock.setSystemTime(Date.now() + hourCount * millisecondsPerHour);
  await app.restart();
  await app.openTab('Passport');
  await expect(app.getText(/^Pending · Send by/)).toBeVisible();
  await app.setDeviceState({ isOnline: true });
}

test('acceptance check 4: a check-in at 80 m adds a stamp, 10 points and a ledger row', async ({
  app,
}) => {
  const session = await registerVisitor();
  await findBreweryInDiscover(app, session);

  await checkInFromBrewery(app);

  await expect(app.getHeading('Stamp earned!')).toBeVisible();
  await app.getButton('Back to brewery').click();
  await app.getButton('Back').click();
  await app.openTab('Passport');
  await expect(app.getButton(`Stamp from ${nearbyBreweryName}`)).toBeVisible();
  await expect(app.getButton('10 points. See activity')).toBeVisible();
  const ledger = await callApi<LedgerPage>(session, 'GET', '/ledger');
  expect(ledger.items).toMatchObject([{ reason: 'stamp', delta: 10 }]);
});

test('acceptance check 5: a second check-in within 24 hours changes no points', async ({ app }) => {
  const session = await registerVisitor();
  await checkInAt(session, await findBrewery(session, nearbyBreweryName));
  await findBreweryInDiscover(app, session);

  await checkInFromBrewery(app);

  await expect(app.getHeading('Already checked in today')).toBeVisible();
  expect(await getPassport(session)).toMatchObject(oneStamp);
});

test('acceptance check 6: a check-in from 2 km away is refused', async ({ app }) => {
  const session = await registerVisitor();
  await findBreweryInDiscover(app, session);
  await app.setDeviceState({ position: createFixNear(pecanHollowPosition, 2000) });

  await checkInFromBrewery(app);

  await expect(app.getHeading('Move closer to the brewery')).toBeVisible();
  expect(await getPassport(session)).toMatchObject({ stampCount: 0 });
});

test('acceptance check 7: the fifth stamp unlocks a badge and adds 35 points', async ({ app }) => {
  const session = await registerVisitor();
  await earnStamps(session, 4);
  await findBreweryInDiscover(app, session);

  await checkInFromBrewery(app);

  await expect(app.getText('Day Tripper')).toBeVisible();
  await expect(app.getText('75 points')).toBeVisible();
});

test('acceptance check 11: an offline check-in earns its stamp on reconnecting within 12 hours', async ({
  app,
}) => {
  await queueOffline(app, await registerVisitor());

  await reconnectAfterHours(app, 11);

  await expect(app.getButton(`Stamp from ${nearbyBreweryName}`)).toBeVisible();
  await expect(app.getButton('10 points. See activity')).toBeVisible();
});

test('a check-in sent after 12 hours shows its reason', async ({ app }) => {
  await queueOffline(app, await registerVisitor());

  await reconnectAfterHours(app, 13);

  await expect(app.getText('This check-in is more than 12 hours old')).toBeVisible();
  await expect(app.getButton('0 points. See activity')).toBeVisible();
});

test('a phone clock 13 hours slow earns exactly one stamp', async ({ app }) => {
  const session = await registerVisitor();
  await app.page.clock.setSystemTime(Date.now() - 13 * millisecondsPerHour);
  await queueOffline(app, session);

  await app.setDeviceState({ isOnline: true });

  await expect(app.getHeading('Stamp earned!')).toBeVisible();
  expect(await getPassport(session)).toMatchObject(oneStamp);
});

test('a response lost after the server committed earns exactly one stamp', async ({ app }) => {
  const session = await registerVisitor();
  let isResponseLost = false;
  await app.page.route('**/api/checkins', async route => {
    if (route.request().method() !== 'POST' || isResponseLost) {
      return route.continue();
    }
    isResponseLost = true;
    await route.fetch();
    await route.abort();
  });
  await launchOnCheckIn(app, session);

  await app.getButton('Check in').click();

  await expect(app.getHeading('Stamp earned!')).toBeVisible();
  expect(isResponseLost).toBe(true);
  expect(await getPassport(session)).toMatchObject(oneStamp);
});

test('a check-in with a photo and a note appears in the history', async ({ app }) => {
  const session = await registerVisitor();
  await launchOnCheckIn(app, session);
  await app.getButton('Take photo').click();
  await app.getField('Note').fill('Sunset from the patio');

  await app.getButton('Check in').click();

  await expect(app.getHeading('Stamp earned!')).toBeVisible();
  await app.getButton('Done').click();
  await app.openTab('Passport');
  await app.page.getByRole('tab', { name: 'History' }).click();
  await expect(app.getText('Sunset from the patio')).toBeVisible();
  await expect(app.getButton(`View photo from ${nearbyBreweryName}`)).toBeVisible();
  const history = await callApi<{ items: CheckIn[] }>(session, 'GET', '/checkins');
  const photoResponse = await fetch(history.items[0].photoUrl!);
  expect(photoResponse.headers.get('Content-Type')).toBe('image/jpeg');
});
