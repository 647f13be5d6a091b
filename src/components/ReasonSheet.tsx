import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { closeSheet } from '../stores/sheetStore';
import { AppText } from './AppText';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { Row } from './Layout';
import { FormTextField } from './TextField';

const MAX_REASON_LENGTH = 500;

interface ReasonSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Common reasons. A tap copies one into the field. */
  suggestions?: readonly string[];
  isReasonOptional?: boolean;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. A rejection shows the error toast and keeps the reason. */
  onSubmit(reason: string): Promise<unknown>;
}

export const ReasonSheet: FC<ReasonSheetProps> = ({
  title,
  message,
  confirmLabel,
  suggestions = [],
  isReasonOptional,
  isDestructive,
  onSubmit,
}) => {
  const decisionMutation = useMutation({ mutationFn: (reason: string) => onSubmit(reason) });
  const reasonSchema = z
    .string()
    .trim()
    .min(isReasonOptional ? 0 : 1, 'Give a reason')
    .max(MAX_REASON_LENGTH);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ reason: reasonSchema })),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit(({ reason }) => decisionMutation.mutate(reason, { onSuccess: closeSheet }));

  return (
    <SheetLayout
      title={title}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={decisionMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint={isReasonOptional ? 'Optional' : undefined}
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
      {suggestions.length > 0 && (
        <Row gap="sm" isWrapping style={{ rowGap: 0 }}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </SheetLayout>
  );
};
