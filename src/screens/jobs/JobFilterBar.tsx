import type { FC } from 'react';
import { Chip } from '../../components/Chip';
import { ChipBar, FilterChip } from '../../components/ChipBar';
import { PracticeAreaFilter } from '../../components/ChoiceField';
import { openSuggestionSheet } from '../../components/OptionSheet';
import { JOB_LEVEL_LABELS, SUGGESTED_LOCATIONS } from '../../constants/jobs';
import type { JobFilters } from '../../queries/jobs';
import { convertLabelsToOptions } from '../../utils/options';

interface JobFilterBarProps {
  filters: JobFilters;
  onChange(filters: JobFilters): void;
}

export const JobFilterBar: FC<JobFilterBarProps> = ({ filters, onChange }) => (
  <ChipBar>
    <FilterChip
      label="Level"
      anyLabel="All levels"
      options={convertLabelsToOptions(JOB_LEVEL_LABELS)}
      value={filters.level}
      onChange={(level) => onChange({ ...filters, level })}
    />
    <Chip
      label={filters.location || 'Location'}
      isSelected={Boolean(filters.location)}
      trailingIcon="chevron-down"
      onPress={() =>
        openSuggestionSheet({
          title: 'Location',
          anyLabel: 'Anywhere',
          suggestions: SUGGESTED_LOCATIONS,
          value: filters.location ?? '',
          onChange: (location) => onChange({ ...filters, location }),
        })
      }
    />
    <PracticeAreaFilter
      value={filters.practiceArea}
      onChange={(practiceArea) => onChange({ ...filters, practiceArea })}
    />
    <Chip
      role="checkbox"
      label="Remote"
      isSelected={Boolean(filters.isRemote)}
      onPress={() => onChange({ ...filters, isRemote: filters.isRemote ? undefined : 'true' })}
    />
  </ChipBar>
);
