import { Asset } from 'expo-asset';
import sound from '@/assets/chime.wav';

let player: HTMLAudioElement | undefined;

/** A browser refuses until the page has been touched. expo-audio would leave that refusal uncaught. */
export async function chime(): Promise<void> {
  player ??= new Audio(Asset.fromModule(sound).uri);
  await player.play();
}
