import type { FileService, LocalPhoto, PhotoService } from '../../src/services/fileServices';
import type { PermissionService } from '../../src/services/locationServices';
import type { SynchronousStorage } from './fakeStorage';

const samplePhoto: LocalPhoto = {
  uri: 'file:///tmp/photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  width: 800,
  height: 600,
};

function getPersistentFileKey(persistentName: string): string {
  return `file/${persistentName}`;
}

/** A file is its URI. Tests replace the pickers with `jest.spyOn`, and the preview has its own. */
export function createFakeFiles(storage: SynchronousStorage): FileService {
  return {
    persistFile: async (file, name) => storage.setItem(getPersistentFileKey(name), file.uri),
    getPersistentUri: async name => storage.getItem(getPersistentFileKey(name)),
    deletePersistentFile: async name => storage.removeItem(getPersistentFileKey(name)),
    pickSpreadsheet: async () => ({
      uri: 'file:///tmp/members.csv',
      name: 'members.csv',
      type: 'text/csv',
    }),
    writeTemporaryFile: async (name, type, text) => ({
      uri: `data:${type},${encodeURIComponent(text)}`,
      name,
      type,
    }),
    captureView: async () => ({
      uri: 'file:///tmp/capture.png',
      name: 'capture.png',
      type: 'image/png',
    }),
    toFormDataPart: async file => new Blob([file.uri]),
  };
}

export function createFakePhotos(
  permissions: PermissionService,
  createPhoto = () => samplePhoto,
): PhotoService {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted') {
        return { status: 'denied' };
      }
      return { status: 'picked', photo: createPhoto() };
    },
    cropPhoto: async photo => ({ status: 'picked', photo }),
  };
}
