import type { LocalFile } from '../../src/types/files';

export const FILL_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

export function saveCanvasAsJpeg(canvas: HTMLCanvasElement): LocalFile {
  const uri = canvas.toDataURL('image/jpeg');
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: atob(uri.slice(uri.indexOf(',') + 1)).length };
}
