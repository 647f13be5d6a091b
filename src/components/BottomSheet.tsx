import type { FC, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { closeSheet, releaseSheetContent, useSheetStore } from '../stores/sheetStore';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ToastHost } from './Toast';

/** `onModalHide` fires just before iOS has removed the modal, when it still refuses to present another. */
const DISMISSAL_DELAY_MS = 80;

/** Presents the content passed to `openSheet`. Rendered once, above the navigator. */
export const BottomSheet: FC = () => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { content, contentKey, isOpen } = useSheetStore();
  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={closeSheet}
      onBackButtonPress={closeSheet}
      onModalHide={() => setTimeout(releaseSheetContent, DISMISSAL_DELAY_MS)}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionInTiming={220}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.45}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + SPACING.section }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.sheet}>
        <View key={contentKey} style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          {content}
        </View>
      </KeyboardAvoidingView>
      <ToastHost isInSheet />
    </Modal>
  );
};

interface SheetLayoutProps {
  title: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself; give that list a height. */
  isScrollable?: boolean;
}

/** The root element of every sheet's content. */
export const SheetLayout: FC<PropsWithChildren<SheetLayoutProps>> = ({
  title,
  header,
  footer,
  isScrollable = true,
  children,
}) => {
  const styles = useStyles(createStyles);
  return (
    <>
      <Row style={styles.titleRow}>
        <Column isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        </Column>
        <IconButton icon="close" label="Close" color="textSecondary" onPress={closeSheet} />
      </Row>
      {header && <View style={[styles.section, styles.header]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
    </>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    modal: { margin: 0, justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    content: { flexShrink: 1 },
    titleRow: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
    section: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
    header: { paddingBottom: SPACING.sm },
    footer: { gap: SPACING.sm, paddingTop: SPACING.lg },
  });
