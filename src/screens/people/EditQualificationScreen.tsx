import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { EditQueryState } from '../../components/EditQueryState';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../queries/account';
import { useDeleteQualificationMutation, useProfileQuery, useSaveQualificationMutation } from '../../queries/profiles';
import type { Qualification } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { CareerEntryForm } from './CareerEntryForm';
import {
  MAX_CAREER_TEXT_LENGTH,
  qualificationFormSchema,
  YEAR_INPUT_PROPS,
  type QualificationFormValues,
} from './careerForms';

const QualificationFields: FC = () => {
  const { control } = useFormContext<QualificationFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Qualification"
        placeholder="LL.B."
        autoCorrect={false}
        characterLimit={MAX_CAREER_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="institution"
        label="Institution"
        placeholder="University or law school"
        autoCapitalize="words"
        characterLimit={MAX_CAREER_TEXT_LENGTH}
      />
      <FormTextField control={control} name="year" label="Year" hint="Awarded or expected" {...YEAR_INPUT_PROPS} />
    </>
  );
};

const QualificationForm: FC<{ entry?: Qualification }> = ({ entry }) => {
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(qualificationFormSchema),
    defaultValues: {
      title: entry?.title ?? '',
      institution: entry?.institution ?? '',
      year: String(entry?.year ?? ''),
    },
  });
  return (
    <CareerEntryForm
      entryName="qualification"
      isNew={!entry}
      form={form}
      saveMutation={useSaveQualificationMutation(entryId)}
      deleteMutation={useDeleteQualificationMutation(entryId)}
    >
      <QualificationFields />
    </CareerEntryForm>
  );
};

export const EditQualificationScreen: FC<ScreenProps<'EditQualification'>> = ({ route }) => (
  <EditQueryState title="Qualification" query={useProfileQuery(useAccount().id)}>
    {({ details }) => (
      <QualificationForm entry={details?.qualifications.find(({ id }) => id === route.params.entryId)} />
    )}
  </EditQueryState>
);
