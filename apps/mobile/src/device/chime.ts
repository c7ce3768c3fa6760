import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chime from '../../assets/chime.wav';

let player: AudioPlayer | undefined;

/** A phone has the sound inside the app. */
export function prepareChime(): void {}

/** Sounds over her music without stopping it. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}
