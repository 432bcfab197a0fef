import { focusManager, onlineManager } from '@tanstack/react-query';
import { createSocketPushService } from './socketPushService';

const SESSION = { url: 'ws://127.0.0.1/events', token: 'session-token' };
const MAX_DELAY_MS = 30_000;

let sockets;
let service;
let listener;

const getSocket = () => sockets[sockets.length - 1];
const receiveEvent = event =>
  getSocket().onmessage({ data: JSON.stringify(event) });

/** Closes the socket with code and returns how long the service waits to open the next. */
const measureReconnectDelayMs = code => {
  const closedAt = Date.now();
  getSocket().onclose({ code });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  global.WebSocket = jest.fn(url => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return getSocket();
  });
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  service = createSocketPushService();
  listener = jest.fn();
  service.onMessage(listener);
  await service.register(SESSION);
});

afterEach(() => {
  service.unregister();
  jest.restoreAllMocks();
});

test('has no device token', async () => {
  expect(await service.register(SESSION)).toBeNull();
});

test('sends the token in the first message and not in the URL', () => {
  getSocket().onopen();
  expect(getSocket().url).toBe(SESSION.url);
  expect(getSocket().send.mock.calls).toEqual([['{"token":"session-token"}']]);
});

test('passes events to listeners', () => {
  receiveEvent({ type: 'alert', id: 'a' });
  expect(listener).toHaveBeenCalledWith({ type: 'alert', id: 'a' });
});

test('doubles the reconnect delay up to its limit', () => {
  const delaysMs = Array.from({ length: 7 }, () =>
    measureReconnectDelayMs(1006),
  );
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the reconnect delay once the server is ready', () => {
  measureReconnectDelayMs(1006);
  measureReconnectDelayMs(1006);
  receiveEvent({ type: 'ready' });
  expect(measureReconnectDelayMs(1001)).toBe(1000);
});

test('replaces a socket that never becomes ready', () => {
  jest.advanceTimersByTime(16_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('sends nothing while a ready socket is idle', () => {
  receiveEvent({ type: 'ready' });
  jest.advanceTimersByTime(20 * 60_000);
  expect(sockets).toHaveLength(1);
  expect(getSocket().send).not.toHaveBeenCalled();
});

test.each([
  ['in the background', isActive => focusManager.setFocused(isActive)],
  ['offline', isActive => onlineManager.setOnline(isActive)],
])(
  'stays closed while %s and reconnects at once afterwards',
  (_, setActive) => {
    setActive(false);
    jest.advanceTimersByTime(MAX_DELAY_MS);
    expect(sockets).toHaveLength(1);
    expect(sockets[0].close).toHaveBeenCalled();
    setActive(true);
    expect(sockets).toHaveLength(2);
  },
);

test('never reconnects with the token of an ended session', () => {
  getSocket().onclose({ code: 4401 });
  jest.advanceTimersByTime(MAX_DELAY_MS);
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  expect(sockets).toHaveLength(1);
});

test('requests a refetch when the session has ended', () => {
  getSocket().onclose({ code: 4401 });
  expect(listener).toHaveBeenCalledWith({ type: 'refresh' });
});

test('does not compete with the socket that replaced it', () => {
  getSocket().onclose({ code: 4409 });
  jest.advanceTimersByTime(MAX_DELAY_MS);
  expect(sockets).toHaveLength(1);
});

test('closes permanently at unregister', () => {
  service.unregister();
  jest.advanceTimersByTime(MAX_DELAY_MS);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
