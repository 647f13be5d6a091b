import type { FC } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII } from '../../constants';

export const PostsSkeleton: FC<{ count: number }> = ({ count }) => (
  <Skeleton>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        <Row gap="md">
          <SkeletonBlock width={44} height={44} radius={RADII.pill} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="35%" height={10} />
          </Column>
        </Row>
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Card>
    ))}
  </Skeleton>
);
