import { PassThrough, Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { ZipFile } from 'yazl';
import type { Context } from '../../context.js';
import { buildExportQueries } from './export-queries.js';

export const EXPORT_RATE_LIMIT = { max: 5, timeWindow: '1 hour' };

type ExportedFile = { uploadId: string; segments: string[] };

/** Storage files keep their folders. Other uploads go under their id, which the JSON files reference. */
async function listExportedFiles({ db }: Context, userId: string): Promise<ExportedFile[]> {
  const { rows } = await db.execute<ExportedFile>(sql`
    with recursive entry as (
      select id, upload_id, array['storage', name] as segments from storage_entries where owner_id = ${userId} and parent_id is null
      union all
      select child.id, child.upload_id, entry.segments || child.name from storage_entries child join entry on child.parent_id = entry.id
    )
    select uploads.id as "uploadId", coalesce(entry.segments, array['uploads', uploads.id::text, uploads.name]) as segments
    from uploads left join entry on entry.upload_id = uploads.id
    where uploads.owner_id = ${userId}
  `);
  return rows;
}

/** Prevents a name from acting as a path when the archive is extracted. */
function escapePathSegment(name: string): string {
  return name.replace(/[/\\]/g, encodeURIComponent).replace(/^\.+$/, '_$&');
}

/** Streams a zip of the member's data. It opens one table or blob at a time, as the client reads. */
async function createExportArchive(context: Context, userId: string): Promise<Readable> {
  const files = await listExportedFiles(context, userId);
  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  const abortOutput = (error: Error): void => void output.destroy(error);
  let currentSource: Readable | undefined;
  archive.on('error', abortOutput);
  output.on('close', () => currentSource?.destroy());

  function addEntry(path: string, compress: boolean, readChunks: () => AsyncIterable<Buffer>): void {
    archive.addReadStreamLazy(path, { compress }, (provideSource) => {
      currentSource = Readable.from(readChunks()).on('error', abortOutput);
      provideSource(null, currentSource);
    });
  }

  for (const { name, query } of buildExportQueries(userId)) {
    addEntry(`data/${name}.json`, true, async function* () {
      const { rows } = await context.db.execute(query);
      yield Buffer.from(
        JSON.stringify(
          rows.map((row) => row.record),
          null,
          2,
        ),
      );
    });
  }
  for (const { uploadId, segments } of files) {
    addEntry(segments.map(escapePathSegment).join('/'), false, async function* () {
      yield* await context.blobStore.readBlob(uploadId);
    });
  }
  archive.end();
  return output;
}

export async function sendExportArchive(context: Context, userId: string, reply: FastifyReply): Promise<FastifyReply> {
  const archive = await createExportArchive(context, userId);
  return reply
    .type('application/zip')
    .headers({ 'content-disposition': 'attachment; filename="pilcrow-data.zip"', 'cache-control': 'no-store' })
    .send(archive);
}
