import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { FC } from 'react';
import { Platform } from 'react-native';
import { DARK_COLORS, type Colors } from '../constants';

export interface DatePickerOptions {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange(date: Date): void;
}

export type CalendarProps = DatePickerOptions & { colors: Colors };

export interface DatePickerServices {
  /** Android presents its own dialog. iOS has a calendar view that the app presents. */
  datePicker: { openDialog(options: DatePickerOptions): void } | { Calendar: FC<CalendarProps> };
}

function openDialog({ value, minimumDate, maximumDate, onChange }: DatePickerOptions): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event, date) => onChange(date),
  });
}

const Calendar: FC<CalendarProps> = ({ label, colors, onChange, ...dates }) => (
  <DateTimePicker
    {...dates}
    mode="date"
    display="inline"
    accessibilityLabel={label}
    accentColor={colors.primary}
    themeVariant={colors === DARK_COLORS ? 'dark' : 'light'}
    onValueChange={(_event, date) => onChange(date)}
  />
);

export function createDatePickerServices(): DatePickerServices {
  return { datePicker: Platform.OS === 'android' ? { openDialog } : { Calendar } };
}
