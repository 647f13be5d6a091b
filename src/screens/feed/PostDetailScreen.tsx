import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { PostCard } from '../../components/posts/PostCard';
import { QueryState } from '../../components/QueryState';
import { KeyboardScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { SPACING } from '../../constants';
import { useCommentsQuery } from '../../queries/comments';
import { usePostQuery } from '../../queries/posts';
import type { PostComment } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { joinDetails } from '../../utils/format';
import { CommentCard } from './comments/CommentCard';
import { CommentInput } from './comments/CommentInput';
import { PostsSkeleton } from './PostsSkeleton';

export const PostDetailScreen: FC<ScreenProps<'PostDetail'>> = ({ route }) => {
  const { postId } = route.params;
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  const listRef = useRef<FlashListRef<PostComment>>(null);

  function scrollToComments(): void {
    listRef.current?.scrollToOffset({ offset: listRef.current.getFirstItemOffset() - SPACING.section, animated: true });
  }

  return (
    <KeyboardScreen>
      <ScreenHeader title={postQuery.data?.kind === 'reel' ? 'Reel' : 'Post'} />
      <QueryState query={postQuery} skeleton={<PostsSkeleton count={1} />}>
        {(post) => (
          <>
            <PaginatedList
              ref={listRef}
              query={commentsQuery}
              layout="rows"
              skeleton={<RowsSkeleton count={2} />}
              onRefresh={postQuery.refetch}
              header={
                <>
                  <PostCard post={post} isDetail />
                  <AppText variant="overline" color="textSecondary" role="heading" style={styles.commentsHeading}>
                    {joinDetails('Comments', post.commentCount > 1 && 'Newest first')}
                  </AppText>
                </>
              }
              renderItem={({ item }) => <CommentCard comment={item} />}
              emptyState={
                <EmptyState icon="chatbubble-outline" title="No comments yet" message="Add the first one below." />
              }
            />
            <CommentInput postId={postId} onSent={scrollToComments} />
          </>
        )}
      </QueryState>
    </KeyboardScreen>
  );
};

const styles = StyleSheet.create({
  commentsHeading: { marginTop: SPACING.md },
});
