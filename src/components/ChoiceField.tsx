import type { FC, ReactElement } from 'react';
import { PracticeArea } from '../services/api';
import type { Option } from '../types/options';
import { convertValuesToOptions } from '../utils/options';
import { Chip } from './Chip';
import { FilterChip } from './ChipBar';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

interface ValueProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** Chooses one of a few options. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={fieldProps.label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const PRACTICE_AREAS = Object.values(PracticeArea);

export const PracticeAreaField: FC<FieldProps & ValueProps<PracticeArea[]>> = ({ value, onChange, ...fieldProps }) => (
  <Field {...fieldProps}>
    <Row gap="sm" isWrapping style={{ rowGap: 0 }}>
      {PRACTICE_AREAS.map((area) => (
        <Chip
          key={area}
          role="checkbox"
          label={area}
          isSelected={value.includes(area)}
          onPress={() =>
            onChange(value.includes(area) ? value.filter((selectedArea) => selectedArea !== area) : [...value, area])
          }
        />
      ))}
    </Row>
  </Field>
);

export const PracticeAreaFilter: FC<ValueProps<PracticeArea | undefined>> = (props) => (
  <FilterChip
    label="Practice area"
    anyLabel="All practice areas"
    options={convertValuesToOptions(PRACTICE_AREAS)}
    {...props}
  />
);
