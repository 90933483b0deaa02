import sharp from 'sharp';
import { getButton } from './browser.js';

const EXIF_ROTATED_90_DEGREES = 6;

/** A JPEG of a gradient with shapes. `isRotated` stores it sideways, as a phone held upright does. */
export function createPhotoFile({ width = 1200, height = 900, isRotated = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 4 3" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#27408b"/><stop offset="1" stop-color="#f08a5d"/></linearGradient>
    <rect width="4" height="3" fill="url(#sky)"/><circle cx="2" cy="1.6" r="0.5" fill="#ffe08a"/><path d="M0 3V2l1-.6L2.200 2.300 3.200 1.700 4 2.200V3z" fill="#14213d"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .withMetadata({ orientation: isRotated ? EXIF_ROTATED_90_DEGREES : 1 })
    .jpeg()
    .toBuffer();
}

export async function choosePhoto(page, buffer, scope = page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(scope, '從相簿選擇').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Chooses a valid photo in a form and waits for its preview. */
export async function attachPhoto(page, options) {
  await choosePhoto(page, await createPhotoFile(options));
  await getButton(page, '移除照片').waitFor();
}
