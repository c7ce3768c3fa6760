import { Asset } from 'expo-asset';
import chime from '../../assets/chime.wav';

let sound: HTMLAudioElement | undefined;

const loaded = (): HTMLAudioElement => (sound ??= new Audio(Asset.fromModule(chime).uri));

/** Fetches it early, since the server may be out of reach when a rest ends. */
export function prepareChime(): void {
  loaded();
}

/** A browser refuses to sound on a page that has not been touched since it loaded. */
export async function playChime(): Promise<void> {
  await loaded()
    .play()
    .catch(() => undefined);
}
