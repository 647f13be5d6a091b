import type { FC } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { ROLE_LABELS, SUGGESTED_JURISDICTIONS } from '../constants/members';
import { PracticeArea, Role } from '../services/api';
import { convertLabelsToOptions } from '../utils/options';
import { ChoiceField, PracticeAreaField } from './ChoiceField';
import { openSuggestionSheet } from './OptionSheet';
import { SelectField } from './SelectField';
import { FormTextField } from './TextField';

const MAX_LENGTH = 80;

export const practiceFormSchema = z.object({
  name: z.string().trim().min(2, 'Enter your full name').max(MAX_LENGTH),
  role: z.enum(Role, 'Choose your role'),
  jurisdiction: z.string().min(2, 'Choose where you practise').max(MAX_LENGTH, `Use ${MAX_LENGTH} characters or fewer`),
  practiceAreas: z.array(z.enum(PracticeArea)).min(1, 'Choose at least one practice area'),
});

export type PracticeFormValues = z.output<typeof practiceFormSchema>;

/** The fields that onboarding and the profile form share. Render inside a `FormProvider`. */
export const PracticeFields: FC = () => {
  const { control } = useFormContext<PracticeFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={MAX_LENGTH}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <ChoiceField
            label="Role"
            options={convertLabelsToOptions(ROLE_LABELS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="jurisdiction"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label="Jurisdiction"
            placeholder="Where you practise or study"
            value={value}
            error={fieldState.error?.message}
            onPress={() =>
              openSuggestionSheet({ title: 'Jurisdiction', suggestions: SUGGESTED_JURISDICTIONS, value, onChange })
            }
          />
        )}
      />
      <Controller
        control={control}
        name="practiceAreas"
        render={({ field, fieldState }) => (
          <PracticeAreaField
            label="Practice areas"
            hint="Choose at least one"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
};
