import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

export interface NumberedLine {
  lineNumber: number;
  bytes: Buffer;
}

/** Streams the lines of a plain or gzipped file as bytes, so that an encoding error affects one line only. */
export async function* readLines(path: string): AsyncGenerator<NumberedLine> {
  const file = createReadStream(path);
  // A pipeline error destroys `input`, so the loop below throws it.
  const input = path.toLowerCase().endsWith('.gz') ? pipeline(file, createGunzip(), () => undefined) : file;
  let lineNumber = 0;
  for await (const line of createInterface({ input: input.setEncoding('latin1'), crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim()) {
      yield { lineNumber, bytes: Buffer.from(line, 'latin1') };
    }
  }
}
