import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetLayout } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Breadcrumbs } from '../../components/files/Breadcrumbs';
import { getFolderName, getFolderPath, StorageEntryRow } from '../../components/files/StorageEntryRow';
import { PaginatedList } from '../../components/PaginatedList';
import { useMoveEntryMutation, useStorageEntriesQuery } from '../../queries/storage';
import type { StorageEntry } from '../../services/api';
import { closeSheet } from '../../stores/sheetStore';
import { showToast } from '../../stores/toastStore';

export const MoveSheet: FC<{ entry: StorageEntry }> = ({ entry }) => {
  const [path, setPath] = useState(entry.path);
  const folderId = path.at(-1)?.id;
  const foldersQuery = useStorageEntriesQuery({ view: 'subfolders', folderId });
  const moveMutation = useMoveEntryMutation(entry.id);

  function moveEntry(): void {
    moveMutation.mutate(folderId ?? null, {
      onSuccess() {
        closeSheet();
        showToast({ message: `Moved to ${getFolderName(path)}` });
      },
    });
  }

  return (
    <SheetLayout
      title={`Move “${entry.name}”`}
      isScrollable={false}
      footer={
        <Button
          label="Move here"
          isDisabled={folderId === entry.path.at(-1)?.id}
          isLoading={moveMutation.isPending}
          onPress={moveEntry}
        />
      }
    >
      <View style={styles.list}>
        <PaginatedList
          key={folderId}
          query={foldersQuery}
          layout="rows"
          header={<Breadcrumbs path={path} onChange={setPath} />}
          renderItem={({ item }) =>
            item.id === entry.id ? (
              <StorageEntryRow entry={item} subtitle="The folder you’re moving" />
            ) : (
              <StorageEntryRow entry={item} onPress={() => setPath(getFolderPath(item))} />
            )
          }
          emptyState={<EmptyState icon="folder-open-outline" tone="accent" title="No folders inside" />}
        />
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  list: { height: 360, flexShrink: 1 },
});
