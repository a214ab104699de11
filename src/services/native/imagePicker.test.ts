import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

const permissions = { requestPermission: jest.fn() };
const asset = { uri: 'file:///cache/1', width: 2048, height: 1536 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('opens the camera once its permission is granted', async () => {
  permissions.requestPermission.mockResolvedValue('granted');

  await pickPhoto('camera', permissions);

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

it('does not open the camera without its permission', async () => {
  permissions.requestPermission.mockResolvedValue('blocked');

  expect(await pickPhoto('camera', permissions)).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('requests no permission for the photo library', async () => {
  await pickPhoto('library', permissions);

  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

it('asks for a re-encoded photo of at most 2048 px', async () => {
  await pickPhoto('library', permissions);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
  });
});

it.each([
  ['ios', 'image/jpg', 'image/jpeg'],
  ['ios', 'image/png', 'image/png'],
  ['android', 'image/heic', 'image/jpeg'],
  ['android', 'image/gif', 'image/jpeg'],
] as const)('on %s labels a result of type %s as %s', async (platform, type, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ ...asset, type }] });

  expect(await pickPhoto('library', permissions)).toMatchObject({
    photo: { ...asset, type: expectedType },
  });
});

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' as const }],
  ['failed', { errorCode: 'others' as const }],
  ['failed', { assets: [{ ...asset, type: 'image/gif' }] }],
])('reports %s for the response %j', async (expectedStatus, response) => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);

  expect(await pickPhoto('library', permissions)).toEqual({ status: expectedStatus });
});
