import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useLeaderboardQuery, useReputationEventsQuery } from '../../queries/reputation';
import type { ScreenProps } from '../../types/navigation/root';
import { formatAge, formatCount, formatNumber, joinDetails } from '../../utils/format';

const EVENT_LABELS = {
  answer_accepted: 'Answer accepted',
  answer_upvoted: 'Answer upvoted',
  question_upvoted: 'Question upvoted',
  answer_downvoted: 'Answer downvoted',
};

const ReputationSummary: FC = () => {
  const viewer = useLeaderboardQuery({ period: 'all' }).data?.viewer;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="trophy" tone="accent" size={52} />
        <Column isFlexible>
          <AppText variant="heading">{viewer ? formatCount(viewer.points, 'point') : 'Your points'}</AppText>
          {viewer?.rank ? (
            <AppText variant="small" color="textSecondary">
              Rank {formatNumber(viewer.rank)} of all time
            </AppText>
          ) : null}
        </Column>
      </Row>
      <AppText variant="small" color="textSecondary">
        An accepted answer earns 15 points. An upvote earns 10 on an answer and 5 on a question. A downvote on an answer
        costs 2.
      </AppText>
    </Card>
  );
};

export const ReputationScreen: FC<ScreenProps<'Reputation'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Your reputation" />
    <PaginatedList
      query={useReputationEventsQuery()}
      layout="rows"
      header={<ReputationSummary />}
      renderItem={({ item }) => (
        <ListRow
          title={item.questionTitle}
          subtitle={joinDetails(EVENT_LABELS[item.kind], formatAge(item.createdAt))}
          trailing={
            item.points > 0 ? (
              <Tag tone="success" label={`+${item.points}`} />
            ) : (
              <Tag tone="error" label={`−${-item.points}`} />
            )
          }
          onPress={() => navigation.push('QuestionDetail', { questionId: item.questionId })}
        />
      )}
      emptyState={
        <EmptyState
          icon="ribbon"
          title="No points yet"
          message="Answer a colleague’s question to earn your first."
          action={{ label: 'Find a question', onPress: () => navigation.popTo('Tabs', { screen: 'Questions' }) }}
        />
      }
    />
  </Screen>
);
