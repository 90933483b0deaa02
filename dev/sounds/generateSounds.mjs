import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderBattleLoop } from './battleLoop.mjs';
import { renderClash, renderLaunch, renderVictory } from './effects.mjs';
import { encodeWav } from './encodeWav.mjs';

const OUTPUT_DIRECTORY = 'src/assets/sounds';
// The two peaks sum to less than full scale, so an effect played over the loop does not clip.
const LOOP_PEAK_DBFS = -7.5;
const EFFECT_PEAK_DBFS = -5;

// WAV, because the padding of compressed formats adds a gap to a loop.
const bytesByFileName = {
  'battle-loop.wav': encodeWav(renderBattleLoop(), LOOP_PEAK_DBFS),
  'launch.wav': encodeWav(renderLaunch(), EFFECT_PEAK_DBFS),
  'clash.wav': encodeWav(renderClash(), EFFECT_PEAK_DBFS),
  'victory.wav': encodeWav(renderVictory(), EFFECT_PEAK_DBFS),
};

for (const [fileName, bytes] of Object.entries(bytesByFileName)) {
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), bytes);
}
console.log(`Wrote ${Object.keys(bytesByFileName).length} sounds to ${OUTPUT_DIRECTORY}.`);
