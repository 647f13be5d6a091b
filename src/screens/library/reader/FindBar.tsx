import { usePreventRemove } from '@react-navigation/native';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { FooterBar } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { formatNumber } from '../../../utils/format';
import type { Find } from './useFind';

/** Replaces the reader's toolbar. Going back closes it. */
export const FindHeader: FC<{ find: Find }> = ({ find }) => {
  usePreventRemove(true, find.closeFind);
  return (
    <ScreenHeader actions={<Button label="Done" variant="text" isCompact onPress={find.closeFind} />}>
      <SearchField
        placeholder="Find in judgment"
        autoFocus
        value={find.searchText ?? ''}
        onChangeText={find.changeSearchText}
      />
    </ScreenHeader>
  );
};

function describeMatches({ pattern, matches, activeIndex }: Find): string {
  if (!pattern) {
    return 'Type a word or phrase';
  }
  return matches.length === 0 ? 'No matches' : `${formatNumber(activeIndex + 1)} of ${formatNumber(matches.length)}`;
}

export const FindFooter: FC<{ find: Find }> = ({ find }) => {
  const isDisabled = find.matches.length === 0;
  return (
    <FooterBar style={styles.footer}>
      <AppText variant="label" color="textSecondary" aria-live="polite" style={styles.status}>
        {describeMatches(find)}
      </AppText>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        isDisabled={isDisabled}
        onPress={() => find.moveActiveMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        isDisabled={isDisabled}
        onPress={() => find.moveActiveMatch(1)}
      />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});
