import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES, type Tone } from '../constants';
import { useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

export const Notice: FC<NoticeProps> = ({ message, icon = 'information-circle-outline', tone = 'primary' }) => {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm" align="flex-start" style={[styles.notice, { backgroundColor: useThemeColors()[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="small" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
  message: { flex: 1 },
});
