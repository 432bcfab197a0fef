import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/**
 * A row of a RowCard. With onPress it is a button and, without `trailing`, shows a chevron.
 * Large text takes the space of the icon.
 */
export const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  children,
  ...props
}) => {
  const styles = useStyles();
  const { isLargeText } = useTheme().theme;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {!isLargeText &&
        (leading ?? (icon && <IconCircle icon={icon} tone={tone} />))}
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing ??
        (onPress && <AppIcon name="chevron-right" color="secondaryText" />)}
    </Container>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    minHeight: 56,
  },
}));
