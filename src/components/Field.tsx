import type { FC, PropsWithChildren } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const FieldError: FC<{ message?: string }> = ({ message }) =>
  Boolean(message) && (
    <AppText variant="small" color="error" role="alert">
      {message}
    </AppText>
  );

/** The label, hint and error around any form control. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({ label, hint, error, children }) => (
  <Column gap="sm">
    <Row justify="space-between" isWrapping>
      <AppText variant="label">{label}</AppText>
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Row>
    {children}
    <FieldError message={error} />
  </Column>
);
