import type { FC } from 'react';
import { usePushScreen } from '../hooks/useAppNavigation';
import type { MemberAnswer } from '../services/api';
import { formatAge, formatCount } from '../utils/format';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { Column, Row } from './Layout';
import { Tag } from './Tag';

export const MemberAnswerCard: FC<{ answer: MemberAnswer }> = ({ answer }) => {
  const pushScreen = usePushScreen();
  return (
    <TouchableCard
      label={answer.questionTitle}
      accessibilityHint={answer.excerpt}
      onPress={() => pushScreen('QuestionDetail', { questionId: answer.questionId })}
    >
      <Column gap="xs">
        <AppText variant="cardTitle">{answer.questionTitle}</AppText>
        <AppText color="textSecondary" numberOfLines={3}>
          {answer.excerpt}
        </AppText>
      </Column>
      <Row gap="sm">
        <Row gap="sm" isFlexible isWrapping>
          <Tag label={formatCount(answer.score, 'vote')} />
          {answer.isAccepted && <Tag tone="success" icon="checkmark" label="Accepted" />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {formatAge(answer.createdAt)}
        </AppText>
      </Row>
    </TouchableCard>
  );
};
