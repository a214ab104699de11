import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { cropPhoto } from './imageCropper';

jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(async () => ({ path: '/tmp/crop.jpg', width: 900, height: 300 })),
}));

const openCropper = ImageCropPicker.openCropper as jest.Mock;
const photo = { uri: 'file:///1.png', name: '1.png', type: 'image/png', width: 2048, height: 1536 };

it("passes the photo's size with a free crop on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await cropPhoto(photo);

  expect(openCropper).toHaveBeenLastCalledWith(
    expect.objectContaining({ freeStyleCropEnabled: true, width: 2048, height: 1536 }),
  );
});

it('passes no size or compression option on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await cropPhoto(photo);

  const optionNames = Object.keys(openCropper.mock.lastCall[0]);
  expect(optionNames.filter(name => /^(width|height|compress)/.test(name))).toEqual([]);
});

it('returns the cropped JPEG with a file URI', async () => {
  expect(await cropPhoto(photo)).toMatchObject({
    photo: { uri: 'file:///tmp/crop.jpg', type: 'image/jpeg', width: 900, height: 300 },
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'failed'],
])('maps the rejection %s to %s', async (code, expectedStatus) => {
  openCropper.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

  expect(await cropPhoto(photo)).toEqual({ status: expectedStatus });
});
