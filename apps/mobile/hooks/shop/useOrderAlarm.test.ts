import { renderHook } from '@testing-library/react-native';
import { MINUTE, type Order } from '@water/core';
import { Vibration } from 'react-native';
import { useOrderAlarm } from './useOrderAlarm';

const order = (id: string, fields: Partial<Order> = {}) =>
  ({ id, status: 'placed', lockAlert: false, ...fields }) as Order;

test('the phone buzzes for each new order and lock, and reminds until none is waiting', () => {
  jest.useFakeTimers();
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  const { rerender } = renderHook(useOrderAlarm, { initialProps: [order('a')] });
  const buzzesAfter = (toDo: Order[], wait = 0) => {
    vibrate.mockClear();
    rerender(toDo);
    jest.advanceTimersByTime(wait);
    return vibrate.mock.calls.length;
  };
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(buzzesAfter([order('a')])).toBe(0);
  expect(buzzesAfter([order('a'), order('b')])).toBe(1);
  expect(buzzesAfter([order('b')], 2 * MINUTE)).toBe(2);
  expect(buzzesAfter([order('b', { status: 'out_for_delivery', lockAlert: true })])).toBe(1);
  expect(buzzesAfter([order('b', { status: 'accepted' })], 5 * MINUTE)).toBe(0);
  jest.useRealTimers();
});
