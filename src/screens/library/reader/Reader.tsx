import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type FC } from 'react';
import { KeyboardScreen, Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { Judgment, Paragraph } from '../../../services/api';
import { openSheet } from '../../../stores/sheetStore';
import { listOpinions } from '../../../utils/judgmentOutline';
import { CitedByList } from './CitedByList';
import { DiscussionList } from './DiscussionList';
import { FindFooter, FindHeader } from './FindBar';
import { GoToSheet } from './GoToSheet';
import { ParagraphList } from './ParagraphList';
import { ReaderHeading, type ReaderTab } from './ReaderHeading';
import { JudgmentActions, ReaderToolbar } from './ReaderToolbar';
import { useFind } from './useFind';
import { useReaderScroll } from './useReaderScroll';

interface ReaderProps {
  judgment: Judgment;
  paragraphs: Paragraph[];
  linkedParagraphId: string | undefined;
}

export const Reader: FC<ReaderProps> = ({ judgment, paragraphs, linkedParagraphId }) => {
  const [tab, setTab] = useState<ReaderTab>('text');
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const opinions = useMemo(() => listOpinions(paragraphs), [paragraphs]);
  const scroll = useReaderScroll(listRef, judgment.id, paragraphs, linkedParagraphId);
  const find = useFind(paragraphs, scroll);
  const isFinding = find.searchText !== undefined;
  const heading = <ReaderHeading judgment={judgment} tab={tab} onChangeTab={setTab} />;

  function openGoToSheet(): void {
    openSheet(
      <GoToSheet
        paragraphs={paragraphs}
        opinions={opinions}
        bookmarks={judgment.bookmarks}
        onOpenParagraph={scroll.openParagraph}
        onScrollToTop={scroll.scrollToTop}
      />,
    );
  }

  if (tab !== 'text') {
    const TabList = tab === 'citedBy' ? CitedByList : DiscussionList;
    return (
      <Screen>
        <ScreenHeader actions={<JudgmentActions judgment={judgment} />} />
        <TabList judgmentId={judgment.id} heading={heading} />
      </Screen>
    );
  }
  return (
    <KeyboardScreen>
      {isFinding ? (
        <FindHeader find={find} />
      ) : (
        <ReaderToolbar
          judgment={judgment}
          currentParagraph={scroll.currentIndex === undefined ? undefined : paragraphs[scroll.currentIndex]}
          onGoTo={openGoToSheet}
          onFind={() => find.changeSearchText('')}
        />
      )}
      <ParagraphList
        ref={listRef}
        judgment={judgment}
        paragraphs={paragraphs}
        opinions={opinions}
        heading={heading}
        scroll={scroll}
        find={find}
      />
      {isFinding && <FindFooter find={find} />}
    </KeyboardScreen>
  );
};
