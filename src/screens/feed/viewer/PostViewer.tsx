import type { FC, ReactNode } from 'react';
import { isUnavailableError, QueryFallback } from '../../../components/QueryState';
import { usePostQuery } from '../../../queries/posts';
import type { Post } from '../../../services/api';
import { Viewer, ViewerMessage, ViewerSpinner } from './ViewerLayout';

/** A `Viewer` of one post's media, with its loading, failed and unavailable states. */
export const PostViewer: FC<{ postId: string; children(post: Post): ReactNode }> = ({ postId, children }) => {
  const postQuery = usePostQuery(postId);
  if (postQuery.data && !isUnavailableError(postQuery.error)) {
    return <Viewer>{children(postQuery.data)}</Viewer>;
  }
  return (
    <Viewer>
      <ViewerMessage>
        <QueryFallback query={postQuery} skeleton={<ViewerSpinner />} />
      </ViewerMessage>
    </Viewer>
  );
};
