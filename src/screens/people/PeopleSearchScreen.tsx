import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Chip } from '../../components/Chip';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { PracticeAreaFilter } from '../../components/ChoiceField';
import { openSuggestionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants';
import { SUGGESTED_JURISDICTIONS } from '../../constants/members';
import type { PracticeArea } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { convertLabelsToOptions } from '../../utils/options';
import { FirmResults, MemberResults, MemberSuggestions } from './SearchResults';

const DEBOUNCE_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 80;
const TAB_OPTIONS = convertLabelsToOptions({ people: 'People', firms: 'Firms' });

const JurisdictionFilter: FC<{ value: string; onChange(value: string): void }> = ({ value, onChange }) => (
  <Chip
    label={value || 'Jurisdiction'}
    isSelected={value !== ''}
    trailingIcon="chevron-down"
    onPress={() =>
      openSuggestionSheet({
        title: 'Jurisdiction',
        anyLabel: 'All jurisdictions',
        suggestions: SUGGESTED_JURISDICTIONS,
        value,
        onChange,
      })
    }
  />
);

export const PeopleSearchScreen: FC<ScreenProps<'PeopleSearch'>> = ({ route }) => {
  const [tabName, setTabName] = useState<'people' | 'firms'>(route.params?.tab ?? 'people');
  const [searchText, setSearchText] = useState('');
  const [practiceArea, setPracticeArea] = useState<PracticeArea>();
  const [jurisdiction, setJurisdiction] = useState('');
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);
  const hasCriteria = Boolean(query || practiceArea || jurisdiction);

  function clearSearch(): void {
    setSearchText('');
    setPracticeArea(undefined);
    setJurisdiction('');
  }

  return (
    <Screen>
      <ScreenHeader>
        <SearchField
          placeholder="Search people and firms"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
      </ScreenHeader>
      <View style={styles.filters}>
        <ChipBar>
          <ChipTabs options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
          {tabName === 'people' && (
            <>
              <PracticeAreaFilter value={practiceArea} onChange={setPracticeArea} />
              <JurisdictionFilter value={jurisdiction} onChange={setJurisdiction} />
            </>
          )}
        </ChipBar>
      </View>
      {tabName === 'firms' && <FirmResults searchText={query} />}
      {tabName === 'people' &&
        (hasCriteria ? (
          <MemberResults search={{ query, practiceArea, jurisdiction }} onClear={clearSearch} />
        ) : (
          <MemberSuggestions />
        ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
