import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { MemberRow } from '../../components/MemberRow';
import { QuoteCard } from '../../components/QuoteCard';
import { Tag } from '../../components/Tag';
import { ROLE_LABELS } from '../../constants/members';
import type { Question } from '../../services/api';
import { formatAge, joinDetails } from '../../utils/format';
import { VoteControl } from './VoteControl';

export const QuestionBodyCard: FC<{ question: Question }> = ({ question }) => {
  const { author } = question;
  const details = joinDetails(
    author ? ROLE_LABELS[author.role] : 'Deleted member',
    formatAge(question.createdAt),
    question.editedAt && 'Edited',
  );
  return (
    <Card>
      {author ? (
        <MemberRow member={author} details={details} avatarSize={36} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      )}
      <AppText variant="heading" role="heading">
        {question.title}
      </AppText>
      <LinkedText text={question.body} citationLinks={question.citationLinks} selectable />
      {question.quote && <QuoteCard quote={question.quote} />}
      <Row gap="sm" isWrapping>
        <VoteControl questionId={question.id} target={question} />
        {question.tags.map((tag) => (
          <Tag key={tag} tone="primary" label={tag} />
        ))}
      </Row>
    </Card>
  );
};
