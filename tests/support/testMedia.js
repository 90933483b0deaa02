import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { FUNCTIONS_REGION } from '../../functions/domain/index.js';
import { FUNCTIONS_URL, PROJECT_ID } from './emulators.js';

export const MEDIA_URL = `${FUNCTIONS_URL.origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/media`;

/** Returns a sharp pipeline that outputs a JPEG of one colour. */
export function createJpeg({ width = 64, height = 48, ...options } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'red', ...options } }).jpeg();
}

/** Sends a request as `client`. A refusal rejects with `details`, like a callable's. */
export async function requestMedia(client, method, key, body) {
  const idToken = await client.auth.currentUser?.getIdToken();
  const headers = {
    'Content-Type': 'image/jpeg',
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
  const response = await fetch(`${MEDIA_URL}/${key}`, { method, headers, body });
  if (response.ok) return;
  const { message, details } = await response.json();
  throw Object.assign(new Error(message), { details });
}

/** Uploads `bytes`, by default a small JPEG, and returns the key. */
export async function uploadPhoto(client, { key = randomUUID(), bytes } = {}) {
  await requestMedia(client, 'PUT', key, bytes ?? (await createJpeg().toBuffer()));
  return key;
}

export async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
