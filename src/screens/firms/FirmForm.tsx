import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { PracticeAreaField } from '../../components/ChoiceField';
import { FormSubmitButton } from '../../components/FormSubmitButton';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { PracticeArea } from '../../services/api';
import { LogoField } from './LogoField';

const MAX_LENGTHS = { name: 80, location: 80, about: 2000 };

const formSchema = z.object({
  logoUploadId: z.string().nullable(),
  name: z.string().trim().min(2, 'Enter the firm’s name').max(MAX_LENGTHS.name),
  location: z.string().trim().max(MAX_LENGTHS.location),
  practiceAreas: z.array(z.enum(PracticeArea)).min(1, 'Choose at least one practice area'),
  about: z.string().trim().max(MAX_LENGTHS.about),
});

type FirmFormValues = z.output<typeof formSchema>;

const EMPTY_VALUES: FirmFormValues = { logoUploadId: null, name: '', location: '', practiceAreas: [], about: '' };

export function useFirmForm(defaultValues = EMPTY_VALUES): UseFormReturn<FirmFormValues> {
  return useForm({ resolver: zodResolver(formSchema), defaultValues });
}

interface FirmFormProps {
  form: UseFormReturn<FirmFormValues>;
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(values: FirmFormValues): void;
}

export const FirmForm: FC<FirmFormProps> = ({
  form: { control, handleSubmit },
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
}) => {
  const logo = useController({ control, name: 'logoUploadId' });
  const practiceAreas = useController({ control, name: 'practiceAreas' });
  const submitForm = handleSubmit((values) => onSubmit(values));
  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={<FormSubmitButton control={control} label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <LogoField value={logo.field.value} onChange={logo.field.onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Firm name"
        autoCapitalize="words"
        characterLimit={MAX_LENGTHS.name}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        hint="Optional"
        placeholder="City or region"
        autoCapitalize="words"
        characterLimit={MAX_LENGTHS.location}
      />
      <PracticeAreaField
        label="Practice areas"
        value={practiceAreas.field.value}
        onChange={practiceAreas.field.onChange}
        error={practiceAreas.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="about"
        label="About"
        hint="Optional"
        placeholder="The firm’s history, courts and kinds of work"
        multiline
        characterLimit={MAX_LENGTHS.about}
      />
    </FormScreen>
  );
};
