import type { FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section, TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SPACING, type Colors } from '../../../constants';
import { usePushScreen } from '../../../hooks/useAppNavigation';
import { useStyles } from '../../../hooks/useTheme';
import { useJudgmentSearchQuery } from '../../../queries/judgmentSearch';
import { getPaginatedItems } from '../../../queries/pagination';
import { updateFilters } from '../../../stores/judgmentSearchStore';
import { formatDate, joinDetails } from '../../../utils/format';
import { SectionAction } from './SectionAction';

const LANDMARK_COUNT = 8;

export const LandmarkCarousel: FC = () => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const landmarks = getPaginatedItems(useJudgmentSearchQuery({ landmarkOnly: true, limit: LANDMARK_COUNT }).data);
  if (landmarks.length === 0) {
    return null;
  }
  return (
    <Section
      title="Landmark judgments"
      action={
        <SectionAction
          label="See all"
          accessibilityLabel="See all landmark judgments"
          onPress={() => updateFilters({ landmarkOnly: true })}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {landmarks.map(({ id, title, court, decidedOn, citation, practiceAreas, isLocked }) => (
          <TouchableCard
            key={id}
            label={`Landmark: ${title}${isLocked ? ', locked' : ''}`}
            onPress={() => pushScreen('Judgment', { judgmentId: id })}
            style={styles.card}
          >
            <Row gap="xs">
              <Icon name={isLocked ? 'lock-closed' : 'ribbon'} size={14} color="onGradientAccent" />
              <AppText variant="captionStrong" color="onGradientAccent" numberOfLines={1} style={styles.flexible}>
                {joinDetails(formatDate(decidedOn, 'yyyy'), practiceAreas[0])}
              </AppText>
            </Row>
            <AppText variant="serifHeading" color="onGradient" numberOfLines={3} style={styles.flexible}>
              {title}
            </AppText>
            <AppText variant="caption" color="onGradientSecondary" numberOfLines={1}>
              {citation ?? court}
            </AppText>
          </TouchableCard>
        ))}
      </ScrollView>
    </Section>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    carousel: { marginHorizontal: -SPACING.lg },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    card: { width: 232, gap: SPACING.sm, backgroundColor: colors.gradientStart },
    flexible: { flexGrow: 1, flexShrink: 1 },
  });
