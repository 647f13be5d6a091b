import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Colors, type TextVariant } from '../constants';
import { useStyles } from '../hooks/useTheme';
import type { MemberSummary } from '../services/api';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface MemberNameProps {
  member: Pick<MemberSummary, 'name' | 'isVerified' | 'isPro'>;
  variant?: TextVariant;
  isOnGradient?: boolean;
  numberOfLines?: number;
}

/** A member's name with the verified and Pro badges. */
export const MemberName: FC<MemberNameProps> = ({
  member,
  variant = 'bodyStrong',
  isOnGradient,
  numberOfLines = 1,
}) => {
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" isWrapping={isOnGradient} justify={isOnGradient ? 'center' : undefined} style={styles.shrinking}>
      <AppText
        variant={variant}
        color={isOnGradient ? 'onGradient' : 'text'}
        numberOfLines={numberOfLines}
        isCentered={isOnGradient}
        style={styles.shrinking}
      >
        {member.name}
      </AppText>
      {member.isVerified && (
        <View accessible role="img" aria-label="Verified">
          <Icon name="shield-checkmark" size={15} color={isOnGradient ? 'onGradientAccent' : 'primary'} />
        </View>
      )}
      {member.isPro && (
        <View style={styles.proBadge}>
          <AppText variant="micro" color="onAccentContainer" maxFontSizeMultiplier={1.3}>
            PRO
          </AppText>
        </View>
      )}
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    shrinking: { flexShrink: 1, maxWidth: '100%' },
    proBadge: {
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.accentContainer,
    },
  });
