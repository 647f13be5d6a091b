import type { UseQueryResult } from '@tanstack/react-query';
import type { FC, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../constants';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { describeError, getErrorCode } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { CardsSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch(): unknown };
  skeleton?: ReactElement;
}

/** True when the content was deleted or hidden. Cached data must then not be shown. */
export const isUnavailableError = (error: unknown): boolean => ['not_found', 'forbidden'].includes(getErrorCode(error));

export const UnavailableState: FC = () => {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title="No longer available"
      message="It may have been deleted, or you may not have access to it."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
};

/** The unavailable, offline, failed or loading state of a query that has nothing to show. */
export const QueryFallback: FC<QueryFallbackProps> = ({ query, skeleton = <CardsSkeleton /> }) => {
  if (isUnavailableError(query.error)) {
    return <UnavailableState />;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="No connection"
        message="This will load when you’re back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This didn’t load"
        message={describeError(query.error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
};

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined && !isUnavailableError(query.error)) {
    return children(query.data);
  }
  return (
    <View style={{ flex: 1, padding: SPACING.lg }}>
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}
