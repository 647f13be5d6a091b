import type { FC, ReactNode } from 'react';
import { usePushScreen } from '../../hooks/useAppNavigation';
import type { FirmListItem } from '../../services/api';
import { formatCount, joinDetails } from '../../utils/format';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { FollowFirmButton } from './FollowFirmButton';

const NO_BREAK_SPACE = '\u00a0';

interface FirmRowProps {
  firm: FirmListItem;
  /** Defaults to the Follow button. */
  trailing?: ReactNode;
}

export const FirmRow: FC<FirmRowProps> = ({ firm, trailing = <FollowFirmButton firm={firm} isCompact /> }) => {
  const pushScreen = usePushScreen();
  const followers = formatCount(firm.followerCount, 'follower').replace(' ', NO_BREAK_SPACE);
  return (
    <ListRow
      title={firm.name}
      subtitle={joinDetails(firm.practiceAreas[0], followers)}
      leading={<Avatar name={firm.name} uploadId={firm.logoUploadId} shape="square" />}
      trailing={trailing}
      onPress={() => pushScreen('Firm', { firmId: firm.id })}
    />
  );
};
