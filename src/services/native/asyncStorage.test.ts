import { createKeyValueStorage } from './asyncStorage';

const mockRows = new Map<string, string>();
const mockSetItem = jest.fn<Promise<void>, [string, string]>();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async (key: string) => mockRows.get(key) ?? null,
    setItem: mockSetItem,
    removeItem: async (key: string) => mockRows.delete(key),
    removeMany: async (keys: string[]) => keys.forEach(key => mockRows.delete(key)),
    getAllKeys: async () => [...mockRows.keys()],
  }),
}));

/** Stores UTF-8, as SQLite does. */
async function writeRow(key: string, value: string) {
  mockRows.set(key, Buffer.from(value).toString());
}

let uuidCount = 0;
const createStorage = () => createKeyValueStorage(() => `uuid-${++uuidCount}`);
const threeChunkValue = 'a'.repeat(600_000);

beforeEach(() => {
  mockRows.clear();
  mockSetItem.mockReset().mockImplementation(writeRow);
});

it('returns null for an unknown key', async () => {
  expect(await createStorage().getItem('queue')).toBeNull();
});

it('writes a short value in a single row', async () => {
  await createStorage().setItem('queue', '[1]');

  expect(mockSetItem).toHaveBeenCalledTimes(1);
  expect(await createStorage().getItem('queue')).toBe('[1]');
});

it('keeps every row of a 6 MB value below 2 MB', async () => {
  const value = '€'.repeat(2_000_000);

  await createStorage().setItem('directory', value);

  const rowSizes = [...mockRows.values()].map(row => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
  expect(await createStorage().getItem('directory')).toBe(value);
});

it('does not split an emoji between two rows', async () => {
  const value = `a${'🍺'.repeat(200_000)}`;

  await createStorage().setItem('directory', value);

  expect(await createStorage().getItem('directory')).toBe(value);
});

it.each([0, 1, 2, 3])('keeps the previous value when a write stops after %i rows', async count => {
  await createStorage().setItem('directory', threeChunkValue);
  mockSetItem.mockRejectedValue(new Error('disk full'));
  for (let index = 0; index < count; index++) {
    mockSetItem.mockImplementationOnce(writeRow);
  }

  await expect(createStorage().setItem('directory', 'b'.repeat(600_000))).rejects.toThrow();

  expect(await createStorage().getItem('directory')).toBe(threeChunkValue);
});

it('applies writes in call order when the first is slower', async () => {
  const storage = createStorage();
  mockSetItem.mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await writeRow(key, value);
  });

  storage.setItem('queue', 'first');
  storage.setItem('queue', 'second');
  await jest.runAllTimersAsync();

  expect(await storage.getItem('queue')).toBe('second');
});

it('accepts a write after a failed one', async () => {
  const storage = createStorage();
  mockSetItem.mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([storage.setItem('queue', 'first'), storage.setItem('queue', 'second')]);

  expect(await storage.getItem('queue')).toBe('second');
});

it('removes the chunks of a replaced value', async () => {
  await createStorage().setItem('directory', threeChunkValue);

  await createStorage().setItem('directory', 'short');

  expect([...mockRows.keys()]).toEqual(['directory']);
});

it('removes the chunks of a removed value', async () => {
  await createStorage().setItem('directory', threeChunkValue);

  await createStorage().removeItem('directory');

  expect(mockRows.size).toBe(0);
});
