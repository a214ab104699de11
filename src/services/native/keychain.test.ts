import * as Keychain from 'react-native-keychain';
import { createFakeKeyValueStorage, createMemoryStorage } from '../../../dev/fakes/fakeStorage';
import { createTokenStorage } from './keychain';

let mockCredentials: { password: string } | false;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async () => mockCredentials,
  setGenericPassword: jest.fn(async (_username, password) => (mockCredentials = { password })),
  resetGenericPassword: async () => (mockCredentials = false),
}));

const createEmptyStorage = () => createFakeKeyValueStorage(createMemoryStorage());

beforeEach(() => {
  mockCredentials = false;
});

it('keeps the secret across a restart', async () => {
  const storage = createEmptyStorage();
  await createTokenStorage(storage).saveSecret('tokens');

  expect(await createTokenStorage(storage).loadSecret()).toBe('tokens');
});

it('discards the secret after a reinstall', async () => {
  await createTokenStorage(createEmptyStorage()).saveSecret('tokens');

  expect(await createTokenStorage(createEmptyStorage()).loadSecret()).toBeNull();
});

it('keeps the secret when the install marker cannot be read', async () => {
  const storage = createEmptyStorage();
  await createTokenStorage(storage).saveSecret('tokens');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database locked'));

  await expect(createTokenStorage(storage).loadSecret()).rejects.toThrow('database locked');

  expect(await createTokenStorage(storage).loadSecret()).toBe('tokens');
});

it('keeps the secret out of backups', async () => {
  await createTokenStorage(createEmptyStorage()).saveSecret('tokens');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'tokens',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});

it('clears a secret whose save is still running', async () => {
  const tokenStorage = createTokenStorage(createEmptyStorage());

  await Promise.all([tokenStorage.saveSecret('tokens'), tokenStorage.clearSecret()]);

  expect(await tokenStorage.loadSecret()).toBeNull();
});

it('rejects when the keychain does not store the secret', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(createTokenStorage(createEmptyStorage()).saveSecret('tokens')).rejects.toThrow();
});
