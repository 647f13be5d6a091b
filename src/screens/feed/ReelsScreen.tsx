import { useState, type FC } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { getPaginatedItems } from '../../queries/pagination';
import { useReelsQuery } from '../../queries/posts';
import type { Post } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { Pager } from './viewer/Pager';
import { PostViewer } from './viewer/PostViewer';
import { ReelPage } from './viewer/ReelPage';
import { ViewerHeader } from './viewer/ViewerLayout';

/** `openedReel`, then the other reels of the member's feed. */
const ReelPager: FC<{ openedReel: Post }> = ({ openedReel }) => {
  const reelsQuery = useReelsQuery();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  const reels = [openedReel, ...getPaginatedItems(reelsQuery.data).filter((reel) => reel.id !== openedReel.id)];
  const pageIndex = Math.min(scrolledIndex, reels.length - 1);

  function loadNextPage(): void {
    if (reelsQuery.hasNextPage) {
      void reelsQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <>
      <Pager
        items={reels}
        keyExtractor={(reel) => reel.id}
        pageIndex={pageIndex}
        onPageChange={setScrolledIndex}
        onEndReached={loadNextPage}
        renderPage={(reel, index) => <ReelPage reel={reel} pageOffset={index - pageIndex} isMuted={isMuted} />}
      />
      <ViewerHeader>
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            Reels
          </AppText>
        </Column>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Turn sound on' : 'Turn sound off'}
          onPress={() => setIsMuted(!isMuted)}
        />
      </ViewerHeader>
    </>
  );
};

export const ReelsScreen: FC<ScreenProps<'Reels'>> = ({ route }) => (
  <PostViewer postId={route.params.postId}>{(reel) => <ReelPager openedReel={reel} />}</PostViewer>
);
