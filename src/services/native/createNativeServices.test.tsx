import Clipboard from '@react-native-clipboard/clipboard';
import { render, screen } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { advanceTime } from '../../../dev/testing/createTestApp';
import { App } from '../../App';
import { createNativeServices } from './createNativeServices';

// Each library has only the members that a launch or a test below calls.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getAllKeys: async () => [],
    getItem: async () => null,
    setItem: async () => {},
  }),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: () => () => {},
  configure: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.example.com' }));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '7',
  getBundleId: () => 'org.brewerycheck.app',
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const services = createNativeServices();

beforeEach(() => jest.clearAllMocks());

describe('a first launch', () => {
  beforeEach(async () => {
    render(<App services={services} />);
    await advanceTime();
  });

  it('shows the age gate', () => {
    expect(screen.getByText('Are you 21 or older?')).toBeOnTheScreen();
  });

  it('hides the splash screen', () => {
    expect(BootSplash.hide).toHaveBeenCalledTimes(1);
  });
});

it('reads the configuration from the native build', () => {
  expect(services.configuration).toEqual({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
  });
});

it('creates version 4 UUIDs', () => {
  expect(services.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('copies text to the clipboard', () => {
  services.clipboard.copyText('K7M2QX');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7M2QX');
});

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays %s feedback as %s', (kind, expectedType) => {
  services.haptics.playFeedback(kind);

  expect(HapticFeedback.trigger).toHaveBeenCalledWith(expectedType);
});

it('describes a file as React Native’s FormData expects', async () => {
  const file = { uri: 'file:///cache/1', name: 'photo.jpg', type: 'image/jpeg' };

  expect(await services.files.toFormDataPart(file)).toEqual(file);
});

it('rejects a URL that no app handles', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));

  await expect(services.links.openUrl('tel:5125550100')).rejects.toThrow('No activity');
});

it('reads the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('brewerycheck://referrals');

  expect(await services.links.getInitialUrl()).toBe('brewerycheck://referrals');
});

it('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  services.links.subscribeToUrls(listener);

  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'brewerycheck://referrals' });

  expect(listener).toHaveBeenCalledWith('brewerycheck://referrals');
});
