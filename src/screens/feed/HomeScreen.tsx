import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SuggestedFirms } from '../../components/firms/SuggestedFirms';
import { GradientHeader } from '../../components/GradientHeader';
import { HomeHeaderActions } from '../../components/HomeHeaderActions';
import { PaginatedList } from '../../components/PaginatedList';
import { PostCard } from '../../components/posts/PostCard';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { SPACING, type Colors } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import { useFeedQuery } from '../../queries/posts';
import { useStoryRingsQuery } from '../../queries/stories';
import type { Post } from '../../services/api';
import { usePublicationStore } from '../../stores/publicationStore';
import { PublicationProgress } from './composer/PublicationProgress';
import { ComposeButton } from './home/ComposeButton';
import { StoryStrip } from './home/StoryStrip';
import { PostsSkeleton } from './PostsSkeleton';

const PendingPublications: FC = () =>
  Object.values(usePublicationStore()).map(
    (publication) =>
      publication && (
        <Card key={publication.kind}>
          <PublicationProgress publication={publication} />
        </Card>
      ),
  );

export const HomeScreen: FC = () => {
  const styles = useStyles(createStyles);
  const statusBarHeight = useSafeAreaInsets().top;
  const navigation = useAppNavigation();
  const feedQuery = useFeedQuery();
  const { data: rings = [], refetch: refetchRings } = useStoryRingsQuery();
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  const isEmpty = feedQuery.data?.pages[0]?.items.length === 0 && rings.length === 0;
  const openSearch = (): void => navigation.navigate('PeopleSearch');
  return (
    <Screen>
      <PaginatedList
        ref={listRef}
        query={feedQuery}
        skeleton={<PostsSkeleton count={3} />}
        onRefresh={refetchRings}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.md)}
        banner={
          <GradientHeader title="Pilcrow" actions={<HomeHeaderActions />}>
            <SearchButton label="Search people and firms" onPress={openSearch} />
          </GradientHeader>
        }
        header={
          <>
            {!isEmpty && <StoryStrip rings={rings} />}
            <PendingPublications />
          </>
        }
        getItemType={(post) => post.media[0]?.mimeType ?? 'text'}
        renderItem={({ item }) => <PostCard post={item} />}
        emptyState={
          <>
            <EmptyState
              icon="people"
              title="Your feed starts with people"
              message="Follow colleagues and firms to see their posts, reels and stories here."
              action={{ label: 'Find people', icon: 'search', onPress: openSearch }}
            />
            <SuggestedFirms />
          </>
        }
      />
      {isScrolled && <View style={[styles.statusBarBackground, { height: statusBarHeight }]} />}
      <ComposeButton />
    </Screen>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // Keeps the light status bar readable after the header has scrolled away.
    statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.gradientStart },
  });
