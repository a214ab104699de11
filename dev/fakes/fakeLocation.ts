import type { LocationService, PermissionService } from '../../src/services/locationServices';
import type { Device } from './deviceState';

export function createFakeLocation(device: Device): LocationService {
  return {
    watchPosition({ onFix, onFailure }) {
      function reportPosition() {
        const { position, locationPermission } = device.getState();
        if (locationPermission !== 'granted' && locationPermission !== 'approximate') {
          onFailure('denied');
        } else if (typeof position === 'object') {
          onFix(position);
        } else if (position !== 'pending') {
          onFailure(position);
        }
      }
      const firstReport = setTimeout(reportPosition);
      const unsubscribe = device.subscribeToField('position', reportPosition);
      return () => {
        clearTimeout(firstReport);
        unsubscribe();
      };
    },
  };
}

export function createFakePermissions(
  device: Device,
  openedSettingsPages: string[],
): PermissionService {
  return {
    getStatus: async name => device.getState()[`${name}Permission`],
    async requestPermission(name) {
      const field = `${name}Permission` as const;
      if (device.getState()[field] === 'requestable') {
        device.setState({ [field]: device.getState().permissionAnswer });
      }
      return device.getState()[field];
    },
    async openSettings(page = 'app') {
      openedSettingsPages.push(page);
    },
  };
}
