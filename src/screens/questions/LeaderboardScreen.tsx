import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { PracticeAreaFilter } from '../../components/ChoiceField';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { MemberRow } from '../../components/MemberRow';
import { QueryState } from '../../components/QueryState';
import { FooterBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { useAccount } from '../../queries/account';
import { useLeaderboardQuery } from '../../queries/reputation';
import type { MemberSummary, PracticeArea } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { SPACING } from '../../constants';
import { formatNumber } from '../../utils/format';
import { convertLabelsToOptions } from '../../utils/options';
import { Podium } from './Podium';

const PERIOD_LABELS = { all: 'All time', month: 'This month' };

interface RankRowProps {
  rank: number | null;
  points: number;
  member: MemberSummary;
  details?: string;
  onPress?(): void;
}

const RankRow: FC<RankRowProps> = ({ rank, points, ...memberProps }) => (
  <Row gap="sm" style={styles.row}>
    <AppText variant="label" color="textSecondary" isCentered style={styles.rank}>
      {rank === null ? '–' : formatNumber(rank)}
    </AppText>
    <Column isFlexible>
      <MemberRow
        {...memberProps}
        avatarSize={40}
        trailing={
          <AppText variant="cardTitle" color="primary">
            {formatNumber(points)}
          </AppText>
        }
      />
    </Column>
  </Row>
);

export const LeaderboardScreen: FC<ScreenProps<'Leaderboard'>> = ({ navigation }) => {
  const account = useAccount();
  const [period, setPeriod] = useState<keyof typeof PERIOD_LABELS>('all');
  const [practiceArea, setPracticeArea] = useState<PracticeArea>();
  const leaderboardQuery = useLeaderboardQuery({ period, practiceArea });
  return (
    <Screen>
      <ScreenHeader title="Leaderboard" />
      <View style={styles.filters}>
        <ChipBar>
          <ChipTabs options={convertLabelsToOptions(PERIOD_LABELS)} value={period} onChange={setPeriod} />
          <PracticeAreaFilter value={practiceArea} onChange={setPracticeArea} />
        </ChipBar>
      </View>
      <QueryState query={leaderboardQuery} skeleton={<RowsSkeleton />}>
        {({ entries, viewer }) => (
          <>
            <ScrollContent>
              {entries.length === 0 ? (
                <EmptyState
                  icon="trophy"
                  tone="accent"
                  title="Nobody has points here yet"
                  message="One upvoted answer takes first place."
                  action={{
                    label: 'Find a question',
                    onPress: () => navigation.popTo('Tabs', { screen: 'Questions' }),
                  }}
                />
              ) : (
                <Podium entries={entries} />
              )}
              {entries.length > 3 && (
                <RowGroup>
                  {entries.slice(3).map((entry) => (
                    <RankRow key={entry.member.id} {...entry} />
                  ))}
                </RowGroup>
              )}
            </ScrollContent>
            <FooterBar style={styles.footer}>
              <RankRow
                {...viewer}
                member={account}
                details="You · See your points"
                onPress={() => navigation.navigate('Reputation')}
              />
            </FooterBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  row: { paddingVertical: SPACING.sm },
  rank: { minWidth: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xxxl, paddingTop: SPACING.xs },
});
