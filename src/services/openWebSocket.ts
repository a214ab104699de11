import type { Socket, SocketListeners } from './DeviceServices';

/** Implements `NetworkService.openSocket` on the standard WebSocket. */
export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event => listeners.onClose(event.code);
  return {
    send: text => socket.send(text),
    close() {
      // Android ignores `close` during the handshake, and then opens the connection.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
