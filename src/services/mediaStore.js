import { MAX_PHOTO_BYTES, Reason } from '@gatuo/functions/domain';

import { AppError, ClientReason } from '../lib/errors.js';

const REQUEST_TIMEOUT_MS = 60_000;

export function assertPhotoSize({ byteLength }) {
  if (byteLength > MAX_PHOTO_BYTES) {
    throw new AppError(
      Reason.PHOTO_TOO_LARGE,
      `byteLength=${byteLength} exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES}`,
    );
  }
}

// The timeout also covers reading the body.
async function fetchText(url, options, timeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    throw controller.signal.aborted
      ? new AppError(ClientReason.TIMEOUT, `No response within timeoutMs=${timeoutMs}`)
      : new AppError(ClientReason.NETWORK_FAILED, error.message);
  } finally {
    clearTimeout(timer);
  }
}

function createResponseError({ status, headers }, text) {
  // 500 is the endpoint failing on this request, which a retry would only repeat.
  if (status > 500) return new AppError(ClientReason.NETWORK_FAILED, `HTTP status ${status}`);
  // A response that is not JSON comes from a proxy, not from the endpoint.
  const isJson = headers.get('Content-Type')?.startsWith('application/json');
  const { message = `HTTP status ${status}`, details } = isJson ? JSON.parse(text) : {};
  return new AppError(details?.reason ?? ClientReason.UNKNOWN, message, details);
}

/** `baseUrl` is the `media` function's URL. `readBytes(localUri)` resolves to a Uint8Array. */
export function createMediaStore({
  baseUrl,
  getIdToken,
  readBytes,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  function urlFor(key, { isThumbnail } = {}) {
    return `${baseUrl}/${key}${isThumbnail ? '?size=thumbnail' : ''}`;
  }

  async function sendRequest(key, options) {
    const headers = { ...options.headers, Authorization: `Bearer ${await getIdToken()}` };
    const { response, text } = await fetchText(urlFor(key), { ...options, headers }, timeoutMs);
    if (!response.ok) throw createResponseError(response, text);
  }

  async function upload(key, localUri) {
    const body = await readBytes(localUri);
    assertPhotoSize(body);
    await sendRequest(key, { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body });
  }

  return { upload, urlFor, remove: (key) => sendRequest(key, { method: 'DELETE' }) };
}
