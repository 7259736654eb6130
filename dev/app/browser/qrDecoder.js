import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera a local decoder. It would otherwise download one from a CDN. */
export function installQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
  globalThis.BarcodeDetector = BarcodeDetector;
}
