import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider, Section } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants';
import type { Judgment, JudgmentSummary, Paragraph } from '../../../services/api';
import { useIsOffline } from '../../../stores/networkStore';
import { formatParagraphMark, formatParagraphName } from '../../../utils/paragraphLabel';
import { SummarySentences } from './SummarySentences';

interface ParagraphLinkProps {
  paragraphs: Paragraph[];
  onOpenParagraph(index: number): void;
}

const KeyParagraphs: FC<ParagraphLinkProps & { indexes: number[] }> = ({ indexes, paragraphs, onOpenParagraph }) => (
  <Section title="Key paragraphs">
    <Row isWrapping style={styles.references}>
      {indexes.map((index) => {
        const paragraph = paragraphs[index];
        return (
          paragraph && (
            <Touchable
              key={index}
              label={`Read ${formatParagraphName(paragraph).toLowerCase()}`}
              onPress={() => onOpenParagraph(index)}
              style={styles.reference}
            >
              <Tag tone="accent" label={formatParagraphMark(paragraph)} />
            </Touchable>
          )
        );
      })}
    </Row>
  </Section>
);

const SummaryContent: FC<ParagraphLinkProps & { summary: JudgmentSummary }> = ({ summary, ...linkProps }) => {
  const hasSeveralOpinions = linkProps.paragraphs.some(({ opinionIndex }) => opinionIndex > 0);
  const sentenceProps = { ...linkProps, hasSeveralOpinions };
  return (
    <>
      {hasSeveralOpinions && (
        <Notice message="This judgment has several opinions. Check whether the judge quoted is in the majority." />
      )}
      <SummarySentences title="Ratio" sentences={summary.ratio} {...sentenceProps} />
      <SummarySentences title="Key holdings" sentences={summary.holdings} sizeOffset={-2} {...sentenceProps} />
      {summary.paragraphRefs.length > 0 && <KeyParagraphs indexes={summary.paragraphRefs} {...linkProps} />}
      <Divider />
      <Row gap="sm" align="flex-start">
        <Icon name="information-circle-outline" size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.flexible}>
          Sentences chosen automatically from the judgment. The summary may contain errors: read the paragraph before
          you cite it.
        </AppText>
      </Row>
    </>
  );
};

const SummaryStatus: FC<{ title: string; message: string }> = ({ title, message }) => (
  <Column>
    <AppText variant="bodyStrong">{title}</AppText>
    <AppText variant="small" color="textSecondary">
      {message}
    </AppText>
  </Column>
);

const MissingSummary: FC<{ isGenerating: boolean }> = ({ isGenerating }) => {
  const isOffline = useIsOffline();
  if (!isGenerating) {
    return <SummaryStatus title="Summary unavailable" message="The full text of the judgment is below." />;
  }
  if (isOffline) {
    return <SummaryStatus title="Summary not ready yet" message="Open this judgment again when you’re online." />;
  }
  return (
    <>
      <SummaryStatus title="Preparing the summary" message="It will appear here. The full text is below." />
      <Skeleton>
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Skeleton>
    </>
  );
};

export const SummaryPanel: FC<ParagraphLinkProps & { judgment: Judgment }> = ({ judgment, ...linkProps }) => {
  const [isExpanded, setIsExpanded] = useState(true);
  const { summary, summaryStatus } = judgment;
  return (
    <Card>
      <Touchable
        label="AI summary"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="sparkles" size={18} color="accent" />
        <AppText variant="cardTitle" style={styles.flexible}>
          AI summary
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && summary && <SummaryContent summary={summary} {...linkProps} />}
      {isExpanded && !summary && <MissingSummary isGenerating={summaryStatus === 'generating'} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -10,
  },
  references: { columnGap: SPACING.sm, marginVertical: -10 },
  reference: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  flexible: { flex: 1 },
});
