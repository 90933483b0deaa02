const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Encodes a track as 16-bit mono PCM, normalised so that its peak is at `peakDbfs`. */
export function encodeWav({ samples, sampleRate }, peakDbfs) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16); // Size of the format chunk.
  bytes.writeUInt16LE(1, 20); // PCM.
  bytes.writeUInt16LE(1, 22); // Channel count.
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  bytes.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  bytes.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  bytes.write('data', 36);
  bytes.writeUInt32LE(dataByteCount, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const scale = (FULL_SCALE * 10 ** (peakDbfs / 20)) / peak;
  samples.forEach((sample, index) =>
    bytes.writeInt16LE(Math.round(sample * scale), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return bytes;
}
