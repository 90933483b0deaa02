import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { createSeededRandom } from './random.mjs';
import { DRAW_FUNCTIONS_BY_SETTING, drawLamp, drawSky, drawSkyline } from './venueBackdrop.mjs';

const PALETTES = [
  { primary: '#2EE6FF', secondary: '#FF4FA3', dusk: '#3A1F7A', horizon: '#E0559B' },
  { primary: '#FF5CC8', secondary: '#FFC247', dusk: '#4A1A66', horizon: '#FF8A4C' },
  { primary: '#4DFFB8', secondary: '#5C9DFF', dusk: '#12367A', horizon: '#1FB5C9' },
  { primary: '#FFC247', secondary: '#2EE6FF', dusk: '#26207F', horizon: '#8B5CF6' },
];
const ARTWORK_PAIRS = [
  ['top-x', 'top-burst'],
  ['top-x-red', 'top-burst-blue'],
  ['top-metal', 'top-x-green'],
  ['top-old', 'top-x'],
  ['top-burst-blue', 'top-burst'],
];

function drawGradients({ primary, dusk, horizon }) {
  const drawVertical = (id, colors) =>
    `<linearGradient id="${id}" x2="0" y2="1">${colors
      .map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
      )
      .join('')}</linearGradient>`;
  const drawGlow = (id, color) => `<radialGradient id="${id}">
    <stop stop-color="${color}" stop-opacity=".8"/>
    <stop offset=".4" stop-color="${color}" stop-opacity=".25"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
  return [
    drawVertical('sky', ['#080A24', dusk, horizon]),
    drawVertical('ground', [dusk, '#11132E', '#080914']),
    drawVertical('foliage', ['#14605C', '#06202B']),
    drawVertical('bowl', ['#090C20', '#2A3568']),
    drawGlow('lampGlow', '#FFD98A'),
    drawGlow('neonGlow', primary),
  ].join('');
}

/** The artwork is a plan view, so it is flattened and given a rim and a tip for perspective. */
function drawTop(artworkName, { x, y, trailColor }) {
  const artwork = readFileSync(new URL(`../artwork/${artworkName}.svg`, import.meta.url), 'utf8');
  const elements = artwork.replace(/<\/?svg[^>]*>/g, '');
  return `<g transform="translate(${x} ${y})">
    <ellipse cy="62" rx="64" ry="16" opacity=".45"/>
    <path d="M-56 18L0 64L56 18z" fill="#39425C"/>
    <ellipse cy="13" rx="80" ry="43" fill="#707C96"/>
    <g transform="scale(.92 .52) translate(-100 -100)">${elements}</g>
    <ellipse cy="6" rx="106" ry="56" fill="none" stroke="${trailColor}" stroke-width="4"
      stroke-linecap="round" stroke-dasharray="150 110" opacity=".85"/></g>`;
}

function drawStadium({ palette, getBetween }, [firstArtworkName, secondArtworkName]) {
  const { primary, secondary } = palette;
  const tiltPixels = getBetween(-22, 22);
  const sparks = Array.from({ length: 16 }, () => {
    const length = getBetween(25, 85);
    return `<path d="M0 ${-length / 3}V${-length}" transform="rotate(${getBetween(-75, 75)})"/>`;
  }).join('');
  return `<g transform="translate(${getBetween(540, 660)} 585)">
    <ellipse cy="70" rx="620" ry="220" fill="url(#neonGlow)"/>
    <path d="M-350 0l18 52a332 122 0 0 0 664 0l18 -52z" fill="#0C1028"/>
    <path d="M-332 52a332 122 0 0 0 664 0" fill="none" stroke="${secondary}" stroke-width="3"/>
    <ellipse rx="350" ry="128" fill="#1D2550" stroke="${primary}" stroke-width="22" stroke-opacity=".2"/>
    <g fill="none" stroke="${primary}">
      <ellipse rx="350" ry="128" stroke-width="5"/>
      <ellipse cy="3" rx="315" ry="110" fill="url(#bowl)" stroke-opacity=".5"/>
      <ellipse cy="20" rx="235" ry="76" stroke="${secondary}" stroke-width="3" stroke-dasharray="10 9"/>
      <ellipse cy="30" rx="120" ry="38" stroke-width="2" opacity=".5"/>
    </g>
    ${drawTop(firstArtworkName, { x: -98, y: -22 + tiltPixels, trailColor: primary })}
    ${drawTop(secondArtworkName, { x: 98, y: -22 - tiltPixels, trailColor: secondary })}
    <g transform="translate(0 -20)" stroke="#FFE9A8" stroke-width="3" stroke-linecap="round">
      <circle r="80" fill="url(#lampGlow)" stroke="none"/>${sparks}
    </g></g>`;
}

/** Returns a 1200x800 JPEG of a battle at night. `setting` is PARK, RIVERSIDE or PLAZA. */
export function renderVenueScene({ setting, seed }) {
  const getRandom = createSeededRandom(seed + 1);
  const palette = PALETTES[seed % PALETTES.length];
  const scene = { palette, getBetween: (min, max) => min + (max - min) * getRandom() };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    ${drawGradients(palette)}${drawSky(scene)}${drawSkyline(scene)}
    ${DRAW_FUNCTIONS_BY_SETTING[setting](scene)}${drawLamp(130)}${drawLamp(1070)}
    ${drawStadium(scene, ARTWORK_PAIRS[seed % ARTWORK_PAIRS.length])}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
