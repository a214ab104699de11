import type { Socket, SocketListeners } from './DeviceServices';

/** Implements `NetworkService.openSocket` on the standard WebSocket. */
export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event => listeners.onClose(event.code);
  return socket;
}
