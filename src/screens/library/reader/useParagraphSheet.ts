import { useCallback } from 'react';
import { openActionSheet } from '../../../components/ActionSheet';
import { openShareToChat } from '../../../components/ShareToChatSheet';
import { usePushScreen } from '../../../hooks/useAppNavigation';
import type { Judgment, Paragraph, Quote } from '../../../services/api';
import { playLightHaptic } from '../../../services/haptics';
import { recordSelectedParagraph } from '../../../stores/libraryStore';
import { formatParagraphCitation } from '../../../utils/citations';
import { joinDetails } from '../../../utils/format';
import { findOpinion, type Opinion } from '../../../utils/judgmentOutline';
import { formatParagraphName } from '../../../utils/paragraphLabel';
import { openBookmarkSheet } from '../BookmarkSheet';
import { copyText } from './copyText';

type PushScreen = ReturnType<typeof usePushScreen>;

function openQuoteDestinationSheet(quotedParagraphId: string, pushScreen: PushScreen): void {
  openActionSheet('Quote this paragraph', [
    {
      icon: 'newspaper-outline',
      label: 'In a post',
      description: 'Share your view with your network',
      onPress: () => pushScreen('Composer', { quotedParagraphId }),
    },
    {
      icon: 'help-circle-outline',
      label: 'In a question',
      description: 'Ask other members about it',
      onPress: () => pushScreen('AskQuestion', { quotedParagraphId }),
    },
    {
      icon: 'chatbox-ellipses-outline',
      label: 'In an answer',
      description: 'Choose the question that it answers',
      onPress: () => pushScreen('ChooseQuestion', { quotedParagraphId }),
    },
  ]);
}

function openParagraphSheet(judgment: Judgment, quote: Quote, pushScreen: PushScreen): void {
  const { paragraphId, judgmentId, opinionTitle, text } = quote;
  const citation = formatParagraphCitation(judgment, quote, opinionTitle ?? undefined);
  const bookmark = judgment.bookmarks.find((candidate) => candidate.paragraphId === paragraphId);
  openActionSheet(joinDetails(formatParagraphName(quote), opinionTitle), [
    {
      icon: 'copy-outline',
      label: 'Copy with citation',
      description: citation,
      onPress: () => copyText(`“${text}”\n\n${citation}`, 'Copied with citation'),
    },
    {
      icon: bookmark ? 'bookmark' : 'bookmark-outline',
      label: bookmark ? 'Edit bookmark' : 'Bookmark with a note',
      description: 'Only you can see it',
      onPress: () => openBookmarkSheet({ target: { paragraphId, judgmentId }, savedNote: bookmark?.note }),
    },
    {
      icon: 'create-outline',
      label: 'Quote in a post, question or answer',
      description: 'Links back to this paragraph',
      onPress: () => openQuoteDestinationSheet(paragraphId, pushScreen),
    },
    {
      icon: 'paper-plane-outline',
      label: 'Send to a connection',
      description: 'As a message',
      onPress: () => openShareToChat({ quote }),
    },
  ]);
}

function buildQuote(judgment: Judgment, paragraph: Paragraph, opinion: Opinion | undefined): Quote {
  return {
    paragraphId: paragraph.id,
    judgmentId: judgment.id,
    judgmentTitle: judgment.title,
    citation: judgment.citation,
    label: paragraph.label,
    isLabelGenerated: paragraph.isLabelGenerated,
    opinionTitle: opinion?.title,
    text: paragraph.text,
  };
}

/** Returns a function that opens the sheet of the paragraph at `index`. */
export function useParagraphSheet(
  judgment: Judgment,
  paragraphs: Paragraph[],
  opinions: Opinion[],
  onOpen: (index: number) => void,
): (index: number) => void {
  const pushScreen = usePushScreen();
  return useCallback(
    (index: number) => {
      const paragraph = paragraphs[index];
      if (paragraph) {
        playLightHaptic();
        recordSelectedParagraph(paragraph.id);
        onOpen(index);
        openParagraphSheet(judgment, buildQuote(judgment, paragraph, findOpinion(opinions, index)), pushScreen);
      }
    },
    [judgment, paragraphs, opinions, onOpen, pushScreen],
  );
}
