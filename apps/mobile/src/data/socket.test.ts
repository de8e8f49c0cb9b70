import { expect, onTestFinished, test, vi } from 'vitest';
import { keepSocket } from './socket';

test('a socket that dies in silence starts the poll, until a new one is ready', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const open = vi.fn(() => ({ send: vi.fn(), close: vi.fn() }));
  const [catchUp, onLive] = [vi.fn(), vi.fn()];
  const stop = keepSocket({ open, catchUp, onLive, accessToken: () => 'token' });
  const accept = () => {
    const socket = open.mock.results.at(-1).value;
    socket.onopen();
    socket.onmessage({ data: '{"type":"ready"}' });
    return socket;
  };

  const first = accept();
  vi.advanceTimersByTime(30_000);
  expect(first.send.mock.calls.flat()).toEqual([
    '{"type":"auth","token":"token"}',
    '{"type":"ping"}',
  ]);
  expect(onLive).toHaveBeenLastCalledWith(false);

  catchUp.mockClear();
  vi.advanceTimersByTime(30_000);
  expect(catchUp).toHaveBeenCalled();
  catchUp.mockClear();
  accept();
  expect(catchUp).toHaveBeenCalledOnce();
  expect(onLive).toHaveBeenLastCalledWith(true);

  stop();
  expect(vi.getTimerCount()).toBe(0);
});
