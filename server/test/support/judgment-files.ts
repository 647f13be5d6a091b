import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `files` to a directory that is removed after the test, and returns its path. */
export async function writeTemporaryFiles(files: Record<string, string | Buffer>) {
  const directory = await mkdtemp(join(tmpdir(), 'pilcrow-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, name)), { recursive: true });
    await writeFile(join(directory, name), content);
  }
  return directory;
}

export async function writeTemporaryFile(name: string, content: string | Buffer) {
  return join(await writeTemporaryFiles({ [name]: content }), name);
}
