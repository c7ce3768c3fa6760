import { Asset } from 'expo-asset';
import chime from '../../assets/chime.wav';

// Loaded at once, since the server may be out of reach when a rest ends.
const sound = new Audio(Asset.fromModule(chime).uri);

/** A browser refuses to sound on a page that has not been touched since it loaded. */
export async function playChime(): Promise<void> {
  await sound.play().catch(() => undefined);
}
