import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants';
import type { Post } from '../../services/api';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { PostActions } from './PostActions';

/** The actions and the tags share a line when they fit; otherwise the tags wrap above the actions. */
export const PostFooter: FC<{ post: Post; isDetail: boolean }> = ({ post, isDetail }) => (
  <Row justify="space-between" style={styles.footer}>
    <Row style={styles.actions}>
      <PostActions post={post} variant="card" isDetail={isDetail} />
    </Row>
    <Row gap="xs" isWrapping style={styles.tags}>
      {post.tags.map((tag) => (
        <Tag key={tag} tone="primary" label={tag} />
      ))}
    </Row>
  </Row>
);

const styles = StyleSheet.create({
  footer: { flexWrap: 'wrap-reverse', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  actions: { marginLeft: -SPACING.sm },
  tags: { flexShrink: 1 },
});
