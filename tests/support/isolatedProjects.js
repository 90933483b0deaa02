import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createUniqueId } from './testData.js';

// Test files run in separate processes, and the emulator cannot list its projects.
const PROJECT_LIST_URL = new URL('../../build/isolatedProjects.txt', import.meta.url);

mkdirSync(new URL('.', PROJECT_LIST_URL), { recursive: true });

/** Returns the id of an empty project, recorded so that the index test checks its queries. */
export function createIsolatedProjectId() {
  const projectId = `demo-${createUniqueId()}`;
  appendFileSync(PROJECT_LIST_URL, `${projectId}\n`);
  return projectId;
}

export function readIsolatedProjectIds() {
  return readFileSync(PROJECT_LIST_URL, { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .filter(Boolean);
}

export function clearIsolatedProjectIds() {
  writeFileSync(PROJECT_LIST_URL, '');
}
