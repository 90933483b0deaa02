import { addKick, addLeadNote, addPluckNote } from './instruments.mjs';
import {
  addEcho,
  addSound,
  createFilteredNoise,
  createOscillator,
  createTrack,
  fadeOutTrack,
  TAU,
  WAVEFORMS,
} from './synthesis.mjs';

const SAMPLE_RATE = 22_050;
const BEEP_START_SECONDS = [0, 0.8, 1.6];
const SHOOT_START_SECONDS = 2.4;

// Inharmonic, like a struck metal disc. Columns: frequency (Hz), gain, decay rate (1/s).
const CLASH_PARTIALS = [
  [622, 0.5, 20],
  [1319, 0.7, 10],
  [1337, 0.4, 11],
  [2137, 0.6, 13],
  [3011, 0.4, 17],
  [4283, 0.28, 23],
  [5651, 0.18, 32],
  [7309, 0.1, 45],
];

function addRipCord(track) {
  const getNoise = createFilteredNoise(track, { seed: 1, quality: 1.2 });
  const timing = { startSeconds: SHOOT_START_SECONDS, durationSeconds: 0.3, releaseSeconds: 0.1 };
  addSound(track, { ...timing, gain: 1.9 }, (seconds) => {
    // The cord's teeth pass the gear at an increasing rate.
    const toothGain = Math.cos(TAU * (18 * seconds + 110 * seconds ** 2)) ** 4;
    return toothGain * getNoise(1400 + 9000 * seconds);
  });
}

function addWhirr(track) {
  const getTone = createOscillator(track, WAVEFORMS.sawtooth);
  const getNoise = createFilteredNoise(track, { seed: 2, quality: 4 });
  const timing = { startSeconds: SHOOT_START_SECONDS, durationSeconds: 1, attackSeconds: 0.15 };
  addSound(track, { ...timing, releaseSeconds: 0.5, gain: 0.3 }, (seconds) => {
    const frequencyHz = 1320 - 1100 * Math.exp(-2.6 * seconds);
    const tremolo = 0.75 + 0.25 * Math.sin(TAU * (14 * seconds + 12 * seconds ** 2));
    return tremolo * (getTone(frequencyHz, 2800) + 2 * getNoise(3 * frequencyHz));
  });
}

export function renderLaunch() {
  const track = createTrack({ sampleRate: SAMPLE_RATE, durationSeconds: 3.4 });
  for (const startSeconds of BEEP_START_SECONDS) {
    addPluckNote(track, { midiNote: 81, startSeconds, durationSeconds: 0.3, gain: 0.9 });
  }
  const shootTiming = { startSeconds: SHOOT_START_SECONDS, gain: 0.45 };
  addPluckNote(track, { ...shootTiming, midiNote: 93, durationSeconds: 0.4, gain: 0.7 });
  addKick(track, shootTiming);
  addRipCord(track);
  addWhirr(track);
  addEcho(track, { delaySeconds: 0.11, feedback: 0.2, repeatCount: 2 });
  fadeOutTrack(track, 0.1);
  return track;
}

export function renderClash() {
  const durationSeconds = 0.5;
  const track = createTrack({ sampleRate: SAMPLE_RATE, durationSeconds });
  const timing = { startSeconds: 0, durationSeconds, attackSeconds: 0.0006 };
  for (const [frequencyHz, gain, decayRate] of CLASH_PARTIALS) {
    addSound(
      track,
      { ...timing, gain },
      (seconds) => Math.exp(-decayRate * seconds) * Math.sin(TAU * frequencyHz * seconds),
    );
  }
  const getNoise = createFilteredNoise(track, { seed: 3, quality: 0.6 });
  addSound(track, { ...timing, gain: 3 }, (seconds) => Math.exp(-55 * seconds) * getNoise(3200));
  addKick(track, { startSeconds: 0, gain: 0.5 });
  addEcho(track, { delaySeconds: 0.047, feedback: 0.3, repeatCount: 2 });
  fadeOutTrack(track, 0.15);
  return track;
}

export function renderVictory() {
  const track = createTrack({ sampleRate: SAMPLE_RATE, durationSeconds: 1.1 });
  // A rising C major arpeggio, then the chord.
  [67, 72, 76, 79].forEach((midiNote, index) =>
    addLeadNote(track, { midiNote, startSeconds: 0.09 * index, durationSeconds: 0.13, gain: 0.8 }),
  );
  const chordTiming = { startSeconds: 0.4, durationSeconds: 0.65, releaseSeconds: 0.4 };
  for (const midiNote of [72, 76, 79, 84]) {
    addLeadNote(track, { ...chordTiming, midiNote, gain: midiNote === 84 ? 0.7 : 0.33 });
  }
  addEcho(track, { delaySeconds: 0.09, feedback: 0.22, repeatCount: 2 });
  fadeOutTrack(track, 0.1);
  return track;
}
