import type { FC } from 'react';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { QueryFallback } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAccountQuery } from '../../queries/account';
import { endSession } from '../../stores/sessionStore';

/** Shown between signing in and the arrival of the account. */
export const AccountLoadingScreen: FC = () => {
  const accountQuery = useAccountQuery();
  return (
    <Screen>
      <GradientHeader title="Pilcrow" />
      <ScrollContent>
        <QueryFallback query={accountQuery} />
        {!accountQuery.isFetching && <Button label="Use a different account" variant="text" onPress={endSession} />}
      </ScrollContent>
    </Screen>
  );
};
