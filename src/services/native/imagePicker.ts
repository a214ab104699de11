import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoResult, PhotoSource } from '../fileServices';
import type { PermissionService } from '../locationServices';

const maxPhotoSizePixels = 2048;

// Without `includeExtra`, the system photo picker needs no permission.
const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: maxPhotoSizePixels,
  maxHeight: maxPhotoSizePixels,
  // A quality below 1 makes both platforms re-encode HEIC and WebP as JPEG.
  quality: 0.8,
};

export async function pickPhoto(
  source: PhotoSource,
  permissions: Pick<PermissionService, 'requestPermission'>,
): Promise<PhotoResult> {
  // The manifest declares CAMERA, so Android refuses to open the camera app until it is granted.
  if (source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted') {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launchPicker(pickerOptions);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  return errorCode === 'permission' ? { status: 'denied' } : toPhotoResult(assets?.[0] ?? {});
}

function toPhotoResult({ uri, width, height, type }: Asset): PhotoResult {
  const isUnconvertedGif = Platform.OS === 'ios' && type === 'image/gif';
  if (!uri || !width || !height || isUnconvertedGif) {
    return { status: 'failed' };
  }
  // After re-encoding, `type` is still the source's on Android and the invalid `image/jpg` on iOS.
  const format =
    type === 'image/png' ? { name: 'photo.png', type } : { name: 'photo.jpg', type: 'image/jpeg' };
  return { status: 'picked', photo: { uri, width, height, ...format } };
}
