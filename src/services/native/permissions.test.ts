import { Linking, Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { createPermissionService } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const library = jest.mocked(Permissions);
const permissions = createPermissionService(async () => true);
const fineLocation = 'android.permission.ACCESS_FINE_LOCATION';
const coarseLocation = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.clearAllMocks());

it('reports location as unavailable while location services are off', async () => {
  const status = await createPermissionService(async () => false).getStatus('location');

  expect(status).toBe('unavailable');
});

it('reads a status without prompting', async () => {
  library.check.mockResolvedValue('denied');

  expect(await permissions.getStatus('camera')).toBe('requestable');
  expect(library.request).not.toHaveBeenCalled();
});

it('requests notifications through their own call', async () => {
  library.requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ])('maps fine=%s and coarse=%s to %s', async (fine, coarse, expectedStatus) => {
    const results = { [fineLocation]: fine, [coarseLocation]: coarse };
    (library.requestMultiple as jest.Mock).mockResolvedValueOnce(results);

    expect(await permissions.requestPermission('location')).toBe(expectedStatus);
  });

  it('requests both location permissions together', async () => {
    await permissions.requestPermission('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([fineLocation, coarseLocation]);
  });

  it('opens the system-wide location switch', async () => {
    await permissions.openSettings('locationServices');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('on iOS with reduced accuracy', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    library.check.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue('reduced');
  });

  it('reports approximate', async () => {
    expect(await permissions.getStatus('location')).toBe('approximate');
  });

  it('does not ask for precision right after the first prompt', async () => {
    library.check.mockResolvedValue('denied');

    await permissions.requestPermission('location');

    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('asks for precision on a later request', async () => {
    await permissions.requestPermission('location');

    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'CheckIn' });
  });

  it('stays approximate when iOS declines to show the precision prompt', async () => {
    library.requestLocationAccuracy.mockRejectedValueOnce(new Error('prompt declined'));

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });
});
