import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import type { Command } from 'commander';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { exportJudgmentsCommand } from '../../src/commands/export-judgments.js';
import { importJudgmentsCommand } from '../../src/commands/import-judgments.js';
import {
  restoreJudgmentCommand,
  setJudgmentFlagsCommand,
  withdrawJudgmentCommand,
} from '../../src/commands/update-judgment.js';
import { judgments } from '../../src/db/schema/judgments.js';
import { summaries } from '../../src/db/schema/summaries.js';
import { writeTemporaryFile, writeTemporaryFiles } from '../support/judgment-files.js';
import { createJudgment } from '../support/judgments.js';
import { createMember } from '../support/members.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp();

beforeEach(async () => {
  vi.stubEnv('DATABASE_URL', testApp.databaseUrl);
  await testApp.db.delete(judgments);
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  process.exitCode = undefined;
});

async function runCommand(command: Command, ...commandArguments: string[]) {
  const log = vi.spyOn(console, 'log').mockReset().mockReturnValue();
  const error = vi.spyOn(console, 'error').mockReset().mockReturnValue();
  await command.parseAsync(commandArguments, { from: 'user' });
  return { output: log.mock.calls.flat(), errors: error.mock.calls.flat(), exitCode: process.exitCode };
}

function buildLine(overrides = {}) {
  const record = {
    title: randomUUID(),
    court: 'Sample Court',
    decidedOn: '2020-01-01',
    citation: null,
    text: '1. It is allowed.',
  };
  return `${JSON.stringify({ ...record, ...overrides })}\n`;
}

function listJudgments() {
  return testApp.db.select().from(judgments);
}

async function exportLibrary() {
  const path = await writeTemporaryFile('library.jsonl', '');
  await runCommand(exportJudgmentsCommand, path);
  const lines = (await readFile(path, 'utf8')).split('\n').filter(Boolean);
  return { path, records: lines.map((line) => JSON.parse(line)) };
}

describe('import-judgments', () => {
  it('imports the plain and gzipped files under a directory and skips other types', async () => {
    const directory = await writeTemporaryFiles({
      'a.jsonl': buildLine(),
      'old/b.jsonl.gz': gzipSync(buildLine()),
      'notes.md': '',
    });

    const { output, exitCode } = await runCommand(importJudgmentsCommand, directory);

    expect(output).toEqual([
      `${directory}/notes.md: skipped, unsupported file type`,
      'Imported 2 judgments; 0 failed.',
    ]);
    expect(exitCode).toBe(0);
  });

  it.each([
    ['{"title":\n', 'Invalid JSON'],
    ['[]\n', 'record: Invalid input: expected object'],
    [buildLine({ court: undefined }), 'court: Required field is missing'],
    [buildLine({ decidedOn: '2021-02-30' }), 'decidedOn: Expected a date as YYYY-MM-DD, received "2021-02-30"'],
    [buildLine({ text: 'a\0b' }), 'text: Text contains NUL'],
    [buildLine({ text: 'Page 1 of 1' }), 'text: No paragraph was found'],
    [buildLine({ practiceAreas: ['Space'] }), 'practiceAreas.0: Invalid option'],
  ])('reports bad record %# with its line and imports the rest', async (badLine, cause) => {
    const path = await writeTemporaryFile('a.jsonl', `${buildLine()}\n${badLine}${buildLine()}`);

    expect(await runCommand(importJudgmentsCommand, path)).toEqual({
      errors: [expect.stringContaining(`${path}:3: ${cause}`)],
      output: ['Imported 2 judgments; 1 failed.'],
      exitCode: 1,
    });
  });

  it('reports a missing file and a truncated archive, and imports the next file', async () => {
    const directory = await writeTemporaryFiles({
      'a.jsonl.gz': gzipSync(buildLine()).subarray(0, 20),
      'b.jsonl': buildLine(),
    });

    const { errors, output } = await runCommand(importJudgmentsCommand, `${directory}/missing.pdf`, directory);

    expect(errors).toEqual([
      expect.stringContaining('no such file'),
      `${directory}/a.jsonl.gz: unexpected end of file`,
    ]);
    expect(output).toEqual(['Imported 1 judgment; 2 failed.']);
  });

  it.each([
    [[], false],
    [['--free'], true],
  ])('with the options %j sets isFree to %s', async (options, isFree) => {
    await runCommand(importJudgmentsCommand, await writeTemporaryFile('a.jsonl', buildLine()), ...options);

    expect(await listJudgments()).toMatchObject([{ isFree }]);
  });

  it('takes the fields that a document does not state from options', async () => {
    const path = await writeTemporaryFile('a.txt', '1. The appeal is allowed.');

    await runCommand(
      importJudgmentsCommand,
      path,
      '--title',
      'A v. B',
      '--court',
      'Sample Court',
      '--decided-on',
      '2021-05-04',
    );

    expect(await listJudgments()).toMatchObject([{ title: 'A v. B', court: 'Sample Court', decidedOn: '2021-05-04' }]);
  });

  it('refuses one title for several files', async () => {
    await expect(runCommand(importJudgmentsCommand, 'a.pdf', 'b.pdf', '--title', 'A v. B')).rejects.toThrow(
      'exactly one',
    );
  });
});

describe('export-judgments', () => {
  it("writes the court's numbers and null for generated ones", async () => {
    await createJudgment({ text: 'Leave granted.\n2. The notice was late.\n3. It is allowed.' });

    const { records } = await exportLibrary();

    expect(records[0].paragraphs).toMatchObject([
      { label: null, text: 'Leave granted.' },
      { label: '2' },
      { label: '3' },
    ]);
  });

  it('points the summary at the exported paragraphs, in which a long paragraph is whole', async () => {
    const { paragraphs } = await createJudgment({
      text: `1. ${'The notice was late. '.repeat(300)}\n2. It is allowed.`,
    });
    const [{ id, textHash }] = await listJudgments();
    const paragraphIndex = paragraphs.length - 1;
    const summary = {
      ratio: [{ text: 'It is allowed.', paragraphIndex }],
      holdings: [],
      paragraphRefs: [paragraphIndex],
    };
    await testApp.db.insert(summaries).values({ judgmentId: id, textHash, summaryModel: 'test', summary });

    const { records } = await exportLibrary();

    expect(records[0]).toMatchObject({ paragraphs: [{ label: '1' }, { label: '2' }], summary: { paragraphRefs: [1] } });
  });

  it('writes a file whose import changes nothing', async () => {
    await createJudgment({ id: null });
    await createJudgment({ id: 'record-7', isLandmark: true });
    const { path, records } = await exportLibrary();

    await runCommand(importJudgmentsCommand, path);

    expect((await exportLibrary()).records).toEqual(records);
  });
});

describe('set-judgment-flags', () => {
  it('changes only the named flag', async () => {
    await createJudgment({ citation: '2020 SMPL 7', isFree: true, isLandmark: true });

    await runCommand(setJudgmentFlagsCommand, '2020 SMPL 7', '--no-free');

    expect(await listJudgments()).toMatchObject([{ isFree: false, isLandmark: true }]);
  });

  it('refuses a citation that two judgments share', async () => {
    await createJudgment({ citation: '2020 SMPL 7' });
    await createJudgment({ citation: '2020 SMPL 7' });

    await expect(runCommand(setJudgmentFlagsCommand, '2020 SMPL 7', '--free')).rejects.toThrow('matches 2 judgments');
  });
});

describe('withdrawal', () => {
  it('hides the judgment, even after another import', async () => {
    const member = await createMember();
    const { id, record } = await createJudgment();

    await runCommand(withdrawJudgmentCommand, id);
    await createJudgment(record);

    expect((await member.get(`/judgments/${id}`)).statusCode).toBe(404);
  });

  it('ends with restore-judgment', async () => {
    const member = await createMember();
    const { id } = await createJudgment();
    await runCommand(withdrawJudgmentCommand, id);

    await runCommand(restoreJudgmentCommand, id);

    expect((await member.get(`/judgments/${id}`)).statusCode).toBe(200);
  });
});
