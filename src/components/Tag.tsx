import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, TONES, type Tone } from '../constants';
import { useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Tag: FC<TagProps> = ({ label, tone = 'neutral', icon }) => {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useThemeColors()[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
