import { SECOND, type Language } from '@water/core';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type SpeechTrouble = 'denied' | 'silent' | 'unavailable';
export type Heard = { words: string } | { trouble: SpeechTrouble };

export const LISTEN_MS = 8 * SECOND;
/** iOS sends its final text only after it has been told to stop. */
const LAST_WORDS_MS = 1.5 * SECOND;

const TROUBLES: Record<string, SpeechTrouble> = {
  'not-allowed': 'denied',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
};

interface Request {
  language: Language;
  /** Names that the recogniser should favour. */
  expected: string[];
  onStart: () => void;
  onWords: (soFar: string) => void;
  /** Called once, unless cancelled. */
  onEnd: (heard: Heard) => void;
}

export interface Listening {
  /** Ends early with what has been said. */
  finish: () => void;
  cancel: () => void;
}

async function worksOnDevice(locale: string): Promise<boolean> {
  if (!recogniser.supportsOnDeviceRecognition()) return false;
  const languages = await recogniser.getSupportedLocales({}).catch(() => null);
  return languages?.installedLocales.includes(locale) ?? false;
}

async function checkAccess(): Promise<SpeechTrouble | undefined> {
  // A browser that has not refused yet asks when listening starts, and reports a no as an error.
  const allowed =
    Platform.OS === 'web'
      ? (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied'
      : (await recogniser.requestPermissionsAsync()).granted;
  if (!allowed) return 'denied';
  return recogniser.isRecognitionAvailable() ? undefined : 'unavailable';
}

/** Listens for one phrase, for `LISTEN_MS` at most. */
export function listen({ language, expected, onStart, onWords, onEnd }: Request): Listening {
  let phase: 'preparing' | 'starting' | 'hearing' | 'over' = 'preparing';
  let words = '';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: { remove: () => void }[] = [];

  const after = (milliseconds: number, action: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  };
  const cancel = (): void => {
    const micIsOn = phase === 'starting' || phase === 'hearing';
    phase = 'over';
    clearTimeout(timer);
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    if (micIsOn) recogniser.abort();
  };
  const end = (trouble: SpeechTrouble = 'silent'): void => {
    if (phase === 'over') return;
    cancel();
    onEnd(words ? { words } : { trouble });
  };
  const finish = (): void => {
    if (phase !== 'hearing') return end();
    after(LAST_WORDS_MS, end);
    recogniser.stop();
  };

  // A cancelled run still sends `aborted` and `end`, which must not end the run after it.
  const subscribe = (): typeof subscriptions => [
    recogniser.addListener('start', () => {
      if (phase !== 'starting') return;
      phase = 'hearing';
      after(LISTEN_MS, finish);
      onStart();
    }),
    recogniser.addListener('result', ({ results, isFinal }) => {
      if (phase !== 'hearing') return;
      words = results[0]?.transcript.trim() || words;
      onWords(words);
      if (isFinal) end();
    }),
    recogniser.addListener('error', ({ error }) => {
      if (error !== 'aborted') end(TROUBLES[error] ?? 'unavailable');
    }),
    recogniser.addListener('end', () => phase === 'hearing' && end()),
  ];

  const begin = async (): Promise<void> => {
    const trouble = await checkAccess();
    if (trouble) return end(trouble);
    const lang = `${language}-IN`;
    const requiresOnDeviceRecognition = await worksOnDevice(lang);
    if (phase === 'over') return;
    phase = 'starting';
    subscriptions = subscribe();
    after(LISTEN_MS, () => end('unavailable'));
    recogniser.start({
      lang,
      requiresOnDeviceRecognition,
      interimResults: true,
      contextualStrings: expected,
      iosTaskHint: 'search',
    });
  };
  begin().catch(() => end('unavailable'));
  return { finish, cancel };
}
