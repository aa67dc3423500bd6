import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '@/assets/chime.wav';

let player: AudioPlayer | undefined;

export async function chime(): Promise<void> {
  // A shop's phone is often on silent.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
  player.play();
}
