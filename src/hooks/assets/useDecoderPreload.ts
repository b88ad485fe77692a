import { loadBarcodeDecoder } from '../../services/barcodeDecoder';
import { useAsyncValue } from '../useAsyncValue';

/** Loads the barcode decoder while there is a connection. After a failure, the scanner loads it again. */
export function useDecoderPreload(): void {
  useAsyncValue(loadBarcodeDecoder);
}
