import { useState, type FC, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useAccountQuery } from '../../../queries/account';
import type { MediaStatus } from '../../../services/video';
import { useIsOffline } from '../../../stores/networkStore';
import { ViewerCenter, ViewerSpinner } from './ViewerLayout';

const MediaFailure: FC<{ onRetry(): void }> = ({ onRetry }) => {
  const isOffline = useIsOffline();
  const { refetch: refetchAccount } = useAccountQuery();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={isOffline ? 'Try again when you’re back online.' : 'The connection dropped, or it has been removed.'}
      // Media requests bypass the HTTP client, so an API request goes first to refresh an expired access token.
      action={{ label: 'Retry', icon: 'refresh', onPress: () => refetchAccount().then(onRetry) }}
    />
  );
};

/** Shows a spinner over loading media. Replaces failed media with a Retry button, which mounts it again. */
export const MediaLoader: FC<{ children(setStatus: (status: MediaStatus) => void): ReactNode }> = ({ children }) => {
  const [status, setStatus] = useState<MediaStatus>('loading');
  return (
    <>
      {status !== 'failed' && children(setStatus)}
      <ViewerCenter>
        {status === 'loading' && <ViewerSpinner />}
        {status === 'failed' && <MediaFailure onRetry={() => setStatus('loading')} />}
      </ViewerCenter>
    </>
  );
};
