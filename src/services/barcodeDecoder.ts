/** Phones decode barcodes in the native camera module, so there is nothing to load. */
export async function loadBarcodeDecoder(): Promise<void> {}
