import type { FC } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePushPermissionQuery, useRegisterPushMutation } from '../../queries/notificationPreferences';

/** Offers the system's permission prompt until the member has answered it. */
export const PushPrompt: FC = () => {
  const { data: permission } = usePushPermissionQuery();
  const registerMutation = useRegisterPushMutation();
  return (
    permission === 'undetermined' && (
      <RowGroup>
        <ListRow
          title="Phone alerts are off"
          subtitle="Get alerts while Pilcrow is running"
          trailing={
            <Button
              label="Turn on"
              isCompact
              isLoading={registerMutation.isPending}
              onPress={registerMutation.mutate}
            />
          }
        />
      </RowGroup>
    )
  );
};
