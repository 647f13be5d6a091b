import type { FC, PropsWithChildren } from 'react';
import { AppText } from '../AppText';
import { Row } from '../Layout';

/** The last line of a job or application card. `children` is its status tag. */
export const StatusLine: FC<PropsWithChildren<{ text: string }>> = ({ text, children }) => (
  <Row gap="sm" justify="space-between" isWrapping>
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
    {children}
  </Row>
);
