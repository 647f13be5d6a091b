import type { FC } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { openModerationSheet } from '../../components/StaffActions';
import { useSuspensionsQuery } from '../../queries/reports';
import { formatShortDate, joinDetails } from '../../utils/format';

export const SuspendedMembersScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Suspended members" />
    <PaginatedList
      query={useSuspensionsQuery()}
      layout="rows"
      renderItem={({ item: { member, reason, suspendedAt } }) => (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={joinDetails(suspendedAt && formatShortDate(suspendedAt), reason)}
          trailing={
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${member.name}`}
              variant="outline"
              isCompact
              onPress={() => openModerationSheet(member, 'restore')}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="people"
          title="Nobody is suspended"
          message="Suspend an account from its profile or from a report."
        />
      }
    />
  </Screen>
);
