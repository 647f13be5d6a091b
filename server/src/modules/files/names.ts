import { createTextSchema } from '../../utils/schemas.js';

const MAX_NAME_LENGTH = 255;

/** Leaves room for an extension and a copy number. */
const MAX_STEM_LENGTH = 230;

/** Control characters become spaces: a right-to-left override could disguise a file's extension. */
export const fileNameSchema = createTextSchema(1, MAX_NAME_LENGTH)
  .overwrite((name) => name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' '))
  .trim()
  .min(1);

/** Splits `name` into the parts of a derived name. `extension` includes its dot, or is empty. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = name.match(/(?<=.)\.\w{1,10}$/)?.[0] ?? '';
  const stemLength = Math.min(name.length - extension.length, MAX_STEM_LENGTH);
  return { stem: name.slice(0, stemLength).toWellFormed(), extension };
}
