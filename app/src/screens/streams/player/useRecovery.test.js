import {act, renderHook} from '@testing-library/react-native';
import {SECOND} from '@exhibition/rules/time';
import useRecovery from './useRecovery';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = seconds => act(() => jest.advanceTimersByTime(seconds * SECOND));

test('a failed player is tried again once the stream is back, and uncovered even if it never starts', () => {
  const {result, rerender} = renderHook(useRecovery, {initialProps: true});
  act(() => result.current.fail());
  act(() => result.current.playing());
  pass(60);
  expect(result.current).toMatchObject({attempt: 0, isRecovering: true});

  rerender(false);
  pass(3);
  expect(result.current).toMatchObject({attempt: 1, isRecovering: true});
  pass(10);
  expect(result.current).toMatchObject({attempt: 1, isRecovering: false});
});
