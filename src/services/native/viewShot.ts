import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { LocalFile } from '../fileServices';
import type { writeTemporaryFile } from './fileSystem';

export async function captureView(
  view: RefObject<View | null>,
  writeFile: typeof writeTemporaryFile,
): Promise<LocalFile> {
  // The library's own file can be in Android's external cache, which the share sheet cannot read.
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return writeFile(`brewery-check-${Date.now()}.png`, 'image/png', base64, 'base64');
}
