import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { TouchableCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import type { QuestionSummary } from '../../services/api';
import { formatAge, formatCount, joinDetails } from '../../utils/format';

interface QuestionCardProps {
  question: QuestionSummary;
  onPress(): void;
}

export const QuestionCard: FC<QuestionCardProps> = ({ question, onPress }) => {
  const { author, answerCount, hasAcceptedAnswer } = question;
  const authorName = author?.name ?? 'Deleted member';
  const answerLabel = answerCount === 0 ? 'Unanswered' : formatCount(answerCount, 'answer');
  return (
    <TouchableCard label={question.title} accessibilityHint={joinDetails(authorName, answerLabel)} onPress={onPress}>
      <Column gap="xs">
        <AppText variant="cardTitle">{question.title}</AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {question.excerpt}
        </AppText>
      </Column>
      <Row gap="sm" isWrapping>
        {hasAcceptedAnswer ? (
          <Tag tone="success" icon="checkmark" label={answerLabel} />
        ) : (
          <Tag tone={answerCount === 0 ? 'accent' : 'neutral'} label={answerLabel} />
        )}
        {question.tags.map((tag) => (
          <Tag key={tag} tone="primary" label={tag} />
        ))}
      </Row>
      <Row gap="sm">
        <Avatar name={authorName} uploadId={author?.photoUploadId} size={28} />
        <Column isFlexible>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(authorName, formatAge(question.createdAt))}
          </AppText>
        </Column>
        <AppText variant="captionStrong" color="textSecondary">
          {formatCount(question.score, 'vote')}
        </AppText>
      </Row>
    </TouchableCard>
  );
};
