import type { FC, PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants';
import type { Option } from '../types/options';
import { Chip } from './Chip';
import { Row } from './Layout';
import { openOptionSheet } from './OptionSheet';

/** One scrolling line of chips. It extends over its parent's 16-point side padding to the screen edges. */
export const ChipBar: FC<PropsWithChildren> = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

interface ChipTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function ChipTabs<Value extends string>({ options, value, onChange }: ChipTabsProps<Value>): ReactElement {
  return (
    <Row gap="sm" role="tablist">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface FilterChipProps<Value> {
  label: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

export function FilterChip<Value>({ label, anyLabel, options, value, onChange }: FilterChipProps<Value>): ReactElement {
  return (
    <Chip
      label={options.find((option) => option.value === value)?.label ?? label}
      isSelected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={() =>
        openOptionSheet<Value | undefined>({
          title: label,
          options: [{ value: undefined, label: anyLabel }, ...options],
          value,
          onChange,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
