import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../domain/index.js';

export function createScheduledFunction({ schedule, run }) {
  return onSchedule({ schedule, region: FUNCTIONS_REGION, timeoutSeconds: 300 }, async () => {
    await run({ db: getFirestore(), auth: getAuth(), nowMs: Date.now() });
  });
}
