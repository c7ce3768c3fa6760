import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Has expo-camera's decoder load from our own server. By default it would ask a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides });
}
