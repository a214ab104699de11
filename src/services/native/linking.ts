import { Linking } from 'react-native';
import type { LinkService } from '../DeviceServices';

export const linkService: LinkService = {
  // `canOpenURL` would need each scheme declared in both native projects. `openURL` rejects instead.
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
