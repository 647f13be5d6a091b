import { useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStorageEntriesQuery } from '../../queries/storage';
import { uploadFile } from '../../queries/uploads';
import type { Attachment, FolderSummary, StorageEntry } from '../../services/api';
import { closeSheetThen, openSheet } from '../../stores/sheetStore';
import type { LocalFile } from '../../types/files';
import { matchesMimeType, MAX_NAME_LENGTH } from '../../utils/files';
import { SheetLayout } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { PaginatedList } from '../PaginatedList';
import { SearchField } from '../SearchField';
import { Breadcrumbs } from './Breadcrumbs';
import { pickDocuments, pickPhotos } from './pickers';
import { getFolderPath, StorageEntryRow } from './StorageEntryRow';
import { TransferSheet } from './TransferSheet';
import { useStorageSearch } from './useStorageSearch';

interface FilePickerOptions {
  title: string;
  /** Omit it to accept every type. */
  mimeTypes?: string[];
  /** Runs after the sheet has closed. A file from the device has been uploaded by then. */
  onPick(attachment: Attachment): void;
}

const FilePickerSheet: FC<FilePickerOptions> = ({ title, mimeTypes, onPick }) => {
  const [path, setPath] = useState<FolderSummary[]>([]);
  const search = useStorageSearch();
  const entriesQuery = useStorageEntriesQuery(search.filter ?? { view: 'folder', folderId: path.at(-1)?.id });
  const isAccepted = (mimeType: string): boolean => !mimeTypes || matchesMimeType(mimeType, mimeTypes);

  function uploadFromDevice(pickFiles: () => Promise<LocalFile[]>): void {
    closeSheetThen(async () => {
      const [file] = await pickFiles();
      if (file) {
        openSheet(
          <TransferSheet
            title="Upload"
            file={file}
            runTransfer={(controls) => uploadFile(file, 'document', controls)}
            onComplete={onPick}
          />,
        );
      }
    });
  }

  function selectEntry(entry: StorageEntry): void {
    const { file } = entry;
    if (file) {
      closeSheetThen(() => onPick(file));
    } else {
      search.setText('');
      setPath(getFolderPath(entry));
    }
  }

  function renderEntry({ item }: { item: StorageEntry }): ReactElement {
    if (item.file && !isAccepted(item.file.mimeType)) {
      return <StorageEntryRow entry={item} subtitle="This type can’t be used here" />;
    }
    return (
      <StorageEntryRow
        entry={item}
        isLocationShown={Boolean(search.filter)}
        trailing={item.file ? null : undefined}
        onPress={() => selectEntry(item)}
      />
    );
  }

  return (
    <SheetLayout
      title={title}
      isScrollable={false}
      header={
        <Column gap="md">
          <Row gap="sm">
            <Button
              label="Device"
              accessibilityLabel="Choose from device"
              icon="phone-portrait-outline"
              variant="tonal"
              style={styles.source}
              onPress={() => uploadFromDevice(() => pickDocuments({ mimeTypes }))}
            />
            {isAccepted('image/jpeg') && (
              <Button
                label="Photos"
                accessibilityLabel="Choose from photos"
                icon="images-outline"
                variant="tonal"
                style={styles.source}
                onPress={() => uploadFromDevice(pickPhotos)}
              />
            )}
          </Row>
          <SearchField
            placeholder="Search Storage"
            maxLength={MAX_NAME_LENGTH}
            value={search.text}
            onChangeText={search.setText}
          />
        </Column>
      }
    >
      <View style={styles.list}>
        <PaginatedList
          query={entriesQuery}
          layout="rows"
          header={!search.filter && <Breadcrumbs path={path} onChange={setPath} />}
          renderItem={renderEntry}
          emptyState={
            <EmptyState
              icon={search.filter ? 'search' : 'folder-open-outline'}
              title={search.filter ? 'No matching files' : 'No files here'}
              message="You can also choose a file from your device."
            />
          }
        />
      </View>
    </SheetLayout>
  );
};

/** Lets the member choose one file from Storage or from the device. */
export function openFilePicker(options: FilePickerOptions): void {
  openSheet(<FilePickerSheet {...options} />);
}

const styles = StyleSheet.create({
  source: { flex: 1 },
  list: { height: 400, flexShrink: 1 },
});
