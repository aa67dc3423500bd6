import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { SupplierCard } from '@water/core';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { SearchBar } from './SearchBar';

const mockListeners = new Set<{ name: string; listener: (event: unknown) => void }>();
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    requestPermissionsAsync: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      const entry = { name, listener };
      mockListeners.add(entry);
      return { remove: () => mockListeners.delete(entry) };
    },
  },
}));

const recogniser = jest.mocked(ExpoSpeechRecognitionModule);
const onText = jest.fn();
const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const emit = (name: string, event?: object) =>
  act(() => [...mockListeners].forEach((entry) => entry.name === name && entry.listener(event)));
const hear = (transcript: string, isFinal = false) =>
  emit('result', { isFinal, results: [{ transcript }] });
const allow = (granted: boolean) =>
  recogniser.requestPermissionsAsync.mockResolvedValue({ granted } as never);

async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(0);
}

async function startListening() {
  await press('Search by voice');
  await emit('start');
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  allow(true);
  recogniser.isRecognitionAvailable.mockReturnValue(true);
  recogniser.supportsOnDeviceRecognition.mockReturnValue(true);
  recogniser.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: ['en-IN'] });
  const cards = [{ name: 'Yamuna Water', brands: ['Neel Dhara'] }] as SupplierCard[];
  render(<SearchBar text="" onText={onText} cards={cards} />);
  await wait(0);
});

test('listens on the device, expects the names in view, and fills in what it heard', async () => {
  await startListening();
  expect(recogniser.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'en-IN',
      requiresOnDeviceRecognition: true,
      contextualStrings: expect.arrayContaining(['Bisleri', 'Neel Dhara', 'Yamuna Water']),
    }),
  );
  await hear('bis');
  expect(screen.getByText('bis')).toBeTruthy();
  await hear('Bisleri can', true);
  expect(onText.mock.calls).toEqual([['Bisleri can']]);
  expect(screen.queryByText('Search now')).toBeNull();
  expect(mockListeners.size).toBe(0);
});

test('stops at 8 seconds, and takes the final text that comes only then', async () => {
  await startListening();
  await hear('kin');
  await wait(7999);
  expect(recogniser.stop).not.toHaveBeenCalled();
  await wait(1);
  expect(recogniser.stop).toHaveBeenCalledTimes(1);
  await hear('Kinley', true);
  expect(onText.mock.calls).toEqual([['Kinley']]);
});

test('keeps the words so far when no final text ever comes', async () => {
  await startListening();
  await hear('aquafina');
  await press('Search now');
  await wait(2000);
  expect(onText.mock.calls).toEqual([['aquafina']]);
});

test('switches to Hindi, off the device if it lacks the language, despite the old run ending', async () => {
  await startListening();
  await press('हिन्दी', 'radio');
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  expect(recogniser.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'hi-IN', requiresOnDeviceRecognition: false }),
  );
  await emit('error', { error: 'aborted' });
  await emit('end');
  await emit('start');
  await hear('बिसलेरी', true);
  expect(onText.mock.calls).toEqual([['बिसलेरी']]);
});

test('closing the sheet turns the microphone off and searches for nothing', async () => {
  await startListening();
  await hear('bis');
  await press('Close');
  await wait(20_000);
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  expect(onText).not.toHaveBeenCalled();
  expect(screen.queryByTestId('voice-hint')).toBeNull();
});

test('a denied microphone is never started, and its hint goes when the user types', async () => {
  allow(false);
  await press('Search by voice');
  expect(recogniser.start).not.toHaveBeenCalled();
  expect(screen.getByText(/microphone is not allowed. Type your search/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Search suppliers and brands'), 'b');
  expect(screen.queryByTestId('voice-hint')).toBeNull();
});

test('a phone with no recogniser falls back to text', async () => {
  recogniser.isRecognitionAvailable.mockReturnValue(false);
  await press('Search by voice');
  expect(screen.getByText(/not available right now/)).toBeTruthy();
});

test.each([
  ['silence', () => wait(10_000), /did not hear anything/],
  ['no speech', () => emit('error', { error: 'no-speech' }), /did not hear anything/],
  ['a lost network', () => emit('error', { error: 'network' }), /not available right now/],
])('%s falls back to text with a hint', async (_name, happen, hint) => {
  await startListening();
  await happen();
  expect(screen.getByText(hint)).toBeTruthy();
  expect(onText).not.toHaveBeenCalled();
});
