import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../Components/AppText';
import { IconButton } from '../../../Components/IconButton';
import { Column, Row } from '../../../Components/Layout';
import { useUnreadAlertCount } from '../../../Hooks/alerts';
import { useUser } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';

const MAX_BADGE_COUNT = 9;

/** How far the first card reaches into the header. */
export const HEADER_OVERLAP = 52;

const getDayPart = hour => {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

export const HomeHeader = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const unreadCount = useUnreadAlertCount();
  return (
    <Row gap="xs" style={styles.header}>
      <Column isFlexible>
        <AppText variant="secondaryStrong" color="onHeaderMuted">
          {t(`home.greeting.${getDayPart(new Date().getHours())}`)}
        </AppText>
        <AppText variant="title" color="onHeader" isHeading numberOfLines={2}>
          {user.firstName ?? user.username}
        </AppText>
      </Column>
      <IconButton
        icon="help-circle-outline"
        label={t('home.help')}
        onPress={() => navigation.navigate(ROUTES.Help)}
      />
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('home.unreadAlerts', { count: unreadCount })
            : t('home.alerts')
        }
        onPress={() => navigation.navigate(ROUTES.Alerts)}
      >
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="onHeader">
              {unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount}
            </AppText>
          </View>
        )}
      </IconButton>
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  header: {
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + HEADER_OVERLAP,
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.header,
  },
}));
