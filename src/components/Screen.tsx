import { useState, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING, type Colors } from '../constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';

export const Screen: FC<PropsWithChildren> = ({ children }) => (
  <View style={useStyles(createStyles).screen}>{children}</View>
);

/** A screen that shrinks above the keyboard: a list, then a `FooterBar` with an input. */
export const KeyboardScreen: FC<PropsWithChildren> = ({ children }) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={SPACING.md - useBottomInset()}
    style={useStyles(createStyles).screen}
  >
    {children}
  </KeyboardAvoidingView>
);

/** The padded, scrolling body of a screen that is neither a list nor a form. */
export const ScrollContent: FC<ScrollViewProps> = (props) => {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
};

export const FooterBar: FC<ViewProps> = ({ style, ...props }) => (
  <View style={[useStyles(createStyles).footer, { paddingBottom: useBottomInset() }, style]} {...props} />
);

interface FormScreenProps {
  header: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and the footer. */
export const FormScreen: FC<PropsWithChildren<FormScreenProps>> = ({ header, footer, children }) => {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.formContent]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - SPACING.md }}>
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</FooterBar>
      </KeyboardStickyView>
    </Screen>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { gap: SPACING.lg, padding: SPACING.lg },
    formContent: { gap: SPACING.xl, padding: SPACING.xl },
    footer: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
