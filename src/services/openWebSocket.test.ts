import { openWebSocket } from './openWebSocket';

function openMockSocket() {
  const nativeSocket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen() {},
    onmessage(_event: { data: string }) {},
    onclose(_event: { code: number }) {},
  };
  Object.assign(globalThis, { WebSocket: jest.fn(() => nativeSocket) });
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return {
    nativeSocket,
    listeners,
    socket: openWebSocket('wss://api.example.com/live', listeners),
  };
}

it('sends text', () => {
  const { nativeSocket, socket } = openMockSocket();

  socket.send('{}');

  expect(nativeSocket.send).toHaveBeenCalledWith('{}');
});

it('reports a message’s text', () => {
  const { nativeSocket, listeners } = openMockSocket();

  nativeSocket.onmessage({ data: '{"type":"ready"}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('reports the close code', () => {
  const { nativeSocket, listeners } = openMockSocket();

  nativeSocket.onclose({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it('closes a connection that opens after it was closed', () => {
  const { nativeSocket, listeners, socket } = openMockSocket();
  socket.close();

  nativeSocket.onopen();

  expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});
