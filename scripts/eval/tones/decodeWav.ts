export type Recording = { samples: Float32Array; sampleRate: number };

const EXTENSIBLE_FORMAT = 0xfffe;
const MIN_FORMAT_CHUNK_BYTES = 16;

/** By format code (1 is integer PCM, 3 is floating point) and bits per sample. */
const SAMPLE_READERS: Partial<Record<string, (data: Buffer, offset: number) => number>> = {
  "1/16": (data, offset) => data.readInt16LE(offset) / 2 ** 15,
  "1/24": (data, offset) => data.readIntLE(offset, 3) / 2 ** 23,
  "3/32": (data, offset) => data.readFloatLE(offset),
};

function findChunk(file: Buffer, chunkId: string): Buffer {
  for (let offset = 12; offset + 8 <= file.length;) {
    const byteCount = file.readUInt32LE(offset + 4);
    if (file.toString("ascii", offset, offset + 4) === chunkId) {
      return file.subarray(offset + 8, offset + 8 + byteCount);
    }
    offset += 8 + byteCount + (byteCount % 2);
  }
  throw new Error(`Expected a WAV file with a "${chunkId}" chunk.`);
}

/** Decodes the first channel of a WAV file. */
export function decodeWav(file: Buffer): Recording {
  const format = findChunk(file, "fmt ");
  if (format.length < MIN_FORMAT_CHUNK_BYTES) throw new Error('The "fmt " chunk is truncated.');

  const formatCode = format.readUInt16LE(format.readUInt16LE(0) === EXTENSIBLE_FORMAT ? 24 : 0);
  const bitsPerSample = format.readUInt16LE(14);
  const readSample = SAMPLE_READERS[`${formatCode}/${bitsPerSample}`];
  if (!readSample) {
    throw new Error(
      `Expected 16-bit, 24-bit or float samples, but got format ${formatCode} with ${bitsPerSample} bits.`,
    );
  }

  const data = findChunk(file, "data");
  const frameBytes = format.readUInt16LE(12);
  const samples = new Float32Array(Math.floor(data.length / frameBytes)).map((_, index) =>
    readSample(data, index * frameBytes),
  );
  return { samples, sampleRate: format.readUInt32LE(4) };
}
