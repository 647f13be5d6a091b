import type { FC } from 'react';
import type { Tone } from '../../constants';
import { getFileKind, type FileKind } from '../../utils/files';
import { IconTile, type IconName } from '../Icon';

const TILES: Record<FileKind, { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'document-text', tone: 'error' },
  image: { icon: 'image', tone: 'success' },
  video: { icon: 'videocam', tone: 'success' },
  audio: { icon: 'mic', tone: 'success' },
  other: { icon: 'document', tone: 'primary' },
};

export const FileTile: FC<{ mimeType: string }> = ({ mimeType }) => <IconTile {...TILES[getFileKind(mimeType)]} />;
