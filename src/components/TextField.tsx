import { useState, type FC, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles, useThemeColors } from '../hooks/useTheme';
import { formatNumber } from '../utils/format';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';
import { Row } from './Layout';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a counter near this length and an error past it. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const TextField: FC<TextFieldProps> = ({
  label,
  hint,
  error,
  characterLimit = Infinity,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const styles = useStyles(createInputStyles);
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = props.value?.length ?? 0;
  const visibleHint =
    length >= characterLimit * 0.8 ? `${formatNumber(length)} / ${formatNumber(characterLimit)}` : hint;
  const visibleError = length > characterLimit ? `Use ${formatNumber(characterLimit)} characters or fewer` : error;
  return (
    <Field label={label} hint={visibleHint} error={visibleError}>
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(visibleError) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Field>
  );
};

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
