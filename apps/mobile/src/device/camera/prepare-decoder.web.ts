import { BarcodeDetector, prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let prepared = false;

/** The package makes its own detector the global one when it is first used, if there is none. */
function browserDecodes(): boolean {
  return 'BarcodeDetector' in globalThis && globalThis.BarcodeDetector !== BarcodeDetector;
}

/**
 * Hands expo-camera its decoder, from our own server, unless the browser has one. Left alone it
 * would ask a CDN, and stay blind for good if that failed once.
 */
export async function prepareDecoder(): Promise<void> {
  if (prepared || browserDecodes()) return;
  const answer = await fetch(Asset.fromModule(decoder).uri);
  if (!answer.ok) throw new Error(`The QR decoder's download gave ${answer.status}.`);
  const overrides = { wasmBinary: await answer.arrayBuffer() };
  await prepareZXingModule({ overrides, fireImmediately: true });
  prepared = true;
}
