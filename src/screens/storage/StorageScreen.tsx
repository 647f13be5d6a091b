import { usePreventRemove } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type FC, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { Breadcrumbs } from '../../components/files/Breadcrumbs';
import { getFolderPath, StorageEntryRow } from '../../components/files/StorageEntryRow';
import { useOpenFile } from '../../components/files/useOpenFile';
import { useStorageSearch } from '../../components/files/useStorageSearch';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { invalidatePlan } from '../../queries/plan';
import { useStorageEntriesQuery, type StorageFilter } from '../../queries/storage';
import type { FolderSummary, StorageEntry } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import { MAX_NAME_LENGTH } from '../../utils/files';
import { NewFolderSheet } from './NameSheets';
import { openUploadMenu } from './openUploadMenu';
import { StorageEmptyState } from './StorageEmptyState';
import { UploadQueue } from './UploadQueue';
import { UsageCard } from './UsageCard';
import { useEntryActions } from './useEntryActions';

const TABS = [
  { value: 'folder', label: 'All files' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'recent', label: 'Recent' },
] as const;

export const StorageScreen: FC = () => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<StorageEntry>>(null);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('folder');
  const [path, setPath] = useState<FolderSummary[]>([]);
  const [isSearching, setIsSearching] = useState(false);
  const search = useStorageSearch();
  const folderId = path.at(-1)?.id;
  const filter: StorageFilter = search.filter ?? { view: tab, folderId: tab === 'folder' ? folderId : undefined };
  const entriesQuery = useStorageEntriesQuery(filter);
  const openFile = useOpenFile({ isInStorage: true });
  const openEntryActions = useEntryActions();

  function closeSearch(): void {
    setIsSearching(false);
    search.setText('');
  }

  function showFolder(folderPath: FolderSummary[]): void {
    closeSearch();
    setTab('folder');
    setPath(folderPath);
    listRef.current?.scrollToTop();
  }

  // Back closes the search, then goes up one folder at a time, before it leaves the screen.
  usePreventRemove(isSearching || filter.folderId !== undefined, ({ data: { action } }) => {
    if (!['GO_BACK', 'POP'].includes(action.type)) {
      navigation.dispatch(action);
    } else if (isSearching) {
      closeSearch();
    } else {
      showFolder(path.slice(0, -1));
    }
  });

  function createFolder(): void {
    showFolder(path);
    openSheet(<NewFolderSheet parentId={folderId ?? null} />);
  }

  const uploadFiles = (): void => openUploadMenu(path, () => showFolder(path));

  function renderEntry({ item }: { item: StorageEntry }): ReactElement {
    return (
      <StorageEntryRow
        entry={item}
        isLocationShown={filter.view !== 'folder'}
        onPress={() => (item.file ? openFile(item.file) : showFolder(getFolderPath(item)))}
        trailing={
          <Row style={styles.entryActions}>
            {item.isFavourite && (
              <Row accessible role="img" aria-label="Favourite">
                <Icon name="star" size={18} color="accent" />
              </Row>
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${item.name}`}
              color="textSecondary"
              onPress={() => openEntryActions(item)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <Screen>
      {isSearching ? (
        <ScreenHeader>
          <SearchField
            placeholder="Search by name"
            autoFocus
            maxLength={MAX_NAME_LENGTH}
            value={search.text}
            onChangeText={search.setText}
          />
        </ScreenHeader>
      ) : (
        <ScreenHeader
          title="Storage"
          actions={
            <>
              <IconButton icon="search" label="Search Storage" onPress={() => setIsSearching(true)} />
              <IconButton icon="folder-open-outline" label="New folder" onPress={createFolder} />
            </>
          }
        />
      )}
      <PaginatedList
        ref={listRef}
        query={entriesQuery}
        layout="rows"
        onRefresh={invalidatePlan}
        header={
          !search.filter && (
            <>
              <UsageCard />
              <UploadQueue />
              <Column>
                <ChipBar>
                  <ChipTabs options={TABS} value={tab} onChange={setTab} />
                </ChipBar>
                {filter.folderId !== undefined && <Breadcrumbs path={path} onChange={showFolder} />}
              </Column>
            </>
          )
        }
        renderItem={renderEntry}
        emptyState={<StorageEmptyState filter={filter} onShowAllFiles={() => showFolder([])} onUpload={uploadFiles} />}
      />
      {!isSearching && <FloatingActionButton icon="cloud-upload-outline" label="Upload" onPress={uploadFiles} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  entryActions: { marginRight: -SPACING.md },
});
