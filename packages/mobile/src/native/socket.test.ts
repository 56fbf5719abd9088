// Tests the socket adapter on React Native's WebSocket class.

import { DeviceEventEmitter, NativeModules } from 'react-native';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { createSocket } from './socket';

const { WebSocketModule } = NativeModules;
const STREAM_URL = 'wss://api.example.org/rides/1/stream';
const onMessage = jest.fn();
const onClose = jest.fn();
let socket;

function emitNativeEvent(name, event = {}) {
  const id = WebSocketModule.connect.mock.lastCall[3];
  DeviceEventEmitter.emit(name, { id, ...event });
}

beforeEach(() => {
  globalThis.WebSocket = ReactNativeWebSocket;
  socket = createSocket({ url: STREAM_URL, token: 'abc', onMessage, onClose });
});

test('sends the token as a bearer header and not in the URL', () => {
  const [url, , options] = WebSocketModule.connect.mock.lastCall;
  expect([url, options]).toEqual([
    STREAM_URL,
    { headers: { Authorization: 'Bearer abc' } },
  ]);
});

test('passes on a message', () => {
  emitNativeEvent('websocketMessage', { type: 'text', data: '{}' });
  expect(onMessage).toHaveBeenCalledWith('{}');
});

test.each(['websocketFailed', 'websocketClosed'])(
  'reports %s as one close',
  eventName => {
    emitNativeEvent(eventName);
    expect(onClose).toHaveBeenCalledTimes(1);
  }
);

test('does not report its own close', () => {
  socket.close();
  emitNativeEvent('websocketClosed');
  expect(onClose).not.toHaveBeenCalled();
});

test('closes again when the handshake completes after close()', () => {
  socket.close();
  emitNativeEvent('websocketOpen');
  expect(WebSocketModule.close).toHaveBeenCalledTimes(2);
});
