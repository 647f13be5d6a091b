import { FlashList } from '@shopify/flash-list';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { KeyboardScreen, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Tag } from '../../components/Tag';
import { SPACING } from '../../constants';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAccount } from '../../queries/account';
import { isDownloadLocked, useDownloadsStore, type Download } from '../../stores/downloadsStore';
import type { ScreenProps } from '../../types/navigation/root';
import { formatBytes } from '../../utils/bytes';
import { formatCount, formatShortDate, joinDetails } from '../../utils/format';
import { JudgmentCard } from './JudgmentCard';
import { useRemoveDownload } from './useRemoveDownload';

function filterDownloads(downloads: Download[], filterText: string): Download[] {
  const words = filterText.toLowerCase().split(/\s+/);
  return downloads.filter(({ title, court, decidedOn, citation }) => {
    const searchableText = joinDetails(title, court, decidedOn, citation).toLowerCase();
    return words.every((word) => searchableText.includes(word));
  });
}

const DownloadCard: FC<{ download: Download }> = ({ download }) => {
  const { isPro } = useAccount();
  const removeDownload = useRemoveDownload();
  const { title, savedAt, sizeBytes, bookmarkCount } = download;
  return (
    <View style={styles.card}>
      <JudgmentCard
        judgment={{ ...download, isLocked: isDownloadLocked(download, isPro) }}
        tags={
          <>
            <Tag label={joinDetails(`Saved ${formatShortDate(savedAt)}`, formatBytes(sizeBytes))} />
            {bookmarkCount > 0 && <Tag tone="accent" icon="bookmark" label={formatCount(bookmarkCount, 'bookmark')} />}
          </>
        }
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}`}
            color="textSecondary"
            onPress={() => removeDownload(download)}
          />
        }
      />
    </View>
  );
};

export const DownloadsScreen: FC<ScreenProps<'Downloads'>> = ({ navigation }) => {
  const { isPro } = useAccount();
  const downloads = useDownloadsStore((state) => state.downloads);
  const paddingBottom = useBottomInset();
  const [filterText, setFilterText] = useState('');
  const totalBytes = downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  if (downloads.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Downloads" />
        <ScrollContent>
          <EmptyState
            icon="download-outline"
            title="No downloads yet"
            message="Download a judgment to read it, with its summary and your bookmarks, where there is no signal."
            action={{ label: 'Browse the library', onPress: () => navigation.popTo('Tabs', { screen: 'Library' }) }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <KeyboardScreen>
      <ScreenHeader title="Downloads" />
      <FlashList
        data={filterDownloads(downloads, filterText)}
        keyExtractor={(download) => download.id}
        renderItem={({ item }) => <DownloadCard download={item} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <SearchField placeholder="Filter downloads" value={filterText} onChangeText={setFilterText} />
            {downloads.some((download) => isDownloadLocked(download, isPro)) && (
              <Notice
                tone="accent"
                icon="lock-closed-outline"
                message="Judgments from the Pro library stay on this phone, and open again when you have Pro."
              />
            )}
            <AppText variant="caption" color="textSecondary">
              {joinDetails(formatCount(downloads.length, 'judgment'), `${formatBytes(totalBytes)} on this phone`)}
            </AppText>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No downloads match"
            message="Filter by party, court, year or citation."
            action={{ label: 'Clear filter', onPress: () => setFilterText('') }}
          />
        }
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </KeyboardScreen>
  );
};

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.md },
  card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
