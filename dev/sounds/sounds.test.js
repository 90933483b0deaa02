import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOUND_DIRECTORY = 'src/assets/sounds';
const HEADER_BYTE_COUNT = 44;
const EFFECT_FILE_NAMES = ['launch.wav', 'clash.wav', 'victory.wav'];

function readSound(fileName) {
  const bytes = readFileSync(path.join(SOUND_DIRECTORY, fileName));
  const sampleRate = bytes.readUInt32LE(24);
  const samples = Array.from(
    { length: bytes.readUInt32LE(40) / 2 },
    (_, index) => bytes.readInt16LE(HEADER_BYTE_COUNT + 2 * index) / 32_768,
  );
  const durationSeconds = samples.length / sampleRate;
  return { byteCount: bytes.length, sampleRate, samples, durationSeconds };
}

function getPeak(samples) {
  return samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
}

const loop = readSound('battle-loop.wav');

test('the sounds total less than 1 MB', () => {
  const byteCounts = readdirSync(SOUND_DIRECTORY).map((fileName) => readSound(fileName).byteCount);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(1_000_000);
});

test('the loop lasts 20 s or more', () => {
  expect(loop.durationSeconds).toBeGreaterThanOrEqual(20);
});

test("the step at the loop's seam is no larger than its mean sample step", () => {
  const { samples } = loop;
  const steps = samples.slice(1).map((sample, index) => Math.abs(sample - samples[index]));
  const meanStep = steps.reduce((sum, step) => sum + step) / steps.length;
  expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(meanStep);
});

test('the loop has no silence at its seam', () => {
  const windowSampleCount = 0.01 * loop.sampleRate;
  expect(getPeak(loop.samples.slice(0, windowSampleCount))).toBeGreaterThan(0.02);
  expect(getPeak(loop.samples.slice(-windowSampleCount))).toBeGreaterThan(0.02);
});

test('the loop is normalised to -7.5 dBFS', () => {
  expect(20 * Math.log10(getPeak(loop.samples))).toBeCloseTo(-7.5, 1);
});

describe.each(EFFECT_FILE_NAMES)('%s', (fileName) => {
  const { samples } = readSound(fileName);

  test('is normalised to -5 dBFS', () => {
    expect(20 * Math.log10(getPeak(samples))).toBeCloseTo(-5, 1);
  });

  test('does not clip when mixed with the loop', () => {
    expect(getPeak(samples) + getPeak(loop.samples)).toBeLessThan(1);
  });

  test('starts and ends at zero', () => {
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });
});

test.each([0.8, 1.6, 2.4])('the launch has an onset at %d s', (onsetSeconds) => {
  const { samples, sampleRate } = readSound('launch.wav');
  const getWindowPeak = (startSeconds) =>
    getPeak(samples.slice(startSeconds * sampleRate, (startSeconds + 0.05) * sampleRate));
  expect(getWindowPeak(onsetSeconds - 0.05)).toBe(0);
  expect(getWindowPeak(onsetSeconds)).toBeGreaterThan(0.2);
});
