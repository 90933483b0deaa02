import { PHOTO_LONG_EDGE_PIXELS, Reason } from '@gatuo/functions/domain';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError, ClientReason } from '../lib/errors';

const JPEG_QUALITY = 0.85;
// Decoding more than a 108-megapixel camera's output can exhaust a phone's memory.
const MAX_SOURCE_PIXELS = 110_000_000;

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** The system's library picker returns only the chosen photo, so it needs no permission. */
async function launchPicker(sourceName) {
  if (sourceName === 'library') {
    return ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).catch(rejectAsInvalidImage);
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError(ClientReason.CAMERA_DENIED, 'The camera permission is denied');
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS).catch(rejectAsInvalidImage);
}

async function resizeToJpeg(uri) {
  // The picker can report the size before EXIF rotation, so the decoded image is measured instead.
  const context = ImageManipulator.manipulate(uri);
  let originalImage;
  let outputImage;
  try {
    originalImage = await context.renderAsync();
    const longEdge = originalImage.width >= originalImage.height ? 'width' : 'height';
    if (originalImage[longEdge] > PHOTO_LONG_EDGE_PIXELS)
      context.resize({ [longEdge]: PHOTO_LONG_EDGE_PIXELS });
    outputImage = await context.renderAsync();
    const result = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    // A decoded camera photo takes up to hundreds of megabytes of native memory.
    for (const sharedObject of [context, originalImage, outputImage]) sharedObject?.release();
  }
}

function rejectAsInvalidImage(error) {
  throw new AppError(Reason.INVALID_IMAGE, `The photo cannot be read: ${error.message}`);
}

/**
 * Lets the player choose a photo from `sourceName`, 'camera' or 'library'. Returns a new media
 * `key` and the `uri` of a resized JPEG in the cache directory, or null if they cancel.
 */
export async function pickPhoto(sourceName) {
  const selection = await launchPicker(sourceName);
  if (selection.canceled) return null;
  const [{ uri, width, height }] = selection.assets;
  if (width * height > MAX_SOURCE_PIXELS) {
    throw new AppError(Reason.IMAGE_TOO_MANY_PIXELS, `The photo has ${width}x${height} pixels`);
  }
  return { key: randomUUID(), uri: await resizeToJpeg(uri).catch(rejectAsInvalidImage) };
}
