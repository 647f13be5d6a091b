import type { FC } from 'react';
import type { FolderSummary, StorageEntry } from '../../services/api';
import { formatBytes } from '../../utils/bytes';
import { formatCount, formatShortDate, joinDetails } from '../../utils/format';
import { IconTile } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { FileTile } from './FileTile';

/** The path that shows the contents of `folder`. */
export function getFolderPath(folder: StorageEntry): FolderSummary[] {
  return [...folder.path, { id: folder.id, name: folder.name }];
}

export function getFolderName(path: FolderSummary[]): string {
  return path.at(-1)?.name ?? 'Storage';
}

function describeEntry({ file, childCount, createdAt }: StorageEntry): string {
  if (file) {
    return joinDetails(formatBytes(file.sizeBytes), formatShortDate(createdAt));
  }
  return childCount === 0 ? 'Empty' : formatCount(childCount, 'item');
}

interface StorageEntryRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  entry: StorageEntry;
  /** Names the enclosing folder, for a list that spans folders. */
  isLocationShown?: boolean;
}

export const StorageEntryRow: FC<StorageEntryRowProps> = ({ entry, isLocationShown, subtitle, ...props }) => (
  <ListRow
    title={entry.name}
    subtitle={subtitle ?? joinDetails(describeEntry(entry), isLocationShown && `in ${getFolderName(entry.path)}`)}
    leading={entry.file ? <FileTile mimeType={entry.file.mimeType} /> : <IconTile icon="folder" tone="accent" />}
    {...props}
  />
);
