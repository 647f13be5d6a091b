import { useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { closeSheet, openSheet } from '../stores/sheetStore';
import type { Option } from '../types/options';
import { convertValuesToOptions } from '../utils/options';
import { AppText } from './AppText';
import { SheetLayout } from './BottomSheet';
import { DividedRows } from './Card';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      <DividedRows>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
                {option.label}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </DividedRows>
    </View>
  );
}

function ClosingOptionList<Value>({ onChange, ...props }: OptionListProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onChange(value);
    closeSheet();
  }
  return <OptionList {...props} onChange={selectValue} />;
}

export function openOptionSheet<Value>({ title, ...props }: OptionListProps<Value> & { title: string }): void {
  openSheet(
    <SheetLayout title={title}>
      <ClosingOptionList {...props} />
    </SheetLayout>,
  );
}

interface SuggestionSheetProps extends Omit<OptionListProps<string>, 'options'> {
  title: string;
  suggestions: readonly string[];
  /** Adds a first option with this label, whose value is the empty string. */
  anyLabel?: string;
}

const SuggestionSheet: FC<SuggestionSheetProps> = ({ title, suggestions, anyLabel, value, onChange }) => {
  const [searchText, setSearchText] = useState('');
  const typedValue = searchText.trim();
  const matches = suggestions.filter((suggestion) => suggestion.toLowerCase().includes(typedValue.toLowerCase()));
  const options = [
    ...(anyLabel && !typedValue ? [{ value: '', label: anyLabel }] : []),
    ...convertValuesToOptions(matches),
    ...(typedValue && !matches.includes(typedValue) ? [{ value: typedValue, label: `Use “${typedValue}”` }] : []),
  ];
  return (
    <SheetLayout
      title={title}
      header={
        <SearchField
          placeholder="Search, or type your own"
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="words"
        />
      }
    >
      <ClosingOptionList options={options} value={value} onChange={onChange} />
    </SheetLayout>
  );
};

/** Chooses a suggestion or any typed text. */
export function openSuggestionSheet(props: SuggestionSheetProps): void {
  openSheet(<SuggestionSheet {...props} />);
}

const styles = StyleSheet.create({
  option: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  label: { flex: 1 },
});
