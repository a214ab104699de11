import {
  deletePersistentFile,
  getPersistentUri,
  persistFile,
  writeTemporaryFile,
} from './fileSystem';

const mockFiles = new Map<string, string | undefined>();

// It fails where the library fails on iOS.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  exists: async (path: string) => mockFiles.has(path),
  writeFile: async (path: string, content: string) => mockFiles.set(path, content),
  async copyFile(sourcePath: string, destinationPath: string) {
    if (!mockFiles.has(sourcePath) || mockFiles.has(destinationPath)) {
      throw new Error(`cannot copy ${sourcePath} to ${destinationPath}`);
    }
    mockFiles.set(destinationPath, mockFiles.get(sourcePath));
  },
  async unlink(path: string) {
    if (!mockFiles.delete(path)) {
      throw new Error(`${path} does not exist`);
    }
  },
}));

const writePhoto = (content: string) => writeTemporaryFile('my photo.jpg', 'image/jpeg', content);

beforeEach(() => mockFiles.clear());

it('finds a persisted file by its name', async () => {
  await persistFile(await writePhoto('first'), '1.jpg');

  expect(await getPersistentUri('1.jpg')).toBe('file:///documents/persistent/1.jpg');
});

it('replaces a persisted file', async () => {
  await persistFile(await writePhoto('first'), '1.jpg');

  await persistFile(await writePhoto('second'), '1.jpg');

  expect(mockFiles.get('/documents/persistent/1.jpg')).toBe('second');
});

it('keeps a file that is persisted onto itself', async () => {
  const photo = await writePhoto('first');
  await persistFile(photo, '1.jpg');

  await persistFile({ ...photo, uri: 'file:///documents/persistent/1.jpg' }, '1.jpg');

  expect(mockFiles.get('/documents/persistent/1.jpg')).toBe('first');
});

it('returns null for a deleted file', async () => {
  await persistFile(await writePhoto('first'), '1.jpg');

  await deletePersistentFile('1.jpg');

  expect(await getPersistentUri('1.jpg')).toBeNull();
});

it('deletes a missing file without an error', async () => {
  await expect(deletePersistentFile('1.jpg')).resolves.toBeUndefined();
});

it('writes a file with any name into the cache directory', async () => {
  const file = await writeTemporaryFile('../50% off #1.csv', 'text/csv', 'a,b');

  expect(file.uri).toBe('file:///cache/temporary/..-50%25%20off%20%231.csv');
});
