import {
  DomainError,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  PHOTO_LONG_EDGE_PIXELS,
  Reason,
  THUMBNAIL_LONG_EDGE_PIXELS,
} from '../domain/index.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// A Firestore document holds 1 MiB. Only noise-like images need the reduced encoding.
const MAX_FILE_BYTES = 1_000_000;
const FULL_ENCODING = { longEdgePixels: PHOTO_LONG_EDGE_PIXELS, quality: 80 };
const REDUCED_ENCODING = { longEdgePixels: 1000, quality: 60 };
const THUMBNAIL_ENCODING = { longEdgePixels: THUMBNAIL_LONG_EDGE_PIXELS, quality: 70 };

function throwInvalidImage({ message }) {
  throw new DomainError(Reason.INVALID_IMAGE, `The body is not a valid JPEG: ${message}`);
}

// sharp drops all metadata unless it is asked to keep it.
function encodeWebp(image, { longEdgePixels, quality }) {
  return image
    .clone()
    .autoOrient()
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
}

async function openJpeg(bytes) {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new DomainError(
      Reason.PHOTO_TOO_LARGE,
      `The body has ${bytes.length} bytes, expected at most ${MAX_PHOTO_BYTES}.`,
    );
  }
  // Checked before sharp sees the bytes, so that none of its other decoders is reachable.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throwInvalidImage({ message: 'the signature is missing.' });
  }
  // Imported here because every function loads index.js, and most do not need sharp.
  const { default: sharp } = await import('sharp');
  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(throwInvalidImage);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new DomainError(
      Reason.IMAGE_TOO_MANY_PIXELS,
      `The image is ${width}x${height}, expected at most ${MAX_PHOTO_PIXELS} pixels.`,
    );
  }
  return sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS });
}

/** Converts JPEG `bytes` to upright WebP files without metadata, keyed by size. */
export async function encodePhoto(bytes) {
  const image = await openJpeg(bytes);
  const [candidate, thumbnail] = await Promise.all([
    encodeWebp(image, FULL_ENCODING),
    encodeWebp(image, THUMBNAIL_ENCODING),
  ]);
  const { data, info } =
    candidate.data.length <= MAX_FILE_BYTES ? candidate : await encodeWebp(image, REDUCED_ENCODING);
  return {
    width: info.width,
    height: info.height,
    files: { full: data, thumbnail: thumbnail.data },
  };
}
