const MIN_HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

export const SAMPLES_PER_FRAME = 1024;

export type AacAudio = {
  /** The 16-bit AudioSpecificConfig of ISO 14496-3. */
  decoderConfig: number;
  sampleRate: number;
  channelCount: number;
  frames: Uint8Array[];
};

/** Reads the complete frames of an ADTS stream, which can end anywhere. Returns null if it has none. */
export function parseAdts(bytes: Uint8Array): AacAudio | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset + MIN_HEADER_BYTES <= bytes.length && view.getUint16(offset) >> 4 === 0xfff) {
    const hasChecksum = (view.getUint8(offset + 1) & 1) === 0;
    const frameStart = offset + MIN_HEADER_BYTES + (hasChecksum ? CHECKSUM_BYTES : 0);
    const frameEnd = offset + ((view.getUint32(offset + 2) >> 5) & 0x1fff);
    if (frameEnd <= frameStart || frameEnd > bytes.length) break;
    frames.push(bytes.subarray(frameStart, frameEnd));
    offset = frameEnd;
  }
  if (frames.length === 0) return null;

  const format = view.getUint16(2);
  const objectType = (format >> 14) + 1;
  const sampleRateIndex = (format >> 10) & 0xf;
  const channelCount = (format >> 6) & 0x7;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (!sampleRate) throw new Error(`Unsupported ADTS sampleRateIndex ${sampleRateIndex}`);
  const decoderConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  return { decoderConfig, sampleRate, channelCount, frames };
}
