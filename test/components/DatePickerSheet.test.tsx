import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { openDatePicker } from '../../src/components/DatePickerSheet';
import { renderScreen } from '../support/render';

const CHOSEN_DATE = new Date(2027, 2, 20);
const nativeEvent = { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 };

/** Opens the platform's picker, selects `CHOSEN_DATE`, then confirms or dismisses the picker. */
async function selectDate(outcome: 'confirm' | 'dismiss') {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  await renderScreen(View);
  const value = new Date(2027, 2, 10);
  act(() =>
    openDatePicker({ label: 'Closing date', value, minimumDate: value, maximumDate: new Date(2028, 2, 10), onChange }),
  );

  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByLabelText('Closing date'), 'valueChange', { nativeEvent }, CHOSEN_DATE);
    fireEvent.press(screen.getByRole('button', { name: outcome === 'confirm' ? 'Set date' : 'Close' }));
  } else if (outcome === 'confirm') {
    openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent }, CHOSEN_DATE);
  }
  return onChange;
}

it('reports a confirmed date', async () => {
  expect(await selectDate('confirm')).toHaveBeenCalledWith(CHOSEN_DATE);
});

it('reports nothing when the picker is dismissed', async () => {
  expect(await selectDate('dismiss')).not.toHaveBeenCalled();
});
