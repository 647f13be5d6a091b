import type { FC, ReactNode } from 'react';
import { Controller, useController, useFormContext } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PracticeAreaField } from '../../components/ChoiceField';
import { Column } from '../../components/Layout';
import { openQuotePicker, QuoteAttachment } from '../../components/QuotePicker';
import { FormTextField } from '../../components/TextField';
import type { AnswerValues, QuestionValues } from '../../stores/questionDraftStore';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './formSchemas';

const QuoteField: FC = () => {
  const { field } = useController<AnswerValues, 'quotedParagraphId'>({ name: 'quotedParagraphId' });
  return field.value ? (
    <QuoteAttachment paragraphId={field.value} onRemove={() => field.onChange(null)} />
  ) : (
    <Button
      label="Quote a paragraph"
      icon="library-outline"
      variant="tonal"
      onPress={() => openQuotePicker({ onPick: (quote) => field.onChange(quote.paragraphId) })}
    />
  );
};

export const QuestionFields: FC<{ suggestions?: ReactNode }> = ({ suggestions }) => {
  const { control } = useFormContext<QuestionValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="10 to 150 characters"
        placeholder="Put the question in one sentence"
        characterLimit={MAX_TITLE_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        style={{ minHeight: 68 }}
      />
      {suggestions}
      <FormTextField
        control={control}
        name="body"
        label="Details"
        hint="Don’t identify a client"
        placeholder="The facts, the forum and what you have already found"
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <QuoteField />
      <Controller
        control={control}
        name="tags"
        render={({ field, fieldState }) => (
          <PracticeAreaField
            label="Practice areas"
            hint="Choose one to five"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
};

export const AnswerFields: FC<{ questionTitle: string | undefined }> = ({ questionTitle }) => {
  const { control } = useFormContext<AnswerValues>();
  return (
    <>
      <Column gap="xs">
        <AppText variant="overline" color="textSecondary">
          Question
        </AppText>
        <AppText variant="cardTitle">{questionTitle}</AppText>
      </Column>
      <FormTextField
        control={control}
        name="body"
        label="Your answer"
        placeholder="Citations you type become links to the library"
        characterLimit={MAX_BODY_LENGTH}
        multiline
        autoFocus
        style={{ minHeight: 180 }}
      />
      <QuoteField />
    </>
  );
};
