import { Image } from 'expo-image';
import type { FC } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import logoImage from '../../../assets/mark.png';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientPanel } from '../../components/GradientHeader';
import { IconTile, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RADII, SPACING, type Colors } from '../../constants';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/navigation/root';

const FEATURES: { icon: IconName; title: string; description: string }[] = [
  { icon: 'shield-checkmark', title: 'Verified colleagues', description: 'Advocates, counsel and students only' },
  { icon: 'library', title: 'Judgments, with the ratio marked', description: 'Search, cite and read them offline' },
  { icon: 'help-circle', title: 'Answers with authority', description: 'Ask the bar and build your reputation' },
  { icon: 'briefcase', title: 'Legal jobs', description: 'From internships to partnerships' },
];

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({ navigation }) => {
  const styles = useStyles(createStyles);
  return (
    <GradientPanel style={[styles.panel, { paddingBottom: useBottomInset() }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <Column gap="sm" align="center">
          <View style={styles.logoTile}>
            <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
          </View>
          <AppText variant="display" color="onGradient" role="heading" maxFontSizeMultiplier={1.2}>
            Pilcrow
          </AppText>
          <AppText color="onGradientSecondary" isCentered>
            Where the legal profession meets
          </AppText>
        </Column>
        <Column gap="lg">
          {FEATURES.map(({ icon, title, description }) => (
            <Row key={title} gap="lg">
              <IconTile icon={icon} tone="gradient" size={48} />
              <Column isFlexible>
                <AppText variant="cardTitle" color="onGradient">
                  {title}
                </AppText>
                <AppText variant="small" color="onGradientSecondary">
                  {description}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column gap="sm">
        <Button
          label="Join for free"
          variant="accent"
          onPress={() => navigation.navigate('SignUp')}
          style={styles.joinButton}
        />
        <Button label="Sign in" variant="textOnGradient" onPress={() => navigation.navigate('SignIn')} />
      </Column>
    </GradientPanel>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    panel: { flex: 1, paddingHorizontal: SPACING.xxl, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    content: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xl },
    logoTile: { padding: SPACING.lg, borderRadius: RADII.sheet, backgroundColor: colors.gradientTile },
    logo: { width: 52, height: 52 },
    joinButton: { minHeight: 56 },
  });
