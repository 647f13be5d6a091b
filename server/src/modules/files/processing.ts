import { fileTypeFromFile } from 'file-type';
import type { UploadPurpose } from '../../db/schema/files.js';
import { ApiError } from '../../utils/errors.js';
import { convertImage } from './images.js';
import { splitFileName } from './names.js';
import { remuxVideo } from './videos.js';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** A document may have any type. */
const ACCEPTED_TYPES: Record<Exclude<UploadPurpose, 'document'>, string[]> = {
  certificate: ['application/pdf', ...IMAGE_TYPES],
  avatar: IMAGE_TYPES,
  post_image: IMAGE_TYPES,
  post_video: ['video/mp4', 'video/quicktime', 'video/x-m4v'],
};

interface ReceivedFile {
  name: string;
  inputPath: string;
  outputPath: string;
}

interface ProcessedFile {
  filePath: string;
  name: string;
  mimeType: string;
  width?: number;
  height?: number;
  durationMs?: number;
}

/** Text formats, including HTML and SVG, have no signature and get the generic binary type. */
async function detectMimeType(filePath: string): Promise<string> {
  return (await fileTypeFromFile(filePath))?.mime ?? 'application/octet-stream';
}

/** Documents and certificates stay byte for byte. Published media is rewritten without its metadata. */
export async function processFile(
  purpose: UploadPurpose,
  { name, inputPath, outputPath }: ReceivedFile,
): Promise<ProcessedFile> {
  const mimeType = await detectMimeType(inputPath);
  if (purpose !== 'document' && !ACCEPTED_TYPES[purpose].includes(mimeType)) {
    const message = `Purpose ${purpose} accepts ${ACCEPTED_TYPES[purpose].join(', ')}; received ${mimeType}`;
    throw new ApiError(415, 'unsupported_file_type', message);
  }
  const { stem } = splitFileName(name);
  switch (purpose) {
    case 'document':
    case 'certificate':
      return { filePath: inputPath, name, mimeType };
    case 'avatar':
    case 'post_image': {
      const dimensions = await convertImage(inputPath, outputPath, purpose);
      return { filePath: outputPath, name: `${stem}.jpg`, mimeType: 'image/jpeg', ...dimensions };
    }
    case 'post_video': {
      const properties = await remuxVideo(inputPath, outputPath);
      return { filePath: outputPath, name: `${stem}.mp4`, mimeType: 'video/mp4', ...properties };
    }
  }
}
