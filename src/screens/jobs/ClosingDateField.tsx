import { addDays, addYears, clamp, endOfDay, parseISO, startOfToday } from 'date-fns';
import type { FC } from 'react';
import { Button } from '../../components/Button';
import { openDatePicker } from '../../components/DatePickerSheet';
import { Column, Row } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { formatDate } from '../../utils/format';
import { formatIsoDate } from '../../utils/jobDates';

const LABEL = 'Closing date';
const DEFAULT_OPEN_DAYS = 14;

interface ClosingDateFieldProps {
  /** An ISO date without a time. */
  value: string | null;
  error?: string;
  onChange(value: string | null): void;
}

export const ClosingDateField: FC<ClosingDateFieldProps> = ({ value, error, onChange }) => {
  function chooseDate(): void {
    const minimumDate = startOfToday();
    const maximumDate = endOfDay(addYears(minimumDate, 1));
    const initialDate = value ? parseISO(value) : addDays(minimumDate, DEFAULT_OPEN_DAYS);
    openDatePicker({
      label: LABEL,
      value: clamp(initialDate, { start: minimumDate, end: maximumDate }),
      minimumDate,
      maximumDate,
      onChange: (date) => onChange(formatIsoDate(date)),
    });
  }

  return (
    <Column gap="xs">
      <SelectField
        label={LABEL}
        hint={value ? 'The last day to apply' : 'Optional'}
        icon="calendar-outline"
        placeholder="Open until filled"
        value={value ? formatDate(value, 'EEE d MMM yyyy') : undefined}
        error={error}
        onPress={chooseDate}
      />
      {value !== null && (
        <Row justify="flex-end">
          <Button label="Remove closing date" variant="text" isCompact onPress={() => onChange(null)} />
        </Row>
      )}
    </Column>
  );
};
