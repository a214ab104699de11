import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { is, string, type } from 'superstruct';
import { i18n } from '../../i18n/i18n';
import { fixedColors } from '../../styles/colors';
import type { LocalPhoto, PhotoResult } from '../fileServices';
import { toFileUri } from './fileUri';

const nativeErrorSchema = type({ code: string() });

export async function cropPhoto(photo: LocalPhoto): Promise<PhotoResult> {
  // iOS scales the result to fit this size, 200 × 200 by default. Android would distort the crop.
  const outputSize = Platform.OS === 'ios' ? { width: photo.width, height: photo.height } : {};
  try {
    const { path, width, height } = await ImageCropPicker.openCropper({
      mediaType: 'photo',
      path: photo.uri,
      freeStyleCropEnabled: true,
      cropperToolbarTitle: i18n.t('photo.crop'),
      cropperCancelText: i18n.t('actions.cancel'),
      cropperChooseText: i18n.t('actions.done'),
      cropperActiveWidgetColor: fixedColors.turquoise,
      ...outputSize,
    });
    return {
      status: 'picked',
      photo: { uri: toFileUri(path), name: 'photo.jpg', type: 'image/jpeg', width, height },
    };
  } catch (error) {
    const code = is(error, nativeErrorSchema) ? error.code : undefined;
    if (code === 'E_PICKER_CANCELLED') {
      return { status: 'cancelled' };
    }
    return { status: code === 'E_NO_LIBRARY_PERMISSION' ? 'denied' : 'failed' };
  }
}
