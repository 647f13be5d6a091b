import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ApiError } from '../../utils/errors.js';

const MAX_INPUT_PIXELS = 65_000_000;
const MAX_EDGE_PIXELS = { post_image: 2048, avatar: 512 };

// Each input is read once; the cache would only keep deleted temporary files open.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError(422, 'invalid_image', 'file cannot be decoded as an image');
}

/** Writes an upright sRGB JPEG that fits the purpose's size and has no metadata. */
export async function convertImage(
  inputPath: string,
  outputPath: string,
  purpose: keyof typeof MAX_EDGE_PIXELS,
): Promise<{ width: number; height: number }> {
  // Some phone cameras write JPEGs that decode with warnings.
  const image = sharp(inputPath, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(422, 'image_too_large', `${width}x${height} exceeds ${MAX_INPUT_PIXELS} pixels`);
  }
  const maxEdge = MAX_EDGE_PIXELS[purpose];
  const { data, info } = await image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  await writeFile(outputPath, data);
  return { width: info.width, height: info.height };
}
