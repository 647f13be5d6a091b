import type { FC } from 'react';
import { SPACING } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { createInputStyles } from './inputStyles';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export const SelectField: FC<SelectFieldProps> = ({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}) => {
  const styles = useStyles(createInputStyles);
  return (
    <Field {...fieldProps}>
      <Touchable
        label={value ? `${fieldProps.label}, ${value}` : fieldProps.label}
        onPress={() => onPress()}
        style={[styles.frame, Boolean(fieldProps.error) && styles.invalid, { gap: SPACING.sm, paddingHorizontal: 14 }]}
      >
        <Column isFlexible>
          <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={2}>
            {value || placeholder}
          </AppText>
        </Column>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
};
