import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

// prepareZXingModule reuses its module only while the overrides keep their identity.
const OVERRIDES = { locateFile: () => Asset.fromModule(decoderWasm).uri };

/** Installs the global BarcodeDetector that expo-camera uses, with WebAssembly from the app's own origin. */
export async function loadBarcodeDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    // The library also caches a failed load.
    purgeZXingModule();
    throw error;
  }
  globalThis.BarcodeDetector = BarcodeDetector;
}
