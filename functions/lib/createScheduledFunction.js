import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';

export function createScheduledFunction({ schedule, run }) {
  return onSchedule({ ...DEFAULT_FUNCTION_OPTIONS, schedule, timeoutSeconds: 300 }, async () => {
    await run({ db: getFirestore(), auth: getAuth(), nowMs: Date.now() });
  });
}
