import { getPhotoRejectionReason, MAX_PHOTO_BYTES } from '../domain/index.js';

/** Returns why the stored file `bytes` is rejected, or null. `bytes` is undefined if it is missing. */
export async function inspectPhoto(bytes) {
  if (!bytes?.length || bytes.length > MAX_PHOTO_BYTES) return 'UNREADABLE';
  // Imported here because every function loads index.js, and most do not need sharp.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes);
  return Promise.all([image.metadata(), image.stats()]).then(
    ([{ format, width, height }, { channels }]) => {
      if (format !== 'webp') return 'UNREADABLE';
      const standardDeviation = Math.max(...channels.map(({ stdev }) => stdev));
      return getPhotoRejectionReason({ width, height, standardDeviation });
    },
    () => 'UNREADABLE',
  );
}
