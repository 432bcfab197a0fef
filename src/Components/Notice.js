import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column } from './Layout';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted banner. children are its actions. With isAnnounced, a screen reader speaks it on arrival. */
export const Notice = ({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  isAnnounced,
  children,
}) => {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme().theme;
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));
  const backgroundColor =
    tone === 'warning' ? colors.warningBanner : colors[`${tone}Tint`];
  return (
    <View role={isAnnounced ? 'alert' : undefined} style={styles.surface}>
      <View style={[styles.content, { backgroundColor }]}>
        {!isLargeText && <AppIcon name={icon} color={tone} />}
        <Column gap="sm" isFlexible>
          <View>
            {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
            {Boolean(message) && (
              <AppText variant={title ? 'secondary' : 'body'}>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </Column>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
}));
