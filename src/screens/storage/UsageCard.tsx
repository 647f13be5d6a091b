import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { LimitNotice } from '../../components/plan/LimitNotice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { RADII, SPACING } from '../../constants';
import { useThemeColors } from '../../hooks/useTheme';
import { usePlanQuery } from '../../queries/plan';
import { formatBytes } from '../../utils/bytes';

const SEGMENTS = [
  { key: 'fileBytes', label: 'Files', color: 'primary' },
  { key: 'mediaBytes', label: 'Post media', color: 'accent' },
  { key: 'attachmentBytes', label: 'Attachments', color: 'success' },
] as const;

const UsageSkeleton: FC = () => (
  <Card>
    <Skeleton>
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="80%" height={17} />
    </Skeleton>
  </Card>
);

export const UsageCard: FC = () => {
  const colors = useThemeColors();
  const { data: status, isLoading } = usePlanQuery();
  if (!status) {
    return isLoading ? <UsageSkeleton /> : null;
  }
  const { plan, storage, storageSplit } = status;
  const segments = SEGMENTS.filter(({ key }) => storageSplit[key] > 0);
  return (
    <>
      <Card>
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText color="textSecondary">
            <AppText variant="cardTitle">{formatBytes(storage.used)}</AppText> of {formatBytes(storage.limit)} used
          </AppText>
          {plan === 'pro' ? <Tag label="Pro plan" tone="accent" /> : <Tag label="Free plan" />}
        </Row>
        <Row aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
          {segments.map(({ key, color }) => (
            <View
              key={key}
              style={[
                styles.segment,
                { width: `${(100 * storageSplit[key]) / storage.limit}%`, backgroundColor: colors[color] },
              ]}
            />
          ))}
        </Row>
        {segments.length > 0 && (
          <Row isWrapping style={styles.legend}>
            {segments.map(({ key, label, color }) => (
              <Row key={key} gap="xs">
                <View style={[styles.dot, { backgroundColor: colors[color] }]} />
                <AppText variant="caption" color="textSecondary">
                  {label} {formatBytes(storageSplit[key])}
                </AppText>
              </Row>
            ))}
          </Row>
        )}
      </Card>
      {storage.used >= storage.limit && <LimitNotice kind="storage" />}
    </>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, gap: 1, borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { height: '100%', minWidth: 4, flexShrink: 1 },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
