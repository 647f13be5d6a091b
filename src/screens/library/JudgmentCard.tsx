import type { FC, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { SPACING } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import type { JudgmentListing, ParagraphReference } from '../../services/api';
import { useDownload } from '../../stores/downloadsStore';
import { formatCitedByCount } from '../../utils/citations';
import { formatDate, joinDetails } from '../../utils/format';
import { formatParagraphMark } from '../../utils/paragraphLabel';

interface JudgmentCardProps {
  judgment: Pick<JudgmentListing, 'id' | 'title' | 'court' | 'decidedOn' | 'citation' | 'isLocked'>;
  /** The paragraph at which the reader opens. */
  paragraphId?: string;
  tags: ReactNode;
  /** An icon button in the bottom corner, outside the card's own control. */
  action?: ReactNode;
  onOpen?(): void;
}

/** A judgment in a list. `children` go between its details and its tags. */
export const JudgmentCard: FC<PropsWithChildren<JudgmentCardProps>> = ({
  judgment,
  paragraphId,
  tags,
  action,
  onOpen,
  children,
}) => {
  const pushScreen = usePushScreen();
  const details = joinDetails(judgment.court, formatDate(judgment.decidedOn), judgment.citation);

  function openJudgment(): void {
    onOpen?.();
    pushScreen('Judgment', { judgmentId: judgment.id, paragraphId });
  }

  return (
    <View>
      <TouchableCard
        label={judgment.isLocked ? `${judgment.title}, locked` : judgment.title}
        accessibilityHint={details}
        onPress={openJudgment}
        style={styles.card}
      >
        <Row gap="sm" align="flex-start">
          <AppText variant="serifHeading" numberOfLines={3} style={styles.title}>
            {judgment.title}
          </AppText>
          {judgment.isLocked && <Tag tone="accent" icon="lock-closed" label="Pro" />}
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {details}
        </AppText>
        {children}
        <Row gap="sm" isWrapping style={[styles.tags, Boolean(action) && styles.tagsBesideAction]}>
          {tags}
        </Row>
      </TouchableCard>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

interface ListingTagsProps {
  judgment: JudgmentListing;
  /** Shown in place of the practice areas. */
  paragraph?: ParagraphReference | null;
}

export const ListingTags: FC<ListingTagsProps> = ({ judgment, paragraph }) => {
  const download = useDownload(judgment.id);
  return (
    <>
      {paragraph?.label ? (
        <Tag tone="accent" label={formatParagraphMark(paragraph)} />
      ) : (
        judgment.practiceAreas.slice(0, 2).map((area) => <Tag key={area} tone="primary" label={area} />)
      )}
      {judgment.citedByCount > 0 && <Tag label={formatCitedByCount(judgment.citedByCount)} />}
      {download && <Tag tone="success" icon="checkmark" label="Downloaded" />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  title: { flex: 1 },
  tags: { marginTop: SPACING.xs },
  tagsBesideAction: { marginRight: SPACING.xxxl },
  action: { position: 'absolute', right: SPACING.xs, bottom: 6 },
});
