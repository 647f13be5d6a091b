import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, type Tone } from '../constants';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron; `null` removes it. It is outside the row's own control, so it may be a button. */
  trailing?: ReactNode;
  onPress?(): void;
}

export const ListRow: FC<ListRowProps> = ({ title, subtitle, icon, tone, leading, trailing, onPress }) => {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable label={title} accessibilityHint={subtitle} onPress={() => onPress()} style={styles.content}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
};

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export const SwitchRow: FC<SwitchRowProps> = ({ value, onChange, ...props }) => (
  <ListRow {...props} trailing={<Switch accessibilityLabel={props.title} value={value} onValueChange={onChange} />} />
);

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
