import type { DeviceServices } from '../../src/services/DeviceServices';
import type { LocalFile, LocalPhoto, PhotoResult } from '../../src/services/fileServices';
import { createFakePhotos } from '../fakes/fakeFiles';

/** Small enough for a queued photo to fit in localStorage. */
const maxPhotoSidePixels = 1200;

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function drawPhoto(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): LocalPhoto {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  draw(canvas.getContext('2d')!);
  return {
    uri: canvas.toDataURL('image/jpeg', 0.8),
    name: 'photo.jpg',
    type: 'image/jpeg',
    width,
    height,
  };
}

function drawCameraPhoto(): LocalPhoto {
  return drawPhoto(800, 600, context => {
    const sky = context.createLinearGradient(0, 0, 0, 600);
    sky.addColorStop(0, '#35507A');
    sky.addColorStop(0.7, '#F5A35B');
    context.fillStyle = sky;
    context.fillRect(0, 0, 800, 600);
    context.fillStyle = '#22301F';
    context.fill(new Path2D('M0 440Q200 340 420 420T800 400V600H0Z'));
  });
}

async function chooseLibraryPhoto(): Promise<PhotoResult> {
  const file = await chooseFile('image/*');
  if (!file) {
    return { status: 'cancelled' };
  }
  const bitmap = await createImageBitmap(file).catch(() => undefined);
  if (!bitmap) {
    return { status: 'failed' };
  }
  const scale = Math.min(1, maxPhotoSidePixels / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width * scale, bitmap.height * scale].map(Math.round);
  return {
    status: 'picked',
    photo: drawPhoto(width, height, context => context.drawImage(bitmap, 0, 0, width, height)),
  };
}

async function pickSpreadsheet(): Promise<LocalFile | null> {
  const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
  return file ? { uri: URL.createObjectURL(file), name: file.name, type: file.type } : null;
}

async function toFormDataPart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

/** Gives the fake pickers real files, which the server can accept. */
export function addBrowserFiles(services: DeviceServices): DeviceServices {
  const camera = createFakePhotos(services.permissions, drawCameraPhoto);
  return {
    ...services,
    files: { ...services.files, pickSpreadsheet, toFormDataPart },
    photos: {
      ...camera,
      pickPhoto: source => (source === 'camera' ? camera.pickPhoto(source) : chooseLibraryPhoto()),
    },
  };
}
