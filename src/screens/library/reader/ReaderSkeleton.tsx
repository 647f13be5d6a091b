import type { FC } from 'react';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { SPACING } from '../../../constants';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%'] as const;

const LinesSkeleton: FC = () => (
  <Column gap="md" style={{ paddingVertical: SPACING.sm }}>
    {LINE_WIDTHS.map((width) => (
      <SkeletonBlock key={width} width={width} />
    ))}
  </Column>
);

export const ReaderSkeleton: FC<{ hasTitle?: boolean }> = ({ hasTitle }) => (
  <Skeleton>
    {hasTitle && (
      <>
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock width="90%" height={26} />
        <SkeletonBlock width="30%" height={12} />
      </>
    )}
    <Card>
      <SkeletonBlock width="40%" height={18} />
      <LinesSkeleton />
    </Card>
    <LinesSkeleton />
    <LinesSkeleton />
  </Skeleton>
);
