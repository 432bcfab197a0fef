import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';

/** A letter or an alert in a list. An unread one has a bold title and a dot, and its label says so. */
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
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const label = [title, !isRead && t('readState.unread'), subtitle, caption]
    .filter(Boolean)
    .join(', ');
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <Row isTopAligned>
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <Column isFlexible>
          <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.caption}
          >
            {caption}
          </AppText>
        </Column>
        {!isRead && <View style={styles.dot} />}
      </Row>
    </Card>
  );
};

const DOT_SIZE = 10;

const useStyles = makeStyles(({ colors, spacing, radius, typography }) => ({
  card: { paddingVertical: spacing.md },
  caption: { marginTop: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (typography.body.lineHeight - DOT_SIZE) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
