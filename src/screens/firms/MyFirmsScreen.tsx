import type { FC } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FirmRow } from '../../components/firms/FirmRow';
import { SuggestedFirms } from '../../components/firms/SuggestedFirms';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { PaginatedList } from '../../components/PaginatedList';
import { openLimitNotice } from '../../components/plan/LimitNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useOwnFirmsQuery } from '../../queries/firms';
import { usePlanQuery } from '../../queries/plan';
import type { Membership } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';

const MEMBERSHIP_TAGS = {
  admin: { label: 'Admin', tone: 'primary' },
  active: { label: 'Member', tone: 'success' },
  invited: { label: 'Invited', tone: 'accent' },
  requested: { label: 'Requested', tone: 'neutral' },
} as const;

const MembershipTag: FC<{ membership: Membership | null }> = ({ membership }) =>
  membership && <Tag {...MEMBERSHIP_TAGS[membership.isAdmin ? 'admin' : membership.status]} />;

export const MyFirmsScreen: FC<ScreenProps<'MyFirms'>> = ({ navigation }) => {
  const firmsQuery = useOwnFirmsQuery();
  const allowance = usePlanQuery().data?.firms;

  function openFirmForm(): void {
    if (allowance && allowance.used >= allowance.limit) {
      openLimitNotice('firms');
    } else {
      navigation.navigate('CreateFirm');
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Your firms" />
      <PaginatedList
        query={firmsQuery}
        layout="rows"
        renderItem={({ item }) => <FirmRow firm={item} trailing={<MembershipTag membership={item.membership} />} />}
        emptyState={
          <>
            <EmptyState
              icon="business-outline"
              title="No firms yet"
              message="Create a page for your firm, or find its page and ask to join."
              action={{
                label: 'Find your firm',
                icon: 'search',
                onPress: () => navigation.navigate('PeopleSearch', { tab: 'firms' }),
              }}
            />
            <SuggestedFirms />
          </>
        }
      />
      <FloatingActionButton icon="add" label="Create firm" onPress={openFirmForm} />
    </Screen>
  );
};
