import { FUNCTIONS_REGION } from '../domain/index.js';

// An instance serves up to 80 requests at once, and the SDKs alone use half of the default 256 MiB.
export const DEFAULT_FUNCTION_OPTIONS = Object.freeze({
  region: FUNCTIONS_REGION,
  memory: '512MiB',
});
