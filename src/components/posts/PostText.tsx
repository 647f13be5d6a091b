import { useRecyclingState } from '@shopify/flash-list';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants';
import type { Post } from '../../services/api';
import { AppText } from '../AppText';
import { LinkedText } from '../LinkedText';
import { Touchable } from '../Touchable';

const FOLDED_LINE_COUNT = 5;
const MAX_UNFOLDED_LENGTH = 300;

const isLongText = (text: string): boolean =>
  text.length > MAX_UNFOLDED_LENGTH || text.split('\n').length > FOLDED_LINE_COUNT;

export const PostText: FC<{ post: Post; isFoldable: boolean }> = ({ post, isFoldable }) => {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [post.id]);
  const isFolded = isFoldable && !isExpanded && isLongText(post.text);
  return (
    <View>
      <LinkedText
        text={post.text}
        citationLinks={post.citationLinks}
        numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
        selectable={!isFoldable}
      />
      {isFolded && (
        <Touchable label="Read more" onPress={() => setIsExpanded(true)} style={styles.expandButton}>
          <AppText variant="bodyStrong" color="primary">
            Read more
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  expandButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
});
