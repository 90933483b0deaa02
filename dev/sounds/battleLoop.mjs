import {
  addBassNote,
  addHiHat,
  addKick,
  addLeadNote,
  addPadNote,
  addPluckNote,
  addSnare,
} from './instruments.mjs';
import { addEcho, createTrack } from './synthesis.mjs';

// 24 s at this rate leave room for the effects within 1 MB.
const SAMPLE_RATE = 16_000;
// A step is a sixteenth note at 120 beats per minute.
const STEP_SECONDS = 0.125;
const STEPS_PER_BAR = 16;
const BARS_PER_PHRASE = 4;
const ARPEGGIO_TONE_INDEXES = [0, 1, 2, 3, 2, 1, 3, 2];
const SEMITONES_BY_PITCH = { C: 0, D: 2, E: 4, F: 5, G: 7, 'G#': 8, A: 9, B: 11 };

// The bass note, then four chord tones.
const CHORDS = {
  Am: 'A2 A3 C4 E4 A4',
  C: 'C3 G3 C4 E4 G4',
  Dm: 'D3 A3 D4 F4 A4',
  E: 'E2 G#3 B3 E4 G#4',
  F: 'F2 A3 C4 F4 A4',
  G: 'G2 G3 B3 D4 G4',
};

// Three phrases in A minor. A melody entry is note:steps, and "-" is a rest.
const BARS = [
  ['Am', 'E5:3 A5:3 B5:2 C6:4 B5:2 A5:2'],
  ['F', 'A5:6 F5:2 C5:4 -:4'],
  ['C', 'E5:3 G5:3 A5:2 G5:4 E5:2 C5:2'],
  ['G', 'D5:10 -:2 B4:2 D5:2'],
  ['Am', 'E5:3 A5:3 B5:2 C6:4 B5:2 A5:2'],
  ['F', 'C6:6 A5:2 F5:4 -:2 A5:2'],
  ['C', 'G5:3 C6:3 D6:2 E6:4 D6:2 C6:2'],
  ['G', 'B5:6 D6:2 G5:4 -:4'],
  ['Dm', 'F5:3 A5:3 D6:6 C6:2 A5:2'],
  ['F', 'F5:3 A5:3 C6:6 B5:2 A5:2'],
  ['G', 'G5:3 B5:3 D6:6 C6:2 B5:2'],
  ['E', 'B5:6 G#5:2 E5:4 -:4'],
];

function parseMidiNote(noteName) {
  return 12 * (Number(noteName.at(-1)) + 1) + SEMITONES_BY_PITCH[noteName.slice(0, -1)];
}

function parseChord(chordName) {
  const [bassNote, ...tones] = CHORDS[chordName].split(' ').map(parseMidiNote);
  return { bassNote, tones };
}

function addMelody(track, melody, barStartStep) {
  let step = barStartStep;
  for (const [noteName, stepCount] of melody.split(' ').map((entry) => entry.split(':'))) {
    if (noteName !== '-') {
      addLeadNote(track, {
        midiNote: parseMidiNote(noteName),
        startSeconds: step * STEP_SECONDS,
        durationSeconds: Number(stepCount) * STEP_SECONDS,
        gain: 0.2,
      });
    }
    step += Number(stepCount);
  }
}

function addHarmony(track, { tones }, barStartStep) {
  for (const midiNote of tones.slice(1)) {
    addPadNote(track, {
      midiNote,
      startSeconds: barStartStep * STEP_SECONDS,
      durationSeconds: (STEPS_PER_BAR + 1) * STEP_SECONDS,
      gain: 0.05,
    });
  }
  for (let step = barStartStep; step < barStartStep + STEPS_PER_BAR; step += 1) {
    addPluckNote(track, {
      midiNote: tones[ARPEGGIO_TONE_INDEXES[step % ARPEGGIO_TONE_INDEXES.length]] + 12,
      startSeconds: step * STEP_SECONDS,
      durationSeconds: 1.5 * STEP_SECONDS,
      gain: step % 2 === 0 ? 0.15 : 0.1,
    });
  }
}

function addRhythmSection(track, { bassNote }, barStartStep) {
  const stepsPerPhrase = BARS_PER_PHRASE * STEPS_PER_BAR;
  for (let step = barStartStep; step < barStartStep + STEPS_PER_BAR; step += 1) {
    const startSeconds = step * STEP_SECONDS;
    const isBeat = step % 4 === 0;
    const isFill = step % stepsPerPhrase >= stepsPerPhrase - 2;
    if (step % 2 === 0) {
      addBassNote(track, {
        midiNote: isBeat ? bassNote : bassNote + 12,
        startSeconds,
        durationSeconds: 1.8 * STEP_SECONDS,
        gain: 0.27,
      });
    }
    if (isBeat) addKick(track, { startSeconds, gain: 0.42 });
    if (step % 8 === 4 || isFill) {
      addSnare(track, { startSeconds, seed: step, gain: isFill ? 0.2 : 0.34 });
    }
    if (!isBeat) addHiHat(track, { startSeconds, seed: step, gain: step % 2 === 0 ? 0.26 : 0.1 });
  }
}

export function renderBattleLoop() {
  const track = createTrack({
    sampleRate: SAMPLE_RATE,
    durationSeconds: BARS.length * STEPS_PER_BAR * STEP_SECONDS,
    isLooping: true,
  });
  BARS.forEach(([chordName, melody], barIndex) => {
    addMelody(track, melody, barIndex * STEPS_PER_BAR);
    addHarmony(track, parseChord(chordName), barIndex * STEPS_PER_BAR);
  });
  // The bass and drums are added after the echo, which would blur them.
  addEcho(track, { delaySeconds: 3 * STEP_SECONDS, feedback: 0.28, repeatCount: 4 });
  BARS.forEach(([chordName], barIndex) =>
    addRhythmSection(track, parseChord(chordName), barIndex * STEPS_PER_BAR),
  );
  return track;
}
