import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { MemberRow } from '../../components/MemberRow';
import { QuoteCard } from '../../components/QuoteCard';
import { Tag } from '../../components/Tag';
import type { Colors } from '../../constants';
import { ROLE_LABELS } from '../../constants/members';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import { useAcceptAnswerMutation, useDeleteAnswerMutation } from '../../queries/answers';
import type { Answer } from '../../services/api';
import { formatAge, formatNumber, joinDetails } from '../../utils/format';
import { ContentMenuButton } from './ContentMenuButton';
import { VoteControl } from './VoteControl';

interface AnswerCardProps {
  answer: Answer;
  questionId: string;
  canAccept: boolean;
}

export const AnswerCard: FC<AnswerCardProps> = ({ answer, questionId, canAccept }) => {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const acceptMutation = useAcceptAnswerMutation(questionId);
  const deleteMutation = useDeleteAnswerMutation(questionId, answer.id);
  const { author, authorReputation, isAccepted } = answer;
  return (
    <Card role="article" aria-label={`Answer by ${author.name}`} style={isAccepted && styles.accepted}>
      <MemberRow
        member={author}
        avatarSize={36}
        details={joinDetails(
          ROLE_LABELS[author.role],
          authorReputation !== null && `${formatNumber(authorReputation)} reputation`,
        )}
        trailing={
          <ContentMenuButton
            targetType="answer"
            target={answer}
            deletionMessage="Its votes and the reputation it earned you are lost too."
            onEdit={() => navigation.navigate('EditAnswer', { questionId, answerId: answer.id })}
            onDelete={() => deleteMutation.mutate()}
          />
        }
      />
      {isAccepted && (
        <Row>
          <Tag tone="success" icon="checkmark" label="Accepted" />
        </Row>
      )}
      <LinkedText text={answer.body} citationLinks={answer.citationLinks} selectable />
      {answer.quote && <QuoteCard quote={answer.quote} />}
      <Row gap="sm">
        <VoteControl questionId={questionId} target={answer} />
        <Column isFlexible align="flex-end">
          <AppText variant="caption" color="textSecondary">
            {joinDetails(formatAge(answer.createdAt), answer.editedAt && 'Edited')}
          </AppText>
        </Column>
        {canAccept && (
          <Button
            label={isAccepted ? 'Unaccept' : 'Accept'}
            variant={isAccepted ? 'text' : 'outline'}
            isCompact
            isLoading={acceptMutation.isPending}
            onPress={() => acceptMutation.mutate(isAccepted ? null : answer.id)}
          />
        )}
      </Row>
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    accepted: { borderWidth: 1, borderColor: colors.success },
  });
