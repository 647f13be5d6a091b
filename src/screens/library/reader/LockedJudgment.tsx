import { useState, type FC } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { StackActions } from '@react-navigation/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ManagePlanButton } from '../../../components/plan/ManagePlanButton';
import { ProBenefits } from '../../../components/plan/ProBenefits';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../constants';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Judgment } from '../../../services/api';
import { useDownload } from '../../../stores/downloadsStore';
import { resetSearch } from '../../../stores/judgmentSearchStore';
import { JudgmentTitle } from './JudgmentTitle';

interface LockedJudgmentProps {
  judgment: Judgment;
  onRefresh(): Promise<unknown>;
}

export const LockedJudgment: FC<LockedJudgmentProps> = ({ judgment, onRefresh }) => {
  const navigation = useAppNavigation();
  const download = useDownload(judgment.id);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshJudgment(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function browseFreeJudgments(): void {
    resetSearch({ freeOnly: true });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshJudgment} />}>
        <JudgmentTitle judgment={judgment} />
        <Row gap="sm" isWrapping>
          {judgment.practiceAreas.map((area) => (
            <Tag key={area} tone="primary" label={area} />
          ))}
        </Row>
        <Card style={styles.card}>
          <Column gap="md" align="center">
            <IconTile icon="lock-closed" tone="accent" size={72} />
            <AppText variant="heading" role="heading" isCentered>
              This judgment is in the Pro library
            </AppText>
            <AppText color="textSecondary" isCentered>
              {download
                ? 'Your download stays on this phone, and opens again with Pro.'
                : 'Pro opens its full text and summary.'}
            </AppText>
          </Column>
          <ProBenefits />
          <Column gap="xs">
            <ManagePlanButton />
            <Button label="Browse free judgments" variant="text" onPress={browseFreeJudgments} />
          </Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
});
