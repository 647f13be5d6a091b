import { isValid, parseISO } from 'date-fns';
import type { FC } from 'react';
import { DARK_COLORS, FONTS, RADII, SPACING } from '../../src/constants';
import type { CalendarProps, DatePickerServices } from '../../src/services/datePicker';
import { formatIsoDate } from '../../src/utils/jobDates';

const FakeCalendar: FC<CalendarProps> = ({ label, value, minimumDate, maximumDate, colors, onChange }) => (
  <input
    type="date"
    aria-label={label}
    defaultValue={formatIsoDate(value)}
    min={formatIsoDate(minimumDate)}
    max={formatIsoDate(maximumDate)}
    onChange={(event) => {
      const date = parseISO(event.target.value);
      if (isValid(date)) {
        onChange(date);
      }
    }}
    style={{
      alignSelf: 'stretch',
      marginInline: SPACING.xl,
      padding: SPACING.lg,
      border: 'none',
      borderRadius: RADII.control,
      font: `16px ${FONTS.regular}`,
      color: colors.text,
      background: colors.surfaceVariant,
      colorScheme: colors === DARK_COLORS ? 'dark' : 'light',
    }}
  />
);

export function createFakeDatePickerServices(): DatePickerServices {
  return { datePicker: { Calendar: FakeCalendar } };
}
