import type { FC } from 'react';
import { Column } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII } from '../../constants';

const BUBBLES = [
  { align: 'flex-start', width: '68%', height: 64 },
  { align: 'flex-end', width: '52%', height: 44 },
  { align: 'flex-start', width: '44%', height: 44 },
  { align: 'flex-end', width: '72%', height: 64 },
] as const;

export const ThreadSkeleton: FC = () => (
  <Column isFlexible justify="flex-end">
    <Skeleton>
      {BUBBLES.map(({ align, width, height }) => (
        <Column key={width} align={align}>
          <SkeletonBlock width={width} height={height} radius={RADII.card} />
        </Column>
      ))}
    </Skeleton>
  </Column>
);
