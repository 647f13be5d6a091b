import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LABEL = 'I work in or study law, and I accept the terms';

interface TermsCheckboxProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  error?: string;
}

export const TermsCheckbox: FC<TermsCheckboxProps> = ({ isChecked, onChange, error }) => {
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Touchable
        role="checkbox"
        label={LABEL}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'textSecondary'}
        />
        <AppText style={styles.label}>{LABEL}</AppText>
      </Touchable>
      <FieldError message={error} />
      <Row gap="sm" isWrapping>
        <Button
          label="Terms of use"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('LegalDocument', { documentName: 'terms' })}
        />
        <Button
          label="Privacy notice"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('LegalDocument', { documentName: 'privacy' })}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  checkbox: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
