import type { ComponentProps, FC } from 'react';
import { View } from 'react-native';
import { MemberRow } from '../../components/MemberRow';
import { SPACING } from '../../constants';

/** A `MemberRow` for a list with the `rows` layout. */
export const MemberListRow: FC<ComponentProps<typeof MemberRow>> = (props) => (
  <View style={{ paddingVertical: SPACING.md }}>
    <MemberRow {...props} />
  </View>
);
