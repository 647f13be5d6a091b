const VIEWABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/heic', 'image/avif'];
const MAX_FILE_NAME_BYTES = 255;

/** Fits `MAX_FILE_NAME_BYTES` at four bytes a character, with room for an extension. */
const TRUNCATED_NAME_LENGTH = 60;

/** The server's limit for the name of a file or folder. */
export const MAX_NAME_LENGTH = 255;

export type FileKind = 'pdf' | 'image' | 'video' | 'audio' | 'other';

export function getFileKind(mimeType: string): FileKind {
  if (mimeType === 'application/pdf') return 'pdf';
  if (VIEWABLE_IMAGE_TYPES.includes(mimeType)) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  if (mimeType.startsWith('audio/')) return 'audio';
  return 'other';
}

/** Includes the dot. Empty when `name` has no extension. */
export function getFileExtension(name: string): string {
  return name.match(/.(\.\w{1,10})$/)?.[1] ?? '';
}

export function replaceFileExtension(name: string, extension: string): string {
  return name.slice(0, name.length - getFileExtension(name).length) + extension;
}

/**
 * Storage allows names, such as "WP 12/2026.pdf", that a file system does not. expo-file-system also leaves
 * `[`, `]`, `^` and `|` unescaped in a URI, which Android then cannot parse.
 */
export function convertToDeviceFileName(name: string): string {
  const safeName = name
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[/\\^|]|^\.+$/g, '-');
  return new TextEncoder().encode(safeName).length <= MAX_FILE_NAME_BYTES
    ? safeName
    : [...safeName].slice(0, TRUNCATED_NAME_LENGTH).join('') + getFileExtension(safeName);
}

/** A pattern is a MIME type or a wildcard such as `image/*`. */
export function matchesMimeType(mimeType: string, patterns: string[]): boolean {
  return patterns.some((pattern) =>
    pattern.endsWith('/*') ? mimeType.startsWith(pattern.slice(0, -1)) : mimeType === pattern,
  );
}
