import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type FC, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../constants';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { Judgment, Paragraph } from '../../../services/api';
import { findOpinion, type Opinion } from '../../../utils/judgmentOutline';
import { ParagraphRow, PartHeading } from './ParagraphRow';
import { PositionOverlay } from './PositionOverlay';
import { SummaryPanel } from './SummaryPanel';
import type { Find } from './useFind';
import { useParagraphSheet } from './useParagraphSheet';
import type { ReaderScroll } from './useReaderScroll';

interface ParagraphListProps {
  judgment: Judgment;
  paragraphs: Paragraph[];
  opinions: Opinion[];
  heading: ReactNode;
  scroll: ReaderScroll;
  find: Find;
  ref: Ref<FlashListRef<Paragraph>>;
}

/** The summary and the text. Only the paragraphs near the viewport are rendered. */
export const ParagraphList: FC<ParagraphListProps> = ({
  judgment,
  paragraphs,
  opinions,
  heading,
  scroll,
  find,
  ref,
}) => {
  const paddingBottom = useBottomInset();
  const selectParagraph = useParagraphSheet(judgment, paragraphs, opinions, scroll.setHighlightedIndex);
  const hasGeneratedLabels = useMemo(() => paragraphs.some(({ isLabelGenerated }) => isLabelGenerated), [paragraphs]);
  const headnoteIndex = useMemo(() => paragraphs.findIndex(({ kind }) => kind === 'headnote'), [paragraphs]);
  const activeMatch = find.matches[find.activeIndex];

  function renderParagraph({ item: paragraph, index }: ListRenderItemInfo<Paragraph>): ReactElement {
    const opinion = opinions.find(({ startIndex }) => startIndex === index);
    return (
      <View>
        {index === headnoteIndex && <PartHeading caption="Not part of the judgment" title="Headnote" />}
        {opinion && (
          <PartHeading
            caption={`Opinion ${opinions.indexOf(opinion) + 1} of ${opinions.length}`}
            title={opinion.title}
          />
        )}
        <ParagraphRow
          paragraph={paragraph}
          index={index}
          isHighlighted={index === scroll.highlightedIndex}
          bookmarkNote={judgment.bookmarks.find(({ paragraphId }) => paragraphId === paragraph.id)?.note}
          findPattern={find.pattern}
          activeMatchStart={activeMatch?.paragraphIndex === index ? activeMatch.start : undefined}
          onSelect={selectParagraph}
        />
      </View>
    );
  }

  return (
    <Column isFlexible>
      <FlashList
        ref={ref}
        data={paragraphs}
        keyExtractor={(paragraph) => paragraph.id}
        renderItem={renderParagraph}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {heading}
            <Column gap="md">
              <SummaryPanel judgment={judgment} paragraphs={paragraphs} onOpenParagraph={scroll.openParagraph} />
              {hasGeneratedLabels && (
                <Notice message="Numbers in [brackets] were added by Pilcrow where the court gave none. Don’t cite them in court." />
              )}
            </Column>
          </Column>
        }
        ListFooterComponent={
          <AppText variant="overline" color="textSecondary" isCentered style={styles.footer}>
            End of judgment
          </AppText>
        }
        contentContainerStyle={{ paddingBottom }}
        onLoad={scroll.handleLoad}
        onScroll={scroll.handleScroll}
        keyboardDismissMode="on-drag"
      />
      <PositionOverlay
        progress={scroll.progress}
        opinionTitle={findOpinion(opinions, scroll.currentIndex ?? -1)?.title}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingVertical: SPACING.xxxl },
});
