import { useState, type FC } from 'react';
import { QueryFallback, UnavailableState } from '../../components/QueryState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { hasStoryExpired, useStoryRingsQuery } from '../../queries/stories';
import type { Story, StoryRing } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { StoryPage } from './viewer/StoryPage';
import { Viewer, ViewerMessage, ViewerSpinner } from './viewer/ViewerLayout';

type Playlist = { ring: StoryRing; story: Story }[];

/** The author's first unseen story, or else their first story. */
function findInitialIndex(playlist: Playlist, authorId: string): number {
  const unseenIndex = playlist.findIndex(({ ring, story }) => ring.author.id === authorId && !story.isSeen);
  return unseenIndex >= 0 ? unseenIndex : playlist.findIndex(({ ring }) => ring.author.id === authorId);
}

const StoryPlayer: FC<{ rings: StoryRing[]; authorId: string }> = ({ rings, authorId }) => {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  // Fixed at opening, because a refetch reorders the rings that were seen in the meantime.
  const [playlist] = useState(() => rings.flatMap((ring) => ring.stories.map((story) => ({ ring, story }))));
  const [index, setIndex] = useState(() => findInitialIndex(playlist, authorId));
  const entry = playlist[index];
  if (!entry || hasStoryExpired(entry.story, currentTimeMs)) {
    return (
      <ViewerMessage>
        <UnavailableState />
      </ViewerMessage>
    );
  }
  return (
    <StoryPage
      key={entry.story.id}
      {...entry}
      onPrevious={() => setIndex(Math.max(0, index - 1))}
      onNext={() => (index + 1 < playlist.length ? setIndex(index + 1) : navigation.goBack())}
    />
  );
};

export const StoriesScreen: FC<ScreenProps<'Stories'>> = ({ route }) => {
  const ringsQuery = useStoryRingsQuery();
  return (
    <Viewer>
      {ringsQuery.data ? (
        <StoryPlayer rings={ringsQuery.data} authorId={route.params.authorId} />
      ) : (
        <ViewerMessage>
          <QueryFallback query={ringsQuery} skeleton={<ViewerSpinner />} />
        </ViewerMessage>
      )}
    </Viewer>
  );
};
