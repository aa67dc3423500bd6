import { act, renderHook } from '@testing-library/react-native';
import { SECOND } from '@water/core';
import { useNow } from './useNow';

test('clocks that start at different moments turn together', () => {
  jest.useFakeTimers({ now: 100 });
  const first = renderHook(() => useNow(SECOND));
  act(() => jest.advanceTimersByTime(600));
  const second = renderHook(() => useNow(SECOND));
  act(() => jest.advanceTimersByTime(1500));
  expect([first.result.current, second.result.current]).toEqual([2000, 2000]);
});
