import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';

const DIRECTORY_PREFIX = 'pilcrow-upload-';

const deleteDirectory = (directory: string): Promise<void> =>
  rm(directory, { recursive: true, force: true, maxRetries: 2 });

/** The directory's name holds its creation time, by the system clock that all processes of a host share. */
export async function runWithTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), `${DIRECTORY_PREFIX}${Date.now()}-`));
  try {
    return await operation(directory);
  } finally {
    await deleteDirectory(directory);
  }
}

/** Deletes the directories that a killed process left on this host more than a day ago. */
export async function deleteStaleTemporaryDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  for (const name of names) {
    const createdAtMs = Number.parseInt(name.slice(DIRECTORY_PREFIX.length), 10);
    if (Date.now() - createdAtMs > millisecondsInDay) {
      await deleteDirectory(path.join(tmpdir(), name));
    }
  }
}
