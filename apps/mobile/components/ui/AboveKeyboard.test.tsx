import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

const keyboard = (event: string, screenY: number) =>
  act(async () => void DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('it clears the keyboard, and leaves no gap once that has closed', async () => {
  render(<AboveKeyboard testID="body" />);
  const body = screen.getByTestId('body');
  const layout = { y: 0, height: 800 };
  await act(async () => fireEvent(body, 'layout', { nativeEvent: { layout }, persist() {} }));
  await keyboard(SHOW, 500);
  expect(body).toHaveStyle({ paddingBottom: 300 });
  // Android gives the height between its bars.
  await keyboard(HIDE, 728);
  expect(body).toHaveStyle({ paddingBottom: 0 });
});
