/** Writes the MP4 container of ISO 14496-12 around one AAC track. */
import { SAMPLES_PER_FRAME, type AacAudio } from './adts';

const BOX_HEADER_BYTES = 8;
const TRACK_ID = 1;
const FIXED_POINT_ONE = 0x10000;
const FULL_VOLUME = encodeUint16(0x100);
const UNDETERMINED_LANGUAGE = encodeUint16(0x55c4);
const VERSION_AND_FLAGS = encodeUint32(0);
const CREATED_AND_MODIFIED = encodeUint32(0, 0);
const IDENTITY_MATRIX = encodeUint32(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000);

function encodeUint16(...values: number[]): number[] {
  return values.flatMap((value) => [(value >>> 8) & 0xff, value & 0xff]);
}

function encodeUint32(...values: number[]): number[] {
  return values.flatMap((value) => encodeUint16(value >>> 16, value));
}

function encodeText(text: string): number[] {
  return [...text].map((character) => character.charCodeAt(0));
}

function encodeZeros(byteCount: number): number[] {
  return Array<number>(byteCount).fill(0);
}

function buildBox(type: string, ...fields: number[][]): number[] {
  const content = fields.flat();
  return [encodeUint32(BOX_HEADER_BYTES + content.length), encodeText(type), content].flat();
}

function buildDescriptor(tag: number, ...fields: number[][]): number[] {
  const content = fields.flat();
  return [tag, content.length, ...content];
}

function buildSampleEntry({ decoderConfig, sampleRate, channelCount }: AacAudio): number[] {
  // MPEG-4 audio (0x40) in an audio stream (0x15), with no buffer size or bit rates.
  const decoder = buildDescriptor(
    4,
    [0x40, 0x15],
    encodeZeros(11),
    buildDescriptor(5, encodeUint16(decoderConfig)),
  );
  const stream = buildDescriptor(3, encodeUint16(TRACK_ID), [0], decoder, buildDescriptor(6, [2]));
  const dataReference = [...encodeZeros(6), ...encodeUint16(1)];
  const format = [...encodeUint16(channelCount, 16, 0, 0), ...encodeUint32(sampleRate * FIXED_POINT_ONE)];
  return buildBox('mp4a', dataReference, encodeZeros(8), format, buildBox('esds', VERSION_AND_FLAGS, stream));
}

/** All frames form one chunk, which starts at byte `chunkOffset` of the file. */
function buildSampleTable(audio: AacAudio, chunkOffset: number): number[] {
  const frameCount = audio.frames.length;
  const frameSizes = audio.frames.flatMap((frame) => encodeUint32(frame.length));
  return buildBox(
    'stbl',
    buildBox('stsd', VERSION_AND_FLAGS, encodeUint32(1), buildSampleEntry(audio)),
    buildBox('stts', VERSION_AND_FLAGS, encodeUint32(1, frameCount, SAMPLES_PER_FRAME)),
    buildBox('stsc', VERSION_AND_FLAGS, encodeUint32(1, 1, frameCount, 1)),
    buildBox('stsz', VERSION_AND_FLAGS, encodeUint32(0, frameCount), frameSizes),
    buildBox('stco', VERSION_AND_FLAGS, encodeUint32(1, chunkOffset)),
  );
}

function buildMovie(audio: AacAudio, chunkOffset: number): number[] {
  const duration = encodeUint32(audio.frames.length * SAMPLES_PER_FRAME);
  const timing = [VERSION_AND_FLAGS, CREATED_AND_MODIFIED, encodeUint32(audio.sampleRate), duration].flat();
  const playback = [encodeUint32(FIXED_POINT_ONE), FULL_VOLUME, encodeZeros(10), IDENTITY_MATRIX].flat();
  const isEnabledFlags = encodeUint32(3);
  const trackTiming = [CREATED_AND_MODIFIED, encodeUint32(TRACK_ID, 0), duration].flat();
  const trackPlayback = [
    encodeZeros(12),
    FULL_VOLUME,
    encodeZeros(2),
    IDENTITY_MATRIX,
    encodeZeros(8),
  ].flat();
  const sameFileReference = buildBox('url ', encodeUint32(1));
  const media = buildBox(
    'mdia',
    buildBox('mdhd', timing, UNDETERMINED_LANGUAGE, encodeZeros(2)),
    buildBox('hdlr', VERSION_AND_FLAGS, encodeZeros(4), encodeText('soun'), encodeZeros(13)),
    buildBox(
      'minf',
      buildBox('smhd', VERSION_AND_FLAGS, encodeZeros(4)),
      buildBox('dinf', buildBox('dref', VERSION_AND_FLAGS, encodeUint32(1), sameFileReference)),
      buildSampleTable(audio, chunkOffset),
    ),
  );
  return buildBox(
    'moov',
    buildBox('mvhd', timing, playback, encodeZeros(24), encodeUint32(TRACK_ID + 1)),
    buildBox('trak', buildBox('tkhd', isEnabledFlags, trackTiming, trackPlayback), media),
  );
}

export function encodeM4a(audio: AacAudio): Uint8Array<ArrayBuffer> {
  const audioByteCount = audio.frames.reduce((total, frame) => total + frame.length, 0);
  const header = [
    buildBox('ftyp', encodeText('M4A '), encodeUint32(0), encodeText('M4A mp42isom')),
    encodeUint32(BOX_HEADER_BYTES + audioByteCount),
    encodeText('mdat'),
  ].flat();
  const movie = buildMovie(audio, header.length);
  const bytes = new Uint8Array(header.length + audioByteCount + movie.length);
  let offset = 0;
  for (const part of [header, ...audio.frames, movie]) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
