import { zodResolver } from '@hookform/resolvers/zod';
import type { FC, PropsWithChildren } from 'react';
import { Controller, useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField, PracticeAreaField } from '../../components/ChoiceField';
import { FormSubmitButton } from '../../components/FormSubmitButton';
import { Column } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { JOB_LEVEL_LABELS } from '../../constants/jobs';
import { JobLevel, PracticeArea, type Job, type UpdateJobBody } from '../../services/api';
import { createFieldErrorHandler } from '../../utils/forms';
import { convertLabelsToOptions } from '../../utils/options';
import { ClosingDateField } from './ClosingDateField';

const MAX_LENGTHS = { title: 120, location: 80, description: 5000, pay: 60 };

const formSchema = z.object({
  title: z.string().trim().min(3, 'Enter a job title').max(MAX_LENGTHS.title),
  level: z.enum(JobLevel, 'Choose a level'),
  location: z.string().trim().min(2, 'Enter a city or region').max(MAX_LENGTHS.location),
  isRemote: z.boolean(),
  practiceAreas: z.array(z.enum(PracticeArea)).min(1, 'Choose at least one practice area'),
  description: z.string().trim().min(20, 'Describe the role in at least 20 characters').max(MAX_LENGTHS.description),
  pay: z.string().trim().max(MAX_LENGTHS.pay),
  closesOn: z.string().nullable(),
});

type JobFormValues = z.output<typeof formSchema>;

const EMPTY_VALUES: DefaultValues<JobFormValues> = {
  title: '',
  level: undefined,
  location: '',
  isRemote: false,
  practiceAreas: [],
  description: '',
  pay: '',
  closesOn: null,
};

export function useJobForm(job?: Job): UseFormReturn<JobFormValues> {
  return useForm<JobFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: job ? { ...job, pay: job.pay ?? '' } : EMPTY_VALUES,
  });
}

interface JobFormProps {
  form: UseFormReturn<JobFormValues>;
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(body: UpdateJobBody, options: { onError(error: Error): void }): void;
}

/** `children` go above the job's fields. */
export const JobForm: FC<PropsWithChildren<JobFormProps>> = ({
  form,
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}) => {
  const { control, handleSubmit, setError } = form;
  const onError = createFieldErrorHandler(setError, 'closesOn', 'invalid_closing_date');
  const submitForm = handleSubmit((values) => onSubmit({ ...values, pay: values.pay || null }, { onError }));

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={<FormSubmitButton control={control} label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {children}
      <FormTextField
        control={control}
        name="title"
        label="Job title"
        placeholder="e.g. Associate, disputes"
        characterLimit={MAX_LENGTHS.title}
      />
      <Controller
        control={control}
        name="level"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <ChoiceField
            label="Level"
            options={convertLabelsToOptions(JOB_LEVEL_LABELS)}
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="location"
          label="Location"
          placeholder="City or region"
          autoCapitalize="words"
          characterLimit={MAX_LENGTHS.location}
        />
        <Controller
          control={control}
          name="isRemote"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title="Remote"
              subtitle="The work can be done from elsewhere"
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Column>
      <Controller
        control={control}
        name="practiceAreas"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PracticeAreaField label="Practice areas" value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The work, the team and the experience you need"
        multiline
        characterLimit={MAX_LENGTHS.description}
      />
      <FormTextField
        control={control}
        name="pay"
        label="Pay"
        hint="Optional"
        placeholder="e.g. ₹12–15 lakh a year"
        characterLimit={MAX_LENGTHS.pay}
      />
      <Controller
        control={control}
        name="closesOn"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <ClosingDateField value={value} onChange={onChange} error={error?.message} />
        )}
      />
    </FormScreen>
  );
};
