import type { FC } from 'react';
import { Card, RowGroup, Section } from '../../components/Card';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { usePushScreen } from '../../hooks/useAppNavigation';
import type { Firm } from '../../services/api';
import { formatCappedCount } from '../../utils/cappedCount';
import { convertLabelsToOptions } from '../../utils/options';
import { FirmOverview } from './FirmOverview';
import { InvitationCard } from './InvitationCard';

const TAB_LABELS = { about: 'About', updates: 'Updates', jobs: 'Jobs' };

export type FirmTab = keyof typeof TAB_LABELS;

interface FirmPageHeaderProps {
  firm: Firm;
  tab: FirmTab;
  onTabChange(tab: FirmTab): void;
}

/** Everything above the list of the selected tab. The About tab lists the members. */
export const FirmPageHeader: FC<FirmPageHeaderProps> = ({ firm, tab, onTabChange }) => {
  const pushScreen = usePushScreen();
  return (
    <Column gap="md">
      <FirmOverview firm={firm} onShowJobs={() => onTabChange('jobs')} />
      {firm.membership?.status === 'invited' && <InvitationCard firmId={firm.id} />}
      {firm.joinRequestCount > 0 && (
        <RowGroup>
          <ListRow
            icon="person-add"
            tone="accent"
            title="Requests to join"
            subtitle={`${formatCappedCount(firm.joinRequestCount)} waiting for approval`}
            onPress={() => pushScreen('FirmMembers', { firmId: firm.id, status: 'requested' })}
          />
        </RowGroup>
      )}
      <ChipBar>
        <ChipTabs options={convertLabelsToOptions(TAB_LABELS)} value={tab} onChange={onTabChange} />
      </ChipBar>
      {tab === 'about' && (
        <Column gap="lg">
          <Card>
            {firm.about !== '' && <LinkedText text={firm.about} selectable />}
            <Row gap="sm" isWrapping>
              {firm.practiceAreas.map((practiceArea) => (
                <Tag key={practiceArea} label={practiceArea} tone="primary" />
              ))}
            </Row>
          </Card>
          <Section title="Members" />
        </Column>
      )}
    </Column>
  );
};
