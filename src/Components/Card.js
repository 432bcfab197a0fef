import { makeStyles, useTheme } from '@rneui/themed';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

/** A bordered surface. With onPress it is a button. */
export const Card = ({ onPress, style, ...props }) => {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
};

export const CardDivider = () => (
  <View
    style={[
      dividerStyles.line,
      useTheme().theme.tokenStyles.background.divider,
    ]}
  />
);

/** A card of rows with dividers between them. */
export const RowCard = ({ children, ...props }) => {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <CardDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
}));

const dividerStyles = StyleSheet.create({ line: { height: 1 } });
