import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, writeBarcode, type WriterOptions } from 'zxing-wasm/full';

export type BarcodeFormat = WriterOptions['format'];

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MAX_SYMBOL_PIXELS = 400;
const [BLACK, NEUTRAL_CHROMA, WHITE] = [16, 128, 235];

const wasmBinary = Uint8Array.from(readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'))).buffer;
prepareZXingModule({ overrides: { wasmBinary } });

/** Encodes a one-frame Y4M video that shows `text` as a barcode, for Chromium's fake camera. */
export async function encodeBarcodeVideo(text: string, format: BarcodeFormat): Promise<Buffer> {
  const { symbol } = await writeBarcode(text, { format });
  const scale = Math.floor(MAX_SYMBOL_PIXELS / symbol.width);
  const left = Math.floor((FRAME_WIDTH - symbol.width * scale) / 2);
  const top = Math.floor((FRAME_HEIGHT - symbol.height * scale) / 2);
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE);
  for (let y = 0; y < symbol.height * scale; y += 1) {
    for (let x = 0; x < symbol.width * scale; x += 1) {
      const isDark = symbol.data[Math.floor(y / scale) * symbol.width + Math.floor(x / scale)] === 0;
      if (isDark) luma[(top + y) * FRAME_WIDTH + left + x] = BLACK;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

export async function decodeBarcodes(imagePath: string): Promise<string[]> {
  return (await readBarcodes(readFileSync(imagePath))).map(({ text }) => text);
}
