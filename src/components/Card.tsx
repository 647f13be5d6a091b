import { Children, Fragment, isValidElement, type FC, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BOX_SHADOWS, RADII, SPACING, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export const Card: FC<ViewProps> = ({ style, ...props }) => (
  <View style={[useStyles(createStyles).card, style]} {...props} />
);

/** A card that is one control. Screen readers cannot reach a control nested inside it. */
export const TouchableCard: FC<TouchableProps> = ({ style, ...props }) => (
  <Touchable style={[useStyles(createStyles).card, style]} {...props} />
);

export const Divider: FC = () => <View style={useStyles(createStyles).divider} />;

/** Puts a divider between its children. */
export const DividedRows: FC<PropsWithChildren> = ({ children }) => (
  <View>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </View>
);

/** A card of rows, such as `ListRow`. */
export const RowGroup: FC<PropsWithChildren> = ({ children }) => (
  <Card style={useStyles(createStyles).rowGroup}>
    <DividedRows>{children}</DividedRows>
  </Card>
);

export const Section: FC<PropsWithChildren<{ title: string; action?: ReactNode }>> = ({ title, action, children }) => (
  <Column gap="sm">
    <Row justify="space-between" isWrapping>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </Column>
);

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: BOX_SHADOWS.card,
    },
    rowGroup: { paddingVertical: 0 },
    divider: { height: 1, backgroundColor: colors.border },
  });
