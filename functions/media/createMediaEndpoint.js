import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { object, string } from 'yup';
import { DomainError, FUNCTIONS_REGION, mediaKeySchema, Reason } from '../domain/index.js';
import { requireSession } from '../lib/authorization.js';
import { parseInput } from '../lib/parseInput.js';
import { toHttpsError } from '../lib/toHttpsError.js';
import { getMediaFileRef, MEDIA_SIZES } from './mediaDocuments.js';
import { removeMedia } from './removeMedia.js';
import { uploadMedia } from './uploadMedia.js';

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

const requestSchema = object({
  method: string().oneOf(['GET', 'HEAD', 'PUT', 'DELETE']),
  key: mediaKeySchema.required(),
  size: string().oneOf(MEDIA_SIZES).default('full'),
});

async function authorizeRequest(db, request) {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await getAuth()
    .verifyIdToken(idToken)
    .catch((error) => {
      if (!REJECTED_TOKEN_CODES.includes(error.code)) throw error;
      throw new DomainError(Reason.UNAUTHENTICATED, `The ID token was rejected: ${error.code}.`);
    });
  await requireSession(db, token);
  return { db, playerId: token.uid, sessionId: token.sessionId, nowMs: Date.now() };
}

async function sendFile(db, response, { key, size }) {
  const file = await getMediaFileRef(db, key, size).get();
  if (!file.exists)
    throw new DomainError(Reason.MEDIA_NOT_FOUND, `key has no file of size=${size}.`);
  response.set('Cache-Control', 'public, max-age=31536000, immutable');
  response.type('image/webp').send(file.get('bytes'));
}

async function routeRequest(request, response) {
  const db = getFirestore();
  const { method, key, size } = parseInput(requestSchema, {
    method: request.method,
    key: request.path.slice(1),
    size: request.query.size,
  });
  if (method === 'GET' || method === 'HEAD') return sendFile(db, response, { key, size });

  const context = await authorizeRequest(db, request);
  if (method === 'PUT') {
    await uploadMedia(context, { key, bytes: request.rawBody ?? Buffer.alloc(0) });
  } else {
    await removeMedia(context, { key });
  }
  response.status(204).end();
}

/** Serves GET, PUT and DELETE of `/<key>`. A refusal is JSON with `message` and `details.reason`. */
export function createMediaEndpoint() {
  // sharp runs four decodes at once, and a progressive JPEG of MAX_PHOTO_PIXELS needs up to 300 MB
  // in each. The concurrency limit bounds the request bodies that wait for one.
  const options = { region: FUNCTIONS_REGION, cors: true, memory: '2GiB', concurrency: 20 };
  return onRequest(options, async (request, response) => {
    try {
      await routeRequest(request, response);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const httpsError = toHttpsError(error);
      response.set('Cache-Control', 'no-store');
      response.status(httpsError.httpErrorCode.status).json(httpsError);
    }
  });
}
