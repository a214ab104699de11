import * as FileSystem from '@dr.pogodin/react-native-fs';
import type { LocalFile } from '../fileServices';
import { toFilePath, toFileUri } from './fileUri';

const persistentDirectory = `${FileSystem.DocumentDirectoryPath}/persistent`;
/** Android's share sheet can only read the app's internal cache directory. */
const temporaryDirectory = `${FileSystem.CachesDirectoryPath}/temporary`;

export async function persistFile(file: LocalFile, persistentName: string): Promise<void> {
  const sourcePath = toFilePath(file.uri);
  const destinationPath = joinPath(persistentDirectory, persistentName);
  if (sourcePath === destinationPath) {
    return;
  }
  await FileSystem.mkdir(persistentDirectory, { NSURLIsExcludedFromBackupKey: true });
  // iOS does not copy over an existing file.
  await deletePersistentFile(persistentName);
  await FileSystem.copyFile(sourcePath, destinationPath);
}

export async function getPersistentUri(persistentName: string): Promise<string | null> {
  const path = joinPath(persistentDirectory, persistentName);
  return (await FileSystem.exists(path)) ? toFileUri(path) : null;
}

export async function deletePersistentFile(persistentName: string): Promise<void> {
  const path = joinPath(persistentDirectory, persistentName);
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export async function writeTemporaryFile(
  name: string,
  type: string,
  content: string,
  encoding: 'utf8' | 'base64' = 'utf8',
): Promise<LocalFile> {
  const path = joinPath(temporaryDirectory, name);
  await FileSystem.mkdir(temporaryDirectory);
  await FileSystem.writeFile(path, content, encoding);
  return { uri: toFileUri(path), name, type };
}

function joinPath(directory: string, fileName: string): string {
  return `${directory}/${fileName.replace(/\//g, '-')}`;
}
