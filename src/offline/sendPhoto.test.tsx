import { screen } from '@testing-library/react-native';
import { Refusal } from '../../dev/fakes/api/handlerTypes';
import { createFixNear } from '../../dev/fakes/deviceState';
import {
  launchAsVisitor,
  openCheckIn,
  pressCheckIn,
  submitCheckIn,
} from '../../dev/testing/checkInFlow';
import { advanceTime, pressButton } from '../../dev/testing/createTestApp';

const checkInWithPhoto = { isNewStamp: true, photoUrl: expect.stringContaining('/media/') };

async function queueWithPhoto() {
  const app = await launchAsVisitor({ isOnline: false });
  const { files } = app.phone.services;
  const persistFile = jest.spyOn(files, 'persistFile');
  await openCheckIn(app);
  await pressButton('Choose photo');
  await pressCheckIn();
  return { ...app, files, persistentName: persistFile.mock.calls[0][1] };
}

it('attaches a queued photo after a restart and deletes its copy', async () => {
  const app = await queueWithPhoto();
  await app.restart();

  await app.setDeviceState({ isOnline: true });
  await advanceTime();

  expect(app.api.passport.checkIns).toMatchObject([checkInWithPhoto]);
  expect(await app.files.getPersistentUri(app.persistentName)).toBeNull();
});

it('earns the stamp when the photo has vanished', async () => {
  const app = await queueWithPhoto();
  await app.files.deletePersistentFile(app.persistentName);

  await app.setDeviceState({ isOnline: true });

  expect(await screen.findByText(/its photo couldn’t be added/)).toBeOnTheScreen();
  expect(app.countStamps()).toBe(1);
});

it('earns the stamp when the photo is refused', async () => {
  const app = await queueWithPhoto();
  app.api.failures.uploadMedia = new Refusal(
    422,
    'unsupported_image',
    'Choose a JPEG or PNG photo',
  );

  await app.setDeviceState({ isOnline: true });

  expect(await screen.findByText(/its photo couldn’t be added/)).toBeOnTheScreen();
  expect(app.countStamps()).toBe(1);
});

it('retries a failed upload without resending the check-in', async () => {
  const app = await queueWithPhoto();
  jest
    .spyOn(app.api.handlers, 'uploadMedia')
    .mockRejectedValueOnce(new Refusal(503, 'media_unavailable', 'Try again later'));

  await app.setDeviceState({ isOnline: true });
  await advanceTime(6000);

  expect(app.api.passport.checkIns).toMatchObject([checkInWithPhoto]);
  expect(app.api.listRequests('createCheckIn')).toHaveLength(1);
});

it.each([
  ['reuses the upload when attaching fails', new Refusal(500, 'internal_error', 'Try again'), 1],
  ['uploads again when the upload was swept', new Refusal(400, 'validation_failed', 'Gone'), 2],
])('%s', async (_name, refusal, expectedUploadCount) => {
  const app = await queueWithPhoto();
  jest.spyOn(app.api.handlers, 'attachCheckInPhoto').mockRejectedValueOnce(refusal);

  await app.setDeviceState({ isOnline: true });
  await advanceTime(6000);

  expect(app.api.passport.checkIns).toMatchObject([checkInWithPhoto]);
  expect(app.api.listRequests('uploadMedia')).toHaveLength(expectedUploadCount);
});

it('sends the next check-in while an upload hangs', async () => {
  const app = await queueWithPhoto();
  app.api.failures.uploadMedia = 'pending';
  await app.setDeviceState({ isOnline: true, position: createFixNear(app.api.core.breweries[1]) });
  await pressButton('Done');

  await submitCheckIn(app, 'grackle');

  expect(app.countStamps()).toBe(2);
});

it('deletes the photo of a refused check-in without uploading it', async () => {
  const app = await queueWithPhoto();
  app.api.failures.createCheckIn = new Refusal(422, 'low_accuracy', 'Not precise enough');

  await app.setDeviceState({ isOnline: true });

  expect(await app.files.getPersistentUri(app.persistentName)).toBeNull();
  expect(app.api.listRequests('uploadMedia')).toEqual([]);
});
