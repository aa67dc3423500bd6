import { act, renderHook } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { useUpiApp } from './useUpiApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));

const order = {
  id: '0b9f6c1e-52aa-4d0c-9a3e-7f1d2c3b4a59',
  number: 100001,
  supplierName: 'Ram & Sons',
  totalPaise: 165_00,
  payeeUpiId: 'ram@okbank',
};

function openScreen() {
  const onReturn = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const { result } = renderHook(() => useUpiApp(order, onReturn));
  const leaveAndReturn = () =>
    (['background', 'active'] as AppStateStatus[]).forEach((state) =>
      listen.mock.lastCall?.[1](state),
    );
  return { result, onReturn, leaveAndReturn };
}

test('the UPI app gets the amount and payee, and only the return from it asks about the payment', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { result, onReturn, leaveAndReturn } = openScreen();
  leaveAndReturn();
  await act(result.current.open);
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('upi://pay?pa=ram@okbank&pn=Ram%20%26%20Sons&am=165.00&'),
  );
  expect(onReturn).not.toHaveBeenCalled();
  leaveAndReturn();
  leaveAndReturn();
  expect(onReturn).toHaveBeenCalledTimes(1);
  expect(result.current.missing).toBe(false);
});

test('with no UPI app the screen says so and asks nothing', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));
  const { result, onReturn, leaveAndReturn } = openScreen();
  await act(result.current.open);
  leaveAndReturn();
  expect(result.current.missing).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();
});

test('iOS offers the installed apps by their own schemes, and Android leaves it to the system', async () => {
  const openURL = jest.mocked(Linking.openURL).mockResolvedValue(true);
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => !url.startsWith('phonepe'));
  const { result } = openScreen();
  await act(result.current.open);
  const onIos = Platform.OS === 'ios';
  const { choices, choose } = result.current;
  expect(choices.map(({ name }) => name)).toEqual(onIos ? ['Google Pay', 'Paytm'] : []);
  if (onIos) await act(() => choose(choices[0]));
  expect(openURL.mock.lastCall?.[0]).toContain(
    `${onIos ? 'tez://upi/pay' : 'upi://pay'}?pa=ram@okbank&pn=Ram%20%26%20Sons&am=165.00&`,
  );
});
