import { useState, type FC, type ReactNode } from 'react';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../queries/account';
import { useConnectionRequestsQuery, type RequestDirection } from '../../queries/members';
import type { ScreenProps } from '../../types/navigation/root';
import { convertLabelsToOptions } from '../../utils/options';
import { MemberCard } from './MemberCard';
import { NetworkList } from './NetworkList';

const TAB_OPTIONS = convertLabelsToOptions({ received: 'Received', sent: 'Sent', connected: 'Connected' });

const EMPTY_TEXTS = {
  received: { title: 'No requests waiting', message: 'When a colleague asks to connect, you can answer here.' },
  sent: { title: 'No requests pending', message: 'Requests you send stay here until they’re answered.' },
};

interface RequestListProps {
  direction: RequestDirection;
  header: ReactNode;
  onFindPeople(): void;
}

const RequestList: FC<RequestListProps> = ({ direction, header, onFindPeople }) => (
  <PaginatedList
    query={useConnectionRequestsQuery(direction)}
    header={header}
    renderItem={({ item }) => <MemberCard member={item} />}
    emptyState={
      <EmptyState
        icon="person-add"
        {...EMPTY_TEXTS[direction]}
        action={{ label: 'Find people', icon: 'search', onPress: onFindPeople }}
      />
    }
  />
);

export const ConnectionsScreen: FC<ScreenProps<'Connections'>> = ({ navigation }) => {
  const account = useAccount();
  const [tabName, setTabName] = useState<RequestDirection | 'connected'>('received');
  const openSearch = (): void => navigation.navigate('PeopleSearch');
  const tabs = (
    <ChipBar>
      <ChipTabs options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
    </ChipBar>
  );
  return (
    <Screen>
      <ScreenHeader
        title="Connections"
        actions={<IconButton icon="search" label="Search people" onPress={openSearch} />}
      />
      {tabName === 'connected' ? (
        <NetworkList memberId={account.id} listName="connections" header={tabs} />
      ) : (
        <RequestList direction={tabName} header={tabs} onFindPeople={openSearch} />
      )}
    </Screen>
  );
};
