import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

const screenInFront = { isFocused: () => true, addListener: () => () => undefined };

test('a step inside a screen takes Android’s Back, and gives it up when the step ends', () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const backIsTaken = () => [...listeners].some((listener) => listener());
  const onBack = jest.fn();
  const { rerender } = renderHook(useAndroidBack, {
    initialProps: onBack,
    wrapper: (props) => createElement(NavigationContext, { value: screenInFront, ...props }),
  });

  expect(backIsTaken()).toBe(Platform.OS === 'android');
  rerender(undefined);
  expect(backIsTaken()).toBe(false);
  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
