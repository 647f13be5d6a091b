import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';
import { EditQueryState } from '../../components/EditQueryState';
import { Column, Row } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { openOptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../queries/account';
import { useDeleteExperienceMutation, useProfileQuery, useSaveExperienceMutation } from '../../queries/profiles';
import type { Experience } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { CareerEntryForm } from './CareerEntryForm';
import {
  experienceFormSchema,
  getExperienceFormValues,
  MAX_CAREER_TEXT_LENGTH,
  MONTH_OPTIONS,
  YEAR_INPUT_PROPS,
  type ExperienceFormValues,
} from './careerForms';

const MonthFields: FC<{ boundary: 'start' | 'end'; label: string }> = ({ boundary, label }) => {
  const { control } = useFormContext<ExperienceFormValues>();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: `${boundary}Month` });
  return (
    <Row gap="md" align="flex-start">
      <Column style={{ flex: 3 }}>
        <SelectField
          label={`${label} month`}
          placeholder="Month"
          value={MONTH_OPTIONS.find((option) => option.value === value)?.label}
          error={fieldState.error?.message}
          onPress={() => openOptionSheet({ title: `${label} month`, options: MONTH_OPTIONS, value, onChange })}
        />
      </Column>
      <Column style={{ flex: 2 }}>
        <FormTextField control={control} name={`${boundary}Year`} label={`${label} year`} {...YEAR_INPUT_PROPS} />
      </Column>
    </Row>
  );
};

const ExperienceFields: FC = () => {
  const { control } = useFormContext<ExperienceFormValues>();
  const { value: isCurrent, onChange: setIsCurrent } = useController({ control, name: 'isCurrent' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="position"
        label="Position"
        placeholder="Associate"
        characterLimit={MAX_CAREER_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="organization"
        label="Organisation"
        placeholder="Firm, chambers or company"
        autoCapitalize="words"
        characterLimit={MAX_CAREER_TEXT_LENGTH}
      />
      <MonthFields boundary="start" label="Start" />
      <SwitchRow title="I work here now" value={isCurrent} onChange={setIsCurrent} />
      {!isCurrent && <MonthFields boundary="end" label="End" />}
    </>
  );
};

const ExperienceForm: FC<{ entry?: Experience }> = ({ entry }) => {
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const form = useForm({ resolver: zodResolver(experienceFormSchema), defaultValues: getExperienceFormValues(entry) });
  return (
    <CareerEntryForm
      entryName="experience"
      isNew={!entry}
      form={form}
      saveMutation={useSaveExperienceMutation(entryId)}
      deleteMutation={useDeleteExperienceMutation(entryId)}
    >
      <ExperienceFields />
    </CareerEntryForm>
  );
};

export const EditExperienceScreen: FC<ScreenProps<'EditExperience'>> = ({ route }) => (
  <EditQueryState title="Experience" query={useProfileQuery(useAccount().id)}>
    {({ details }) => <ExperienceForm entry={details?.experiences.find(({ id }) => id === route.params.entryId)} />}
  </EditQueryState>
);
