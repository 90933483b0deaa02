import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ARTWORK_DIRECTORY = 'dev/artwork';
const OUTPUT_DIRECTORY = 'src/assets/images';
const ICON_BACKGROUND = '#05060A';
const ICON_SIZE_PX = 1024;

function renderArtwork(artworkName, sizePx) {
  return sharp(path.join(ARTWORK_DIRECTORY, `${artworkName}.svg`)).resize(sizePx, sizePx);
}

function renderPaddedLogo({ paddingPx, background }) {
  return renderArtwork('logo', ICON_SIZE_PX - 2 * paddingPx).extend({
    top: paddingPx,
    right: paddingPx,
    bottom: paddingPx,
    left: paddingPx,
    background,
  });
}

async function renderIllustrations(namePrefix, sizePx) {
  const fileNames = await readdir(ARTWORK_DIRECTORY);
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.startsWith(namePrefix))
      .map((fileName) => path.basename(fileName, '.svg'))
      .map((name) => [`${name}.webp`, renderArtwork(name, sizePx).webp({ quality: 90 })]),
  );
}

const imagesByFileName = {
  ...(await renderIllustrations('top-', 512)),
  ...(await renderIllustrations('badge-', 256)),
  ...(await renderIllustrations('logo', 512)),
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderPaddedLogo({ paddingPx: 72, background: ICON_BACKGROUND }).flatten({
    background: ICON_BACKGROUND,
  }),
  // Android launchers mask everything outside the central 61% circle.
  'adaptive-icon.png': renderPaddedLogo({ paddingPx: 232, background: 'transparent' }),
  'splash.png': renderArtwork('logo', ICON_SIZE_PX),
  'google-g.png': renderArtwork('google-g', 96),
  'map-venue.png': renderArtwork('map-venue', 132),
  'map-venue-battle.png': renderArtwork('map-venue-battle', 132),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
console.log(`Wrote ${Object.keys(imagesByFileName).length} images to ${OUTPUT_DIRECTORY}.`);
