import { screen } from '@testing-library/react-native';
import { createFixNear } from '../../dev/fakes/deviceState';
import {
  launchAsVisitor,
  openCheckIn,
  openPassport,
  pressCheckIn,
  submitCheckIn,
} from '../../dev/testing/checkInFlow';
import { advanceTime, fillField, pressButton } from '../../dev/testing/createTestApp';
import type { User } from '../lib/api/generated/endpoints';
import { createAppStore } from '../store/store';
import { eraseCheckInQueue } from './eraseCheckInQueue';

async function launchOffline() {
  const app = await launchAsVisitor({ isOnline: false });
  return { ...app, queueKey: `checkInQueue/${app.session.user.id}` };
}

/** Revokes the current session, which signs the app out at its next request. */
async function switchAccount(
  app: Awaited<ReturnType<typeof launchOffline>>,
  { user, password }: { user: User; password: string },
) {
  app.api.core.userIdsByToken.clear();
  await app.setDeviceState({ isForeground: true });
  if (screen.queryByText('Yes, I’m 21 or older')) {
    await pressButton('Yes, I’m 21 or older');
  }
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await advanceTime();
}

it.each([
  ['an entry of an unknown version', '[{"version":2,"id":"a"}]', { version: 2, id: 'a' }],
  ['text that is not JSON', '[{"version":1,', '[{"version":1,'],
])('preserves %s while other entries come and go', async (_name, storedText, expectedElement) => {
  const app = await launchOffline();
  app.phone.storage.setItem(app.queueKey, storedText);
  await submitCheckIn(app);

  await app.setDeviceState({ isOnline: true });

  expect(app.countStamps()).toBe(1);
  expect(JSON.parse(app.phone.storage.getItem(app.queueKey)!)).toEqual([expectedElement]);
});

it('does not overwrite a queue that it cannot read', async () => {
  const app = await launchOffline();
  await submitCheckIn(app);
  await pressButton('Done');
  const storedText = app.phone.storage.getItem(app.queueKey);
  jest.spyOn(app.phone.services.keyValueStorage, 'getItem').mockRejectedValue(new Error('EIO'));

  await submitCheckIn(app);

  expect(app.phone.storage.getItem(app.queueKey)).toBe(storedText);
});

it('sends the queue once the storage can be read again', async () => {
  const app = await launchOffline();
  await submitCheckIn(app);
  const getItem = jest
    .spyOn(app.phone.services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('EIO'));
  await app.restart();
  await app.setDeviceState({ isOnline: true });

  getItem.mockRestore();
  await advanceTime(10_000);
  await advanceTime();

  expect(app.countStamps()).toBe(1);
});

it('warns and still sends when the storage is full', async () => {
  const app = await launchOffline();
  jest.spyOn(app.phone.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await submitCheckIn(app);
  expect(screen.getByText(/Keep the app open until it sends/)).toBeOnTheScreen();

  await app.setDeviceState({ isOnline: true });

  expect(app.countStamps()).toBe(1);
});

it('gives the stamp only to its owner when the account switches during a flush', async () => {
  const app = await launchOffline();
  await submitCheckIn(app);
  await pressButton('Done');
  await app.setDeviceState({ position: createFixNear(app.api.core.breweries[1]) });
  await submitCheckIn(app, 'grackle');
  const createCheckIn = app.api.handlers.createCheckIn!;
  let releaseFirstResponse = () => {};
  jest
    .spyOn(app.api.handlers, 'createCheckIn')
    .mockImplementationOnce(
      (args, user) =>
        new Promise(resolve => (releaseFirstResponse = () => resolve(createCheckIn(args, user)))),
    );
  await app.setDeviceState({ isOnline: true });

  await switchAccount(app, app.createAccount());
  releaseFirstResponse();
  await advanceTime(6000);
  expect(app.api.listRequests('createCheckIn')).toHaveLength(1);

  await switchAccount(app, app.session);
  expect(app.api.passport.checkIns).toMatchObject([
    { userId: app.session.user.id, breweryId: 'grackle', isNewStamp: true },
    { userId: app.session.user.id, breweryId: 'pecan-hollow', isNewStamp: true },
  ]);
});

it('hides the queue from another account', async () => {
  const app = await launchOffline();
  app.api.failures.createCheckIn = 'networkDown';
  await submitCheckIn(app);
  await app.setDeviceState({ isOnline: true });

  await switchAccount(app, app.createAccount());
  await openPassport(app);

  expect(screen.getByText('breweries stamped')).toBeOnTheScreen();
  expect(screen.queryByText(/^Pending/)).toBeNull();
});

it('erases the entries, photos and reminders of a deleted account', async () => {
  const app = await launchOffline();
  const deleteFile = jest.spyOn(app.phone.services.files, 'deletePersistentFile');
  await openCheckIn(app);
  await pressButton('Choose photo');
  await pressCheckIn();

  await createAppStore(app.phone.services).dispatch(eraseCheckInQueue(app.session.user.id));

  expect(app.phone.storage.getItem(app.queueKey)).toBeNull();
  expect(deleteFile).toHaveBeenCalledTimes(1);
  expect(app.phone.push.reminders.size).toBe(0);
});
