import { act, renderHook } from '@testing-library/react-native';
import { type Order, SECOND } from '@water/core';
import { createAudioPlayer } from 'expo-audio';
import { usePathname } from 'expo-router';
import { AppState } from 'react-native';
import { useOrderChime } from './useOrderChime';

jest.mock('expo-router', () => ({ usePathname: jest.fn() }));
jest.mock('@/assets/chime.wav', () => 1);

const [A, B] = [1, 2].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const order = (id: string, status = 'placed') => ({ id, status }) as Order;

test('a new order chimes until it is opened or answered', async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  const play = jest.fn();
  jest.mocked(createAudioPlayer).mockReturnValue({ play, seekTo: jest.fn() } as never);
  jest.mocked(usePathname).mockReturnValue('/shop/orders');
  const { rerender } = renderHook(useOrderChime, { initialProps: [] as Order[] });
  const chimesIn15Seconds = async (toDo: Order[], pathname = '/shop/orders') => {
    play.mockClear();
    jest.mocked(usePathname).mockReturnValue(pathname);
    rerender(toDo);
    await act(() => jest.advanceTimersByTimeAsync(15 * SECOND));
    return play.mock.calls.length;
  };
  expect(await chimesIn15Seconds([order(A)])).toBe(3);
  expect(await chimesIn15Seconds([order(A)], `/shop/order/${A}`)).toBe(0);
  expect(await chimesIn15Seconds([order(A)])).toBe(0);
  expect(await chimesIn15Seconds([order(A), order(B)])).toBe(3);
  expect(await chimesIn15Seconds([order(A), order(B, 'accepted')])).toBe(0);
  jest.useRealTimers();
});
