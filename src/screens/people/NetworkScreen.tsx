import { useState, type FC } from 'react';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { NetworkListName } from '../../queries/members';
import { useProfileQuery } from '../../queries/profiles';
import type { ScreenProps } from '../../types/navigation/root';
import { convertLabelsToOptions } from '../../utils/options';
import { NetworkList } from './NetworkList';

const LIST_OPTIONS = convertLabelsToOptions({
  connections: 'Connections',
  followers: 'Followers',
  following: 'Following',
});

export const NetworkScreen: FC<ScreenProps<'Network'>> = ({ route }) => {
  const { memberId, initialList } = route.params;
  const [listName, setListName] = useState<NetworkListName>(initialList);
  return (
    <Screen>
      <ScreenHeader title={useProfileQuery(memberId).data?.name} />
      <NetworkList
        memberId={memberId}
        listName={listName}
        header={
          <ChipBar>
            <ChipTabs options={LIST_OPTIONS} value={listName} onChange={setListName} />
          </ChipBar>
        }
      />
    </Screen>
  );
};
