import { LinearGradient } from 'expo-linear-gradient';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ChipBar } from '../../../components/ChipBar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING, type Colors } from '../../../constants';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStyles, useThemeColors } from '../../../hooks/useTheme';
import { useAccount } from '../../../queries/account';
import type { MemberSummary, StoryRing } from '../../../services/api';

interface RingButtonProps {
  member: Pick<MemberSummary, 'name' | 'photoUploadId'>;
  variant: 'add' | 'unseen' | 'seen';
  caption: string | undefined;
  label: string;
  onPress(): void;
}

const RingButton: FC<RingButtonProps> = ({ member, variant, caption, label, onPress }) => {
  const styles = useStyles(createStyles);
  const { accent, onGradientAccent, primary, border } = useThemeColors();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <LinearGradient
        colors={variant === 'unseen' ? [onGradientAccent, accent, primary] : [border, border]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.ring}
      >
        <View style={styles.ringGap}>
          <Avatar name={member.name} uploadId={member.photoUploadId} size={54} />
        </View>
      </LinearGradient>
      {variant === 'add' && (
        <View style={styles.addBadge}>
          <Icon name="add" size={16} color="onPrimary" />
        </View>
      )}
      <AppText
        variant="caption"
        color={variant === 'unseen' ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </AppText>
    </Touchable>
  );
};

export const StoryStrip: FC<{ rings: StoryRing[] }> = ({ rings }) => {
  const navigation = useAppNavigation();
  const account = useAccount();
  const hasOwnStory = rings.some(({ author }) => author.id === account.id);
  return (
    <ChipBar>
      <RingButton
        member={account}
        variant="add"
        caption={hasOwnStory ? 'Add' : 'Your story'}
        label="Add to your story"
        onPress={() => navigation.navigate('Composer', { kind: 'story' })}
      />
      {rings.map(({ author, stories }) => {
        const variant = stories.every((story) => story.isSeen) ? 'seen' : 'unseen';
        const isOwnRing = author.id === account.id;
        return (
          <RingButton
            key={author.id}
            member={author}
            variant={variant}
            caption={isOwnRing ? 'Your story' : author.name.split(' ')[0]}
            label={`${isOwnRing ? 'Your story' : `Story by ${author.name}`}, ${variant}`}
            onPress={() => navigation.navigate('Stories', { authorId: author.id })}
          />
        );
      })}
    </ChipBar>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: { width: 66, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
    ring: { padding: 3, borderRadius: RADII.pill },
    ringGap: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.background },
    addBadge: {
      position: 'absolute',
      top: 44,
      right: 0,
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.primary,
    },
  });
