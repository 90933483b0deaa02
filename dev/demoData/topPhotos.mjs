import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PHOTO_SIZE_PIXELS = 800;
const ARTWORK_SIZE_PIXELS = 640;
const BACKDROP = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE_PIXELS}" height="${PHOTO_SIZE_PIXELS}">
    <radialGradient id="glow">
      <stop offset="0.4" stop-color="#2C3650"/>
      <stop offset="1" stop-color="#101218"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>
  </svg>`);

/** Returns a square JPEG of a file in dev/artwork on a dark backdrop. */
export async function renderTopPhoto({ artworkName, hueDegrees }) {
  const artworkPath = fileURLToPath(new URL(`../artwork/${artworkName}.svg`, import.meta.url));
  const artwork = await sharp(artworkPath)
    .resize(ARTWORK_SIZE_PIXELS)
    .modulate({ hue: hueDegrees })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(BACKDROP)
    .composite([{ input: artwork }])
    .jpeg({ quality: 92 })
    .toBuffer();
}
