import type { FC, ReactNode } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PaginatedList } from '../../components/PaginatedList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenReportsQuery } from '../../queries/reports';
import { ReportCard } from './ReportCard';

export const ReportQueue: FC<{ header?: ReactNode }> = ({ header }) => {
  const navigation = useAppNavigation();
  return (
    <PaginatedList
      query={useOpenReportsQuery()}
      header={
        <>
          {header}
          <RowGroup>
            <ListRow
              icon="pause-circle"
              tone="neutral"
              title="Suspended members"
              onPress={() => navigation.navigate('SuspendedMembers')}
            />
          </RowGroup>
        </>
      }
      renderItem={({ item }) => <ReportCard report={item} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="No open reports"
          message="What members report appears here."
        />
      }
    />
  );
};
