import { useState, type FC } from 'react';
import { SheetLayout } from '../../../components/BottomSheet';
import { DividedRows, Section } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import type { Judgment, Paragraph } from '../../../services/api';
import { closeSheet } from '../../../stores/sheetStore';
import { joinDetails } from '../../../utils/format';
import { findOpinion, findParagraphIndexes, type Opinion } from '../../../utils/judgmentOutline';
import { formatParagraphName } from '../../../utils/paragraphLabel';

interface GoToSheetProps {
  paragraphs: Paragraph[];
  opinions: Opinion[];
  bookmarks: Judgment['bookmarks'];
  onOpenParagraph(index: number): void;
  onScrollToTop(): void;
}

export const GoToSheet: FC<GoToSheetProps> = ({ paragraphs, opinions, bookmarks, onOpenParagraph, onScrollToTop }) => {
  const [typedLabel, setTypedLabel] = useState('');
  const hasTypedLabel = typedLabel.trim() !== '';
  const matchingIndexes = findParagraphIndexes(paragraphs, typedLabel);
  const notesByParagraphId = new Map(bookmarks.map(({ paragraphId, note }) => [paragraphId, note]));
  const bookmarkedIndexes = paragraphs.flatMap(({ id }, index) => (notesByParagraphId.has(id) ? [index] : []));

  function openParagraph(index: number): void {
    closeSheet();
    onOpenParagraph(index);
  }

  function openOnlyMatch(): void {
    const [index, ...otherIndexes] = matchingIndexes;
    if (index !== undefined && otherIndexes.length === 0) {
      openParagraph(index);
    }
  }

  function openSummary(): void {
    closeSheet();
    onScrollToTop();
  }

  return (
    <SheetLayout
      title="Go to paragraph"
      header={
        <TextField
          label="Paragraph number"
          placeholder="For example, 12"
          keyboardType="numbers-and-punctuation"
          returnKeyType="go"
          autoCorrect={false}
          value={typedLabel}
          onChangeText={setTypedLabel}
          onSubmitEditing={openOnlyMatch}
          error={hasTypedLabel && matchingIndexes.length === 0 ? 'No paragraph has that number' : undefined}
        />
      }
    >
      <DividedRows>
        {!hasTypedLabel && <ListRow icon="sparkles-outline" title="Title and summary" onPress={openSummary} />}
        {(hasTypedLabel ? matchingIndexes : bookmarkedIndexes).map((index) => {
          const paragraph = paragraphs[index];
          return (
            paragraph && (
              <ListRow
                key={paragraph.id}
                icon={notesByParagraphId.has(paragraph.id) ? 'bookmark' : 'document-text-outline'}
                tone="accent"
                title={joinDetails(formatParagraphName(paragraph), findOpinion(opinions, index)?.title)}
                subtitle={notesByParagraphId.get(paragraph.id) || paragraph.text}
                onPress={() => openParagraph(index)}
              />
            )
          );
        })}
      </DividedRows>
      {!hasTypedLabel && opinions.length > 0 && (
        <Section title="Opinions">
          <DividedRows>
            {opinions.map(({ title, startIndex }) => (
              <ListRow key={startIndex} icon="person-outline" title={title} onPress={() => openParagraph(startIndex)} />
            ))}
          </DividedRows>
        </Section>
      )}
    </SheetLayout>
  );
};
