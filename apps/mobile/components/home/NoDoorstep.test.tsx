import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Linking, Text } from 'react-native';
import { Provider } from 'react-redux';
import { useDoorstep, useLocating } from '@/hooks/addresses/useDoorstep';
import '@/services/account/language';
import { rootReducer } from '@/store/reducer';
import { NoDoorstep } from './NoDoorstep';

jest.mock('@/hooks/addresses/useAddresses', () => ({ useAddresses: () => ({ addresses: [] }) }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 28.6, longitude: 77.2 } }),
}));

const phone = jest.mocked(Location);

function setPermission(status: 'granted' | 'denied') {
  const answer = { status, granted: status === 'granted' } as never;
  phone.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  phone.getForegroundPermissionsAsync.mockResolvedValue(answer);
}

function Home() {
  const whereabouts = useDoorstep();
  useLocating(whereabouts);
  const { doorstep, trouble } = whereabouts;
  if (doorstep) return <Text>{`Searching at ${doorstep.lat}`}</Text>;
  return <NoDoorstep trouble={trouble} onChangePlace={jest.fn()} />;
}

test('a refusal leads to Settings, is not asked again, and ends once location is allowed', async () => {
  jest.useFakeTimers();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const watch = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const returnToApp = () => act(async () => watch.mock.lastCall?.[1]('active'));
  setPermission('denied');
  render(
    <Provider store={configureStore({ reducer: rootReducer })}>
      <Home />
    </Provider>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Allow location in Settings' }));
  expect(openSettings).toHaveBeenCalled();
  await returnToApp();
  expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

  setPermission('granted');
  await returnToApp();
  expect(await screen.findByText('Searching at 28.6')).toBeTruthy();
});
