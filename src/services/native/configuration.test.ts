import Config from 'react-native-config';
import { readBuildConfiguration } from './configuration';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash from the API address', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readBuildConfiguration().apiUrl).toBe('https://api.example.com');
});

it('treats an empty maps key as missing', () => {
  Config.API_URL = 'https://api.example.com';
  Config.GOOGLE_MAPS_ANDROID_API_KEY = '';

  expect(readBuildConfiguration().hasGoogleMapsKey).toBe(false);
});

it('names the missing API address', () => {
  Config.API_URL = undefined;

  expect(readBuildConfiguration).toThrow('API_URL is not set');
});
