import { screen } from '@testing-library/react-native';
import { launchAsVisitor, openPassport, submitCheckIn } from '../../dev/testing/checkInFlow';
import { createTestApp } from '../../dev/testing/createTestApp';

const passportKey = 'queryCache/getPassport';

async function launchWithStamp() {
  const app = createTestApp();
  app.api.passport.addStamp(app.storeSession().user, 'grackle');
  await app.launch();
  return app;
}

async function restartOfflineOnPassport(app: ReturnType<typeof createTestApp>) {
  await app.setDeviceState({ isOnline: false });
  await app.restart();
  await openPassport(app);
}

it('shows a tab that was never opened after an offline cold start', async () => {
  await restartOfflineOnPassport(await launchWithStamp());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stamp from Grackle & Grain' })).toBeOnTheScreen();
});

it('never shows the cache to another account', async () => {
  const app = await launchWithStamp();
  app.storeSession();

  await restartOfflineOnPassport(app);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stamp from Grackle & Grain')).toBeNull();
});

it.each([
  ['is truncated', (text: string) => text.slice(0, 40)],
  ['fails its checksum', (text: string) => text.replace('stamps', 'stumps')],
  ['has another version', (text: string) => text.replace('"version":1', '"version":0')],
])('discards a cached result that %s', async (_name, corruptText) => {
  const app = await launchWithStamp();
  app.phone.storage.setItem(passportKey, corruptText(app.phone.storage.getItem(passportKey)!));

  await restartOfflineOnPassport(app);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('leaves the queue intact when the cache is corrupt', async () => {
  const app = await launchAsVisitor({ isOnline: false });
  await submitCheckIn(app);
  app.phone.storage.setItem(passportKey, '{');
  app.phone.storage.setItem('queryCache/listBreweries', '{');

  await app.restart();
  await app.setDeviceState({ isOnline: true });

  expect(app.countStamps()).toBe(1);
});

it('revalidates the cached directory with If-None-Match', async () => {
  const app = await launchAsVisitor();
  const { etag } = await app.api.handlers.listBreweries!(undefined, app.session.user);

  await app.restart();

  const requests = app.api.listRequests('listBreweries');
  expect(requests[0].headers).not.toHaveProperty('If-None-Match');
  expect(requests[requests.length - 1].headers).toHaveProperty('If-None-Match', etag);
});

it('keeps the cached directory on a 304', async () => {
  const app = await launchAsVisitor();
  const { httpAdapter } = app.api;
  app.api.httpAdapter = async config =>
    config.url === '/breweries'
      ? { status: 304, statusText: '', headers: {}, data: '', config }
      : httpAdapter(config);

  await app.restart();
  await openPassport(app);

  expect(screen.getByLabelText('Grackle & Grain, not stamped yet')).toBeOnTheScreen();
  expect(app.phone.recorded.breadcrumbs).toContain('http GET /breweries 304');
});
