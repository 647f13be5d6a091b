import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { formatCount } from '../utils/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

interface FormSubmitButtonProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  isLoading: boolean;
  onPress(): void;
}

/** For a form taller than the screen. It counts the invalid fields, which may be out of view. */
export function FormSubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: FormSubmitButtonProps<Values>): ReactElement {
  const errorCount = Object.keys(useFormState({ control }).errors).length;
  return (
    <Column gap="sm">
      {errorCount > 0 && (
        <AppText variant="small" color="error" isCentered>
          {formatCount(errorCount, 'field')} to correct
        </AppText>
      )}
      <Button {...buttonProps} />
    </Column>
  );
}
