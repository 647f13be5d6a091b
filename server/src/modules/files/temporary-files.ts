import { statSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';

const DIRECTORY_PREFIX = 'pilcrow-upload-';

const deleteDirectory = (directory: string): Promise<void> =>
  rm(directory, { recursive: true, force: true, maxRetries: 2 });

export async function runWithTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), `${DIRECTORY_PREFIX}pid${process.pid}-`));
  try {
    return await operation(directory);
  } finally {
    await deleteDirectory(directory);
  }
}

/** Deletes the directories that a killed process left on this host more than a day ago, by the system clock. */
export async function deleteStaleTemporaryDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  for (const name of names) {
    const directory = path.join(tmpdir(), name);
    // An upload in progress may finish and delete its directory at any time.
    const stats = statSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > millisecondsInDay) {
      await deleteDirectory(directory);
    }
  }
}
