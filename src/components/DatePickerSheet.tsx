import { useState, type FC } from 'react';
import { Keyboard } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { getAppServices } from '../services/appServices';
import type { CalendarProps, DatePickerOptions } from '../services/datePicker';
import { closeSheet, openSheet } from '../stores/sheetStore';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Layout';

const DatePickerSheet: FC<DatePickerOptions & { Calendar: FC<CalendarProps> }> = ({
  Calendar,
  value,
  onChange,
  ...options
}) => {
  const colors = useThemeColors();
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmDate(): void {
    onChange(selectedDate);
    closeSheet();
  }

  return (
    <SheetLayout title={options.label} isScrollable={false} footer={<Button label="Set date" onPress={confirmDate} />}>
      <Column align="center">
        <Calendar {...options} colors={colors} value={selectedDate} onChange={setSelectedDate} />
      </Column>
    </SheetLayout>
  );
};

/** Calls `options.onChange` only when the member confirms a date. */
export function openDatePicker(options: DatePickerOptions): void {
  const { datePicker } = getAppServices();
  if ('Calendar' in datePicker) {
    openSheet(<DatePickerSheet {...options} Calendar={datePicker.Calendar} />);
  } else {
    Keyboard.dismiss();
    datePicker.openDialog(options);
  }
}
