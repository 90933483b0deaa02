import { seedDemoData } from '../demoData/index.mjs';
import { connectToEmulators, startEmulators } from './emulators.mjs';
import { runScript } from './processes.mjs';

runScript(async () => {
  const { failurePromise } = await startEmulators();
  await seedDemoData({ ...connectToEmulators(), nowMs: Date.now() });
  console.log('The emulators are ready and seeded. Run suites with GATUO_REUSE_EMULATORS=1.');
  await failurePromise;
});
