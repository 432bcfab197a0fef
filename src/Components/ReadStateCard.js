import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { i18n } from '../Locales/i18n';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

/**
 * A letter or an alert in a list. An unread one has a bold title and a dot, and its label says so.
 * It omits useTranslation, which copies the i18n instance per caller; its screen renders it again in a new language.
 */
export const ReadStateCard = ({
  icon,
  tone,
  title,
  subtitle,
  caption,
  isRead,
  onPress,
}) => {
  const styles = useStyles();
  const { isLargeText } = useTheme().theme;
  const label = [
    title,
    !isRead && i18n.t('readState.unread'),
    subtitle,
    caption,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      {!isRead && <View style={styles.dot} />}
    </Card>
  );
};

const DOT_SIZE = 10;

const useStyles = makeStyles(({ colors, spacing, radius, typography }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  caption: { marginTop: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (typography.body.lineHeight - DOT_SIZE) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
