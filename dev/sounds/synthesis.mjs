import { createSeededRandom } from '../demoData/random.mjs';

export const TAU = 2 * Math.PI;

const MAX_PARTIAL_FRACTION_OF_SAMPLE_RATE = 0.45;

export const WAVEFORMS = {
  sawtooth: (harmonic) => 1 / harmonic,
  square: (harmonic) => (harmonic % 2) / harmonic,
};

/** In a looping track, whatever passes the end wraps to the start, so the seam is continuous. */
export function createTrack({ sampleRate, durationSeconds, isLooping = false }) {
  const samples = new Float64Array(Math.round(sampleRate * durationSeconds));
  return { sampleRate, isLooping, samples };
}

export function getFrequencyHz(midiNote) {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

function addSample({ samples, isLooping }, index, value) {
  if (isLooping || index < samples.length) samples[index % samples.length] += value;
}

/** Adds `getSample(seconds)`, called once per sample in order, with a linear attack and release. */
export function addSound(
  track,
  { startSeconds, durationSeconds, gain, attackSeconds = 0.003, releaseSeconds = 0.03 },
  getSample,
) {
  const startIndex = Math.round(startSeconds * track.sampleRate);
  for (let index = 0; index < durationSeconds * track.sampleRate; index += 1) {
    const seconds = index / track.sampleRate;
    const envelope =
      Math.min(1, seconds / attackSeconds) *
      Math.min(1, (durationSeconds - seconds) / releaseSeconds);
    addSample(track, startIndex + index, gain * envelope * getSample(seconds));
  }
}

/** Additive synthesis: only partials below the Nyquist frequency are summed, so none aliases. */
export function createOscillator({ sampleRate }, getHarmonicGain) {
  const maxFrequencyHz = MAX_PARTIAL_FRACTION_OF_SAMPLE_RATE * sampleRate;
  let phase = 0;
  return (frequencyHz, cutoffHz) => {
    phase += (TAU * frequencyHz) / sampleRate;
    let sum = 0;
    for (let harmonic = 1; harmonic * frequencyHz < maxFrequencyHz; harmonic += 1) {
      const partialHz = harmonic * frequencyHz;
      const lowPassGain = 1 / Math.sqrt(1 + (partialHz / cutoffHz) ** 4);
      // A partial fades out before the limit, so that a pitch change does not switch it abruptly.
      const limitGain = Math.min(1, 10 * (1 - partialHz / maxFrequencyHz));
      sum += getHarmonicGain(harmonic) * lowPassGain * limitGain * Math.sin(harmonic * phase);
    }
    return sum;
  };
}

/** Seeded white noise through a biquad band-pass filter. */
export function createFilteredNoise({ sampleRate }, { seed, quality }) {
  const getRandom = createSeededRandom(seed);
  let [previousState, olderState] = [0, 0];
  return (centerHz) => {
    const angle = (TAU * centerHz) / sampleRate;
    const alpha = Math.sin(angle) / (2 * quality);
    const feedback = 2 * Math.cos(angle) * previousState - (1 - alpha) * olderState;
    const state = (2 * getRandom() - 1 + feedback) / (1 + alpha);
    const output = alpha * (state - olderState);
    [previousState, olderState] = [state, previousState];
    return output;
  };
}

export function addEcho(track, { delaySeconds, feedback, repeatCount }) {
  const drySamples = track.samples.slice();
  const delaySampleCount = Math.round(delaySeconds * track.sampleRate);
  for (let repeat = 1; repeat <= repeatCount; repeat += 1) {
    drySamples.forEach((sample, index) =>
      addSample(track, index + repeat * delaySampleCount, sample * feedback ** repeat),
    );
  }
}

export function fadeOutTrack({ samples, sampleRate }, fadeSeconds) {
  samples.forEach((_sample, index) => {
    samples[index] *= Math.min(1, (samples.length - 1 - index) / (fadeSeconds * sampleRate));
  });
}
