import type { FC } from 'react';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { describeMember } from '../../components/MemberRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFirmMembersQuery } from '../../queries/firmMembers';
import { useFirmQuery } from '../../queries/firms';
import type { ScreenProps } from '../../types/navigation/root';
import { joinDetails } from '../../utils/format';
import { convertLabelsToOptions } from '../../utils/options';
import { MemberControls } from './MemberControls';
import { MemberListRow } from './MemberListRow';

const STATUS_OPTIONS = convertLabelsToOptions({ active: 'Members', requested: 'Requests', invited: 'Invited' });

const EMPTY_STATES = {
  active: { icon: 'people-outline', title: 'No members to show' },
  requested: { icon: 'checkmark-done', title: 'No requests', message: 'People who ask to join appear here.' },
  invited: {
    icon: 'mail-outline',
    title: 'No invitations waiting',
    message: 'Colleagues you invite are listed once they accept.',
  },
} as const;

export const FirmMembersScreen: FC<ScreenProps<'FirmMembers'>> = ({ navigation, route }) => {
  const { firmId, status = 'active' } = route.params;
  const isAdmin = useFirmQuery(firmId).data?.membership?.isAdmin ?? false;
  const membersQuery = useFirmMembersQuery(firmId, status);
  return (
    <Screen>
      <ScreenHeader title="Members" />
      <PaginatedList
        query={membersQuery}
        layout="rows"
        header={
          isAdmin && (
            <ChipBar>
              <ChipTabs
                options={STATUS_OPTIONS}
                value={status}
                onChange={(value) => navigation.setParams({ status: value })}
              />
            </ChipBar>
          )
        }
        renderItem={({ item }) => (
          <MemberListRow
            member={item.member}
            details={joinDetails(item.isAdmin && 'Admin', describeMember(item.member))}
            trailing={isAdmin && <MemberControls key={item.id} firmId={firmId} firmMember={item} />}
          />
        )}
        emptyState={<EmptyState {...EMPTY_STATES[status]} />}
      />
      {isAdmin && (
        <FloatingActionButton
          icon="person-add"
          label="Invite"
          onPress={() => navigation.navigate('InviteFirmMember', { firmId })}
        />
      )}
    </Screen>
  );
};
