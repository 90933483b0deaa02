import {
  addSound,
  createFilteredNoise,
  createOscillator,
  getFrequencyHz,
  TAU,
  WAVEFORMS,
} from './synthesis.mjs';

/** Two detuned oscillators, whose beating gives a chorus effect. */
function createDetunedOscillator(track, waveform, detuneCents) {
  const ratio = 2 ** (detuneCents / 1200);
  const getMainSample = createOscillator(track, waveform);
  const getDetunedSample = createOscillator(track, waveform);
  return (frequencyHz, cutoffHz) =>
    getMainSample(frequencyHz, cutoffHz) + 0.45 * getDetunedSample(frequencyHz * ratio, cutoffHz);
}

export function addPadNote(track, { midiNote, ...timing }) {
  const getSample = createDetunedOscillator(track, WAVEFORMS.sawtooth, 10);
  addSound(track, { attackSeconds: 0.2, releaseSeconds: 0.35, ...timing }, (seconds) =>
    getSample(getFrequencyHz(midiNote), 1000 + 250 * seconds),
  );
}

/** A phone speaker reproduces little below 400 Hz, so the harmonics carry the pitch. */
export function addBassNote(track, { midiNote, ...timing }) {
  const getSample = createOscillator(track, (harmonic) => (harmonic === 1 ? 0.5 : 1.2 / harmonic));
  addSound(track, timing, (seconds) => {
    const cutoffHz = 520 + 1100 * Math.exp(-14 * seconds);
    return Math.exp(-3 * seconds) * getSample(getFrequencyHz(midiNote), cutoffHz);
  });
}

export function addPluckNote(track, { midiNote, ...timing }) {
  const getSample = createOscillator(track, WAVEFORMS.square);
  addSound(track, timing, (seconds) => {
    const cutoffHz = 900 + 2400 * Math.exp(-22 * seconds);
    return Math.exp(-11 * seconds) * getSample(getFrequencyHz(midiNote), cutoffHz);
  });
}

export function addLeadNote(track, { midiNote, ...timing }) {
  const getSample = createDetunedOscillator(track, WAVEFORMS.sawtooth, 6);
  addSound(track, { attackSeconds: 0.012, releaseSeconds: 0.07, ...timing }, (seconds) => {
    const vibrato = 0.006 * Math.min(1, (seconds / 0.5) ** 2) * Math.sin(TAU * 5.5 * seconds);
    const decay = Math.exp(-5 * seconds);
    return (
      (0.7 + 0.3 * decay) * getSample(getFrequencyHz(midiNote) * (1 + vibrato), 1900 + 1200 * decay)
    );
  });
}

export function addKick(track, timing) {
  const getSample = createOscillator(track, (harmonic) => 1 / harmonic ** 2);
  addSound(
    track,
    { durationSeconds: 0.2, attackSeconds: 0.001, ...timing },
    (seconds) => Math.exp(-20 * seconds) * getSample(62 + 260 * Math.exp(-45 * seconds), 900),
  );
}

export function addSnare(track, { seed, ...timing }) {
  const getNoise = createFilteredNoise(track, { seed, quality: 0.7 });
  addSound(
    track,
    { durationSeconds: 0.3, attackSeconds: 0.001, ...timing },
    (seconds) =>
      1.6 * Math.exp(-15 * seconds) * getNoise(1900) +
      0.5 * Math.exp(-30 * seconds) * Math.sin(TAU * 220 * seconds),
  );
}

export function addHiHat(track, { seed, ...timing }) {
  const getNoise = createFilteredNoise(track, { seed, quality: 1.2 });
  addSound(
    track,
    { durationSeconds: 0.09, attackSeconds: 0.001, ...timing },
    (seconds) => Math.exp(-55 * seconds) * getNoise(6200),
  );
}
