import type { FC, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants';
import { useStyles, useThemeColors } from '../hooks/useTheme';
import { formatNumber } from '../utils/format';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';
import { Row } from './Layout';
import { FooterBar } from './Screen';

interface InputBarProps {
  /** Also the accessibility label. */
  placeholder: string;
  sendLabel: string;
  value: string;
  characterLimit: number;
  onChangeText(value: string): void;
  onSend(): void;
  isSending?: boolean;
  /** Left of the input, such as an attach button. */
  leading?: ReactNode;
  /** Above the input. With one, empty text can be sent. */
  attachment?: ReactNode;
}

/** The input at the bottom of a `KeyboardScreen`, for comments and messages. */
export const InputBar: FC<InputBarProps> = ({
  placeholder,
  sendLabel,
  value,
  characterLimit,
  onChangeText,
  onSend,
  isSending,
  leading,
  attachment,
}) => {
  const inputStyles = useStyles(createInputStyles);
  const colors = useThemeColors();
  const isTooLong = value.length > characterLimit;
  const isEmpty = value.trim() === '' && !attachment;
  return (
    <FooterBar>
      {attachment}
      {value.length >= characterLimit * 0.8 && (
        <AppText variant="caption" color={isTooLong ? 'error' : 'textSecondary'} style={styles.counter}>
          {formatNumber(value.length)} / {formatNumber(characterLimit)}
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        {leading}
        <Row isFlexible style={[inputStyles.frame, styles.frame, isTooLong && inputStyles.invalid]}>
          <TextInput
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            value={value}
            onChangeText={onChangeText}
            multiline
            numberOfLines={value === '' ? 1 : undefined}
            maxFontSizeMultiplier={1.6}
            style={[inputStyles.input, styles.input]}
          />
        </Row>
        <IconButton
          icon="send"
          variant="filled"
          label={sendLabel}
          onPress={onSend}
          isDisabled={isEmpty || isTooLong || isSending}
        />
      </Row>
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  input: { maxHeight: 132 },
  counter: { textAlign: 'right' },
});
