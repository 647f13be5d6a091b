import { memo } from 'react';
import type { Post } from '../../services/api';
import { Card } from '../Card';
import { QuoteCard } from '../QuoteCard';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { PostMedia } from './PostMedia';
import { PostText } from './PostText';

interface PostCardProps {
  post: Post;
  /** On the post's own screen: the text is not folded, and deleting the post leaves the screen. */
  isDetail?: boolean;
}

export const PostCard = memo<PostCardProps>(function PostCard({ post, isDetail = false }) {
  return (
    <Card role="article">
      <PostHeader post={post} isDetail={isDetail} />
      {post.text !== '' && <PostText post={post} isFoldable={!isDetail} />}
      {post.quote && <QuoteCard quote={post.quote} />}
      <PostMedia post={post} />
      <PostFooter post={post} isDetail={isDetail} />
    </Card>
  );
});
