import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkService } from '../../src/services/DeviceServices';
import type { Device } from './deviceState';

export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket: NetworkService['openSocket'];
}

/** Uses `transport` while the device is online. */
export function createFakeNetwork(device: Device, transport: Transport): NetworkService {
  return {
    async httpAdapter(config) {
      if (!device.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return transport.httpAdapter(config);
    },
    openSocket(url, listeners) {
      if (!device.getState().isOnline) {
        queueMicrotask(listeners.onClose);
        return { send() {}, close() {} };
      }
      const socket = transport.openSocket(url, listeners);
      device.subscribeToField('isOnline', isOnline => !isOnline && socket.close());
      return socket;
    },
    subscribeToStatus(listener) {
      listener(device.getState().isOnline);
      return device.subscribeToField('isOnline', listener);
    },
  };
}
