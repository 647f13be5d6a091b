import type { FC } from 'react';
import { ChipBar, ChipTabs } from '../../../components/ChipBar';
import { Column } from '../../../components/Layout';
import { SPACING } from '../../../constants';
import { useDiscussionQuery } from '../../../queries/judgments';
import { getPaginatedItems } from '../../../queries/pagination';
import type { Judgment } from '../../../services/api';
import { formatCitedByCount } from '../../../utils/citations';
import { JudgmentTitle } from './JudgmentTitle';

export type ReaderTab = 'text' | 'citedBy' | 'discussion';

interface ReaderHeadingProps {
  judgment: Judgment;
  tab: ReaderTab;
  onChangeTab(tab: ReaderTab): void;
}

/** The title and the tabs, at the top of each tab's list. */
export const ReaderHeading: FC<ReaderHeadingProps> = ({ judgment, tab, onChangeTab }) => {
  const { data, hasNextPage } = useDiscussionQuery(judgment.id);
  const itemCount = getPaginatedItems(data).length;
  const citedByLabel = judgment.citedByCount > 0 ? formatCitedByCount(judgment.citedByCount) : 'Cited by';
  const discussionLabel = itemCount > 0 ? `Discussion ${itemCount}${hasNextPage ? '+' : ''}` : 'Discussion';
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.sm }}>
      <JudgmentTitle judgment={judgment} />
      <ChipBar>
        <ChipTabs
          options={[
            { value: 'text', label: 'Judgment' },
            { value: 'citedBy', label: citedByLabel },
            { value: 'discussion', label: discussionLabel },
          ]}
          value={tab}
          onChange={onChangeTab}
        />
      </ChipBar>
    </Column>
  );
};
