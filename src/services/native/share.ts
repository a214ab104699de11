import Share from 'react-native-share';
import type { SharedContent } from '../fileServices';

export async function openShareSheet({ message, file }: SharedContent): Promise<void> {
  await Share.open({
    failOnCancel: false,
    ...(message ? { message } : {}),
    ...(file ? { url: file.uri, type: file.type } : {}),
  });
}
