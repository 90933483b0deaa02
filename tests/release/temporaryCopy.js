import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

/** Copies `paths` without their node_modules to a new directory outside the repository. */
export async function createTemporaryCopy(paths) {
  const directory = await mkdtemp(join(tmpdir(), 'gatuo-release-'));
  for (const path of paths) {
    await cp(path, join(directory, path), {
      recursive: true,
      filter: (sourcePath) => basename(sourcePath) !== 'node_modules',
    });
  }
  return directory;
}

export function removeTemporaryCopy(directory) {
  return rm(directory, { recursive: true });
}
