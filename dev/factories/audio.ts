export const SILENT_AAC_FRAME = [0x01, 0x18, 0x20, 0x07];

/** AAC-LC, 44.1 kHz, mono, with a frame length of 11 bytes. */
const ADTS_HEADER = [0xff, 0xf1, 0x50, 0x40, 0x01, 0x7f, 0xfc];

/** Builds silence as a phone's recorder writes it. 43 frames last a second. */
export function buildAdtsStream(frameCount: number): Uint8Array {
  return Uint8Array.from(
    Array<number[]>(frameCount)
      .fill([...ADTS_HEADER, ...SILENT_AAC_FRAME])
      .flat(),
  );
}
