import type { Socket, SocketListeners } from '../../../src/services/DeviceServices';
import { findUserByToken } from './authResource';
import type { CoreRecords } from './coreRecords';

const unauthenticatedCloseCode = 4401;

/** The in-memory API's side of the websocket. */
export function createMemorySockets(core: CoreRecords) {
  const authenticated = new Set<SocketListeners>();

  function closeSocket(listeners: SocketListeners, closeCode?: number) {
    authenticated.delete(listeners);
    queueMicrotask(() => listeners.onClose(closeCode));
  }

  function openSocket(_url: string, listeners: SocketListeners): Socket {
    queueMicrotask(listeners.onOpen);
    return {
      send(text) {
        if (findUserByToken(core, JSON.parse(text).accessToken)) {
          authenticated.add(listeners);
          listeners.onMessage(JSON.stringify({ type: 'ready' }));
        } else {
          closeSocket(listeners, unauthenticatedCloseCode);
        }
      },
      close: () => closeSocket(listeners),
    };
  }

  return {
    openSocket,
    countOpenSockets: () => authenticated.size,
    sendMessage: (message: object) =>
      authenticated.forEach(listeners => listeners.onMessage(JSON.stringify(message))),
    closeAllSockets: () => authenticated.forEach(listeners => closeSocket(listeners)),
  };
}
