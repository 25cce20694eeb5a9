const TARGET_PEAK = 0.9;
/** Keeps a recording of background noise from becoming loud. */
const MAX_GAIN = 20;

/** Scales `chunks` towards full scale. iOS captures without gain control, so its input is quiet. */
export function normalizePeak(chunks: readonly Float32Array[]): Float32Array[] {
  let peak = 0;
  for (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index++)
      peak = Math.max(peak, Math.abs(chunk[index]));
  }
  const gain = Math.min(MAX_GAIN, TARGET_PEAK / peak);
  return chunks.map((chunk) => chunk.map((sample) => sample * gain));
}
