import type { FC } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipBar, FilterChip } from '../../../components/ChipBar';
import { PracticeAreaFilter } from '../../../components/ChoiceField';
import { useJudgmentFilterOptionsQuery } from '../../../queries/judgmentSearch';
import { updateFilters, useJudgmentSearchStore, type JudgmentFilters } from '../../../stores/judgmentSearchStore';
import { openSheet } from '../../../stores/sheetStore';
import { convertValuesToOptions } from '../../../utils/options';
import { YearRangeSheet } from './YearRangeSheet';

function formatYearRange({ yearFrom, yearTo }: JudgmentFilters): string | undefined {
  if (yearFrom && yearTo) {
    return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
  }
  if (yearFrom) {
    return `From ${yearFrom}`;
  }
  return yearTo ? `Up to ${yearTo}` : undefined;
}

export const FilterBar: FC = () => {
  const filters = useJudgmentSearchStore((state) => state.filters);
  const { data: options } = useJudgmentFilterOptionsQuery();
  const yearRange = formatYearRange(filters);
  return (
    <ChipBar>
      <FilterChip
        label="Court"
        anyLabel="All courts"
        options={convertValuesToOptions(options?.courts ?? [])}
        value={filters.court}
        onChange={(court) => updateFilters({ court })}
      />
      <Chip
        label={yearRange ?? 'Years'}
        isSelected={yearRange !== undefined}
        trailingIcon="chevron-down"
        onPress={() => openSheet(<YearRangeSheet />)}
      />
      <PracticeAreaFilter value={filters.practiceArea} onChange={(practiceArea) => updateFilters({ practiceArea })} />
      <Chip
        role="checkbox"
        label="Landmark"
        isSelected={filters.landmarkOnly}
        onPress={() => updateFilters({ landmarkOnly: filters.landmarkOnly ? undefined : true })}
      />
      <Chip
        role="checkbox"
        label="Free to read"
        isSelected={filters.freeOnly}
        onPress={() => updateFilters({ freeOnly: filters.freeOnly ? undefined : true })}
      />
    </ChipBar>
  );
};
