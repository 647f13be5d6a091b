import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants';

interface SectionActionProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** A text button whose label lines up with the right edge of the cards. */
export const SectionAction: FC<SectionActionProps> = (props) => (
  <Button variant="text" isCompact style={styles.button} {...props} />
);

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md, marginVertical: -SPACING.xs } });
