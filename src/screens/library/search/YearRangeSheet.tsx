import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SheetLayout } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { FormTextField } from '../../../components/TextField';
import { SPACING } from '../../../constants';
import { useJudgmentFilterOptionsQuery } from '../../../queries/judgmentSearch';
import { updateFilters, useJudgmentSearchStore } from '../../../stores/judgmentSearchStore';
import { closeSheet } from '../../../stores/sheetStore';

const PRESET_YEAR_COUNTS = [1, 5, 10];

const yearSchema = z.string().regex(/^([12]\d{3})?$/, 'Enter a year, like 2015');

const yearRangeSchema = z
  .object({ yearFrom: yearSchema, yearTo: yearSchema })
  .refine(({ yearFrom, yearTo }) => yearTo === '' || Number(yearFrom) <= Number(yearTo), {
    path: ['yearTo'],
    message: 'Can’t be before the first year',
  });

const parseYear = (text: string): number | undefined => (text === '' ? undefined : Number(text));

function applyYears(yearFrom?: number, yearTo?: number): void {
  updateFilters({ yearFrom, yearTo });
  closeSheet();
}

export const YearRangeSheet: FC = () => {
  const filters = useJudgmentSearchStore((state) => state.filters);
  const { data: options } = useJudgmentFilterOptionsQuery();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(yearRangeSchema),
    defaultValues: { yearFrom: String(filters.yearFrom ?? ''), yearTo: String(filters.yearTo ?? '') },
  });
  const submitForm = handleSubmit(({ yearFrom, yearTo }) => applyYears(parseYear(yearFrom), parseYear(yearTo)));
  const fieldProps = { control, keyboardType: 'number-pad', maxLength: 4 } as const;
  return (
    <SheetLayout
      title="Year of judgment"
      footer={
        <>
          <Button label="Apply" onPress={submitForm} />
          <Button label="All years" variant="text" onPress={applyYears} />
        </>
      }
    >
      <Row isWrapping style={{ columnGap: SPACING.sm }}>
        {PRESET_YEAR_COUNTS.map((yearCount) => new Date().getFullYear() - yearCount).map((year) => (
          <Chip key={year} label={`From ${year}`} onPress={() => applyYears(year)} />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            {...fieldProps}
            name="yearFrom"
            label="First year"
            placeholder={options?.firstYear?.toString()}
          />
        </Column>
        <Column isFlexible>
          <FormTextField {...fieldProps} name="yearTo" label="Last year" placeholder={options?.lastYear?.toString()} />
        </Column>
      </Row>
    </SheetLayout>
  );
};
