import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';

export const UNAVAILABLE_JOB_TITLE = 'Job no longer available';

/** Replaces `JobHeading` in an application whose job is hidden from the applicant. */
export const UnavailableJobHeading: FC = () => (
  <Row gap="md">
    <IconTile icon="eye-off-outline" tone="neutral" size={48} />
    <Column isFlexible>
      <AppText variant="cardTitle" color="textSecondary">
        {UNAVAILABLE_JOB_TITLE}
      </AppText>
    </Column>
  </Row>
);
