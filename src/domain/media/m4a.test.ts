import { parseAdts } from './adts';
import { encodeM4a } from './m4a';
import { buildAdtsStream, SILENT_AAC_FRAME } from '../../../dev/factories/audio';

function readBoxField(file: Buffer, type: string, fieldIndex: number): number {
  return file.readUInt32BE(file.indexOf(type) + type.length + 4 * fieldIndex);
}

function convertStream(frameCount: number): Buffer {
  return Buffer.from(encodeM4a(parseAdts(buildAdtsStream(frameCount))!));
}

it('reads the format of a stream', () => {
  expect(parseAdts(buildAdtsStream(1))).toMatchObject({
    decoderConfig: 0x1208,
    sampleRate: 44_100,
    channelCount: 1,
  });
});

it.each([1, 8])('drops a last frame that lacks %i bytes', (missingByteCount) => {
  expect(parseAdts(buildAdtsStream(3).slice(0, -missingByteCount))?.frames).toHaveLength(2);
});

it('finds no audio in an empty stream', () => {
  expect(parseAdts(new Uint8Array())).toBeNull();
});

it('writes the duration in samples', () => {
  expect(readBoxField(convertStream(3), 'mdhd', 4)).toBe(3 * 1024);
});

it('points the chunk offset at the frames', () => {
  const file = convertStream(2);

  const offset = readBoxField(file, 'stco', 2);

  expect([...file.subarray(offset, offset + 8)]).toEqual([...SILENT_AAC_FRAME, ...SILENT_AAC_FRAME]);
});
