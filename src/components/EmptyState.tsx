import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../constants';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export const EmptyState: FC<EmptyStateProps> = ({ icon, title, message, tone, action }) => (
  <Column gap="lg" align="center" style={styles.container}>
    <IconTile icon={icon} tone={tone} size={80} />
    <Column gap="sm">
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </Column>
    {action && <Button {...action} />}
  </Column>
);

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxxl },
});
