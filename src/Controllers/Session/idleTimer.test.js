import { MINUTE_MS } from '../../Utils/durations';
import { startIdleTimer } from './idleTimer';

let callbacks;
let timer;

const advanceMinutes = minuteCount =>
  jest.advanceTimersByTime(minuteCount * MINUTE_MS);
const moveClockMinutes = minuteCount =>
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);

beforeEach(() => {
  jest.useFakeTimers();
  callbacks = {
    onActivity: jest.fn(),
    onKeepAlive: jest.fn(),
    onWarningChange: jest.fn(),
    onTimeout: jest.fn(),
  };
  timer = startIdleTimer({ initialActivityAt: Date.now(), ...callbacks });
});

afterEach(() => timer.stop());

test('warns at 13 minutes with the time of the timeout', () => {
  advanceMinutes(13);

  expect(callbacks.onWarningChange.mock.calls).toEqual([
    [Date.now() + 2 * MINUTE_MS],
  ]);
});

test('times out at 15 minutes, once', () => {
  jest.advanceTimersByTime(15 * MINUTE_MS - 1);
  expect(callbacks.onTimeout).not.toHaveBeenCalled();

  advanceMinutes(5);

  expect(callbacks.onTimeout).toHaveBeenCalledTimes(1);
});

test('activity ends the warning at once', () => {
  advanceMinutes(14);

  timer.recordActivity();

  expect(callbacks.onWarningChange).toHaveBeenLastCalledWith(null);
});

test('activity postpones the timeout', () => {
  advanceMinutes(10);
  timer.recordActivity();

  advanceMinutes(14);

  expect(callbacks.onTimeout).not.toHaveBeenCalled();
});

test('a touch after 15 minutes in the background does not resume the session', () => {
  moveClockMinutes(15);

  timer.recordActivity();

  expect(callbacks.onTimeout).toHaveBeenCalledTimes(1);
});

test('a clock that is set back times out', () => {
  moveClockMinutes(-60);

  timer.checkIdleTime();

  expect(callbacks.onTimeout).toHaveBeenCalledTimes(1);
});

test('sends one keep-alive a minute during continuous activity', () => {
  for (let touchIndex = 0; touchIndex < 30; touchIndex += 1) {
    timer.recordActivity();
    jest.advanceTimersByTime(10_000);
  }

  expect(callbacks.onKeepAlive).toHaveBeenCalledTimes(5);
});

test('sends no keep-alive while idle', () => {
  advanceMinutes(14);

  expect(callbacks.onKeepAlive).not.toHaveBeenCalled();
});
