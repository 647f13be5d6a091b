import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { TouchableCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { MemberName } from '../../../components/MemberName';
import { PaginatedList } from '../../../components/PaginatedList';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../constants';
import { usePushScreen } from '../../../hooks/useAppNavigation';
import { useDiscussionQuery } from '../../../queries/judgments';
import type { DiscussionItem } from '../../../services/api';
import { formatAge, joinDetails } from '../../../utils/format';
import { formatParagraphMark } from '../../../utils/paragraphLabel';

const KIND_LABELS = { post: 'Post', question: 'Question', answer: 'Answer' } as const;

const DiscussionCard: FC<{ item: DiscussionItem }> = ({ item }) => {
  const pushScreen = usePushScreen();
  const { id, kind, author, firm, questionId, questionTitle, excerpt, quotedParagraph, createdAt } = item;
  const name = firm?.name ?? author?.name ?? 'Deleted member';
  return (
    <TouchableCard
      label={`${KIND_LABELS[kind]} by ${name}`}
      accessibilityHint={joinDetails(questionTitle, excerpt)}
      onPress={() =>
        questionId ? pushScreen('QuestionDetail', { questionId }) : pushScreen('PostDetail', { postId: id })
      }
      style={styles.card}
    >
      <Row gap="md">
        <Avatar
          name={name}
          uploadId={firm?.logoUploadId ?? author?.photoUploadId}
          shape={firm ? 'square' : 'circle'}
          size={36}
        />
        <Column isFlexible>
          <MemberName member={author ?? { name, isVerified: false, isPro: false }} />
          <AppText variant="caption" color="textSecondary">
            {joinDetails(KIND_LABELS[kind], formatAge(createdAt))}
          </AppText>
        </Column>
        {quotedParagraph && <Tag tone="accent" label={formatParagraphMark(quotedParagraph)} />}
      </Row>
      {questionTitle !== null && (
        <AppText variant="cardTitle" numberOfLines={3}>
          {questionTitle}
        </AppText>
      )}
      {excerpt !== '' && <AppText numberOfLines={4}>{excerpt}</AppText>}
    </TouchableCard>
  );
};

export const DiscussionList: FC<{ judgmentId: string; heading: ReactNode }> = ({ judgmentId, heading }) => (
  <PaginatedList
    query={useDiscussionQuery(judgmentId)}
    header={heading}
    renderItem={({ item }) => <DiscussionCard item={item} />}
    emptyState={
      <EmptyState
        icon="chatbubbles-outline"
        title="No discussion yet"
        message="Tap a paragraph of the judgment to quote it in a post, question or answer."
      />
    }
  />
);

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
