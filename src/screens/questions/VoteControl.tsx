import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { RADII, type Colors } from '../../constants';
import { useStyles } from '../../hooks/useTheme';
import { useVoteMutation } from '../../queries/votes';
import type { Answer, Question } from '../../services/api';
import { useUserId } from '../../stores/sessionStore';
import { formatNumber } from '../../utils/format';

interface VoteControlProps {
  questionId: string;
  target: Question | Answer;
}

export const VoteControl: FC<VoteControlProps> = ({ questionId, target: { id, author, score, viewerVote } }) => {
  const styles = useStyles(createStyles);
  const voteMutation = useVoteMutation(questionId, id);
  const isOwn = useUserId() === author?.id;
  const toggleVote = (value: number): void =>
    voteMutation.mutate({ value: value === viewerVote ? 0 : value, previousValue: viewerVote });
  const isUpvoted = viewerVote === 1;
  const isDownvoted = viewerVote === -1;
  return (
    <Row role="group" aria-label={`Score ${score}`} style={styles.control}>
      <IconButton
        icon={isUpvoted ? 'arrow-up-circle' : 'arrow-up'}
        label={isUpvoted ? 'Remove upvote' : 'Upvote'}
        color={isUpvoted ? 'success' : 'textSecondary'}
        isDisabled={isOwn}
        onPress={() => toggleVote(1)}
      />
      <AppText variant="label" color={isOwn ? 'textSecondary' : 'text'}>
        {formatNumber(score)}
      </AppText>
      <IconButton
        icon={isDownvoted ? 'arrow-down-circle' : 'arrow-down'}
        label={isDownvoted ? 'Remove downvote' : 'Downvote'}
        color={isDownvoted ? 'error' : 'textSecondary'}
        isDisabled={isOwn}
        onPress={() => toggleVote(-1)}
      />
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    control: { borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.border },
  });
