import sumBy from "lodash/sumBy";

export const WAV_HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

function writeAscii(view: DataView, offset: number, text: string): void {
  [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)));
}

function writeHeader(view: DataView, sampleRate: number): void {
  writeAscii(view, 0, "RIFF");
  view.setUint32(4, view.byteLength - 8, true);
  writeAscii(view, 8, "WAVEfmt ");
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(view, 36, "data");
  view.setUint32(40, view.byteLength - WAV_HEADER_BYTES, true);
}

/** Encodes consecutive mono `chunks` as one 16-bit WAV file. Samples beyond ±1 are clipped. */
export function encodeWav(chunks: readonly Float32Array[], sampleRate: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + sumBy(chunks, "length") * BYTES_PER_SAMPLE);
  const view = new DataView(bytes.buffer);
  writeHeader(view, sampleRate);

  let offset = WAV_HEADER_BYTES;
  for (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index++) {
      const sample = Math.max(-1, Math.min(1, chunk[index]));
      view.setInt16(offset, Math.round(sample * MAX_SAMPLE_VALUE), true);
      offset += BYTES_PER_SAMPLE;
    }
  }
  return bytes;
}
